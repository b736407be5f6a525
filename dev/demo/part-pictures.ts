import sharp from 'sharp';

const around = (count: number, shape: string) =>
  Array.from(
    {length: count},
    (_, index) => `<g transform="rotate(${(360 / count) * index})">${shape}</g>`,
  ).join('');

const pad = (colour: string) => `
  <path d="M-78-6h10q8-24 68-24t68 24h10v20h-10l-6 18q-62-16-124 0l-6-18h-10z" fill="${colour}"/>
  <path d="M-60-2q10-20 60-20t60 20l-5 24q-55-13-110 0z" fill="#57534e"/>
  <path d="M0-22v38" stroke="#292524" stroke-width="4"/>`;
const pads = (colour: string) =>
  `<g transform="translate(-6 -36)">${pad(colour)}</g><g transform="translate(6 36)">${pad(colour)}</g>`;
const studs = around(5, '<circle cy="-23" r="4" fill="#f1f5f9"/>');

const drawings = {
  frontPads: pads('#be123c'),
  ceramicPads: pads('#4338ca'),
  shoes: around(
    2,
    `
    <path d="M12-72a73 73 0 0 1 0 144v-26a47 47 0 0 0 0-92z" fill="#64748b"/>
    <path d="M28-70a75 75 0 0 1 0 140" fill="none" stroke="#a16207" stroke-width="11"/>
    <circle cx="57" r="4" fill="#f1f5f9"/><circle cx="30" cy="-50" r="3" fill="#f1f5f9"/>`,
  ),
  rotor: `<circle r="82" fill="#64748b"/><circle r="78" fill="#cbd5e1"/>
    ${around(12, '<circle cy="-68" r="2.5" fill="#475569"/><circle cx="7" cy="-55" r="2.5" fill="#475569"/>')}
    <circle r="40" fill="#334155"/><circle r="12" fill="#f1f5f9"/>${studs}`,
  drum: `<circle r="80" fill="#1e293b"/>${around(36, '<path d="M0-80v10" stroke="#64748b" stroke-width="3"/>')}
    <circle r="66" fill="#475569"/><circle r="40" fill="#64748b"/><circle r="12" fill="#f1f5f9"/>${studs}`,
  cylinder: `<rect x="-84" y="-10" width="168" height="20" rx="4" fill="#94a3b8"/>
    <rect x="-70" y="-27" width="140" height="54" rx="16" fill="#1e293b"/>
    <rect x="-7" y="-56" width="14" height="30" rx="3" fill="#ca8a04"/>
    <rect x="-22" y="20" width="44" height="30" rx="5" fill="#64748b"/>
    <rect x="-46" y="-32" width="92" height="64" rx="8" fill="#94a3b8"/>`,
};
export type Drawing = keyof typeof drawings;

export const renderSvg = (svg: string) => sharp(Buffer.from(svg)).png().toBuffer();

export const drawPart = (drawing: Drawing) =>
  renderSvg(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" viewBox="-100 -100 200 200">
    <rect x="-100" y="-100" width="200" height="200" fill="#f1f5f9"/>${drawings[drawing]}</svg>`);
