/** A whole Devanagari syllable, such as श्री, or else one letter or digit. */
const INITIAL = /[अ-ह]\u093c?(\u094d[क-ह])*[\u093e-\u094c]?|[0-9A-Za-zÀ-ɏ]/;

/** `Sai Auto Spares` → `SA` */
export const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .flatMap(word => INITIAL.exec(word)?.[0] ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
