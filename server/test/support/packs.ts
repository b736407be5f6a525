import Papa from 'papaparse';
import {addRule} from './rewards.ts';

/** The rows of a batch's CSV. */
export async function downloadCodes(admin, batch, range = {}) {
  const response = await admin.fetch(
    `/qr-batches/${batch.id}/codes.csv?${new URLSearchParams(range)}`,
  );
  return Papa.parse(await response.text(), {header: true, skipEmptyLines: true}).data;
}

/** A batch with its `codes` and `part`. With `points`, the part gets a rule of its own. */
export async function addBatch(company, {part, points, quantity = 1, ...fields} = {}) {
  const {admin} = company;
  const product = part ?? (await company.addPart());
  if (points)
    await addRule(company, {productId: product.id, pointsPerScan: points, validFrom: '2020-01-01'});
  const batch = await admin.post('/qr-batches', {productId: product.id, quantity, ...fields});
  const codes = (await downloadCodes(admin, batch)).map(({code}) => code);
  return {...batch, part: product, codes};
}

export const setBatchStatus = (company, batch, status) =>
  company.admin.post(`/qr-batches/${batch.id}/status`, {status});

export const scan = (mechanic, code, fields) => mechanic.post('/scans', {code, ...fields});
