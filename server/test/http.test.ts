import {expect, test} from 'vitest';
import {addBatch} from './support/packs.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();

test.each([
  ['/health', 200],
  ['/me', 401],
  ['/nowhere', 404],
])('%s answers %i with the security headers, and to no other site', async (path, status) => {
  const response = await company.visitor.fetch(path, {headers: {origin: 'https://other.test'}});
  expect(response.status).toBe(status);
  const headers = Object.fromEntries(response.headers);
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age=31536000'),
    'x-content-type-options': 'nosniff',
    'x-request-id': expect.stringMatching(/^[\da-f-]{36}$/),
  });
  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

test.each(['br', 'gzip'])('long answers and CSV files are compressed with %s', async encoding => {
  const batch = await addBatch(company, {quantity: 100});
  const read = (path, accepted) =>
    company.admin.fetch(path, {headers: {'accept-encoding': accepted}});
  for (const path of ['/openapi.json', `/qr-batches/${batch.id}/codes.csv`]) {
    const [plain, packed] = [await read(path, 'identity'), await read(path, encoding)];
    expect(plain.headers.get('content-encoding')).toBeNull();
    expect(packed.headers.get('content-encoding')).toBe(encoding);
    expect(await packed.text()).toBe(await plain.text());
  }
  const photo = await read(await company.addPhoto(company.admin), encoding);
  expect(photo.headers.get('content-encoding')).toBeNull();
});
