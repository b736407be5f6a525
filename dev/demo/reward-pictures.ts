import {renderSvg} from './part-pictures.ts';

const disc = (x: number, y: number, radius: number) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="#fff" stroke-width="${radius * 0.7}"/>`;

const spanner = (x: number, scale: number) => `
  <g transform="translate(${x}) rotate(18) scale(${scale})">
    <rect x="-6" y="-30" width="12" height="64" fill="#64748b"/>
    <rect x="-2" y="-16" width="4" height="38" rx="2" fill="#cbd5e1"/>
    <path d="M-7-56a17 17 0 1 0 14 0v15l-7 5-7-5z" fill="#64748b"/>
    <circle cy="43" r="11" fill="none" stroke="#64748b" stroke-width="7"/>
  </g>`;

const drawings = {
  cap: {
    ground: '#e0e7ff',
    shapes: `<circle cx="-12" cy="-38" r="5" fill="#312e81"/>
      <path d="M-58 18q-2-56 46-56t46 50z" fill="#4f46e5"/>
      <path d="M-12-38q-22 18-20 54" fill="none" stroke="#3730a3" stroke-width="2"/>
      <path d="M-58 18q50-14 92-6q28 6 34 22q-30 8-58-6q-30-12-68-10z" fill="#312e81"/>
      ${disc(6, -10, 8)}`,
  },
  bottle: {
    ground: '#d1fae5',
    shapes: `<path d="M-8-46a8 10 0 0 1 16 0" fill="none" stroke="#1e293b" stroke-width="4"/>
      <path d="M-11-34h22q12 8 12 22v58q0 10-10 10h-26q-10 0-10-10v-58q0-14 12-22z" fill="#047857"/>
      <rect x="-13" y="-47" width="26" height="14" rx="3" fill="#1e293b"/>
      <rect x="-18" y="-12" width="4" height="56" rx="2" fill="#6ee7b7"/>${disc(2, 12, 7)}`,
  },
  shirt: {
    ground: '#ffe4e6',
    shapes: `<path d="M-16-48q16 14 32 0l24 8 24 26-18 16-12-10v58h-68v-58l-12 10-18-16 24-26z" fill="#be123c"/>
      <path d="M-17-47q17 18 34 0" fill="none" stroke="#881337" stroke-width="5"/>${disc(0, -6, 10)}`,
  },
  torch: {
    ground: '#1e293b',
    shapes: `<g transform="rotate(-20)"><path d="M26-18l110-42v120l-110-42z" fill="#fef08a" opacity=".85"/>
      <rect x="-70" y="-11" width="74" height="22" rx="6" fill="#f59e0b"/>
      <path d="M-2-11l16-10h14v42h-14l-16-10z" fill="#94a3b8"/>
      <path d="M-58-11v22m8 0v-22m8 0v22" stroke="#b45309" stroke-width="3"/>
      <rect x="-26" y="-5" width="15" height="10" rx="5" fill="#1e293b"/></g>`,
  },
  spanners: {ground: '#fef3c7', shapes: spanner(-44, 0.7) + spanner(-4, 0.85) + spanner(42, 1)},
  toolbox: {
    ground: '#dbeafe',
    shapes: `<rect x="-20" y="-42" width="40" height="30" rx="8" fill="none" stroke="#1e293b" stroke-width="7"/>
      <rect x="-62" y="-24" width="124" height="70" rx="8" fill="#dc2626"/>
      <rect x="-66" y="-26" width="132" height="26" rx="7" fill="#991b1b"/>
      <path d="M-38-9v20m76 0v-20" stroke="#e2e8f0" stroke-width="12"/>${disc(0, 22, 8)}`,
  },
};
export type RewardDrawing = keyof typeof drawings;

export function drawReward(drawing: RewardDrawing) {
  const {ground, shapes} = drawings[drawing];
  return renderSvg(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="450" viewBox="-100 -75 200 150">
    <rect x="-100" y="-75" width="200" height="150" fill="${ground}"/>${shapes}</svg>`);
}
