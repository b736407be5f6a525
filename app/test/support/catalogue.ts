import {randomUUID} from 'node:crypto';

export const makeParts = (length, fields = {}) =>
  Array.from({length}, (_, index) => ({
    id: randomUUID(),
    partNumber: `DP-${1000 + index}`,
    name: index % 2 ? 'Rear shoe' : 'Front pad',
    category: index % 2 ? 'Drum' : 'Disc',
    vehicleFit: index === 42 ? 'Maruti Swift' : 'Tata Ace',
    imageUrl: null,
    unitPrice: '500.00',
    mrp: '650.00',
    ...fields,
  }));

/** Serves a region's parts. Change what it returns to change the catalogue. */
export function serveCatalogue(api, parts) {
  const served = {regionId: randomUUID(), version: '1', parts};
  api.routes['GET /catalogue/version'] = () => ({
    regionId: served.regionId,
    version: served.version,
  });
  api.routes['GET /catalogue'] = ({cursor = 0, limit = 50}) => {
    const end = Number(cursor) + Number(limit);
    return {
      items: served.parts.slice(cursor, end),
      nextCursor: end < served.parts.length ? String(end) : null,
    };
  };
  return served;
}
