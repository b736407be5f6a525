const LETTER = /[0-9A-Za-z\u00c0-\u024f\u0904-\u0dff]/;

/** `Sai Auto Spares` → `SA` */
export const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .flatMap(word => LETTER.exec(word)?.[0] ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
