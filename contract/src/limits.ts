const MB = 1024 * 1024;

export const limits = {
  jsonBytes: MB,
  pageSize: 200,
  orderLines: 500,
  lineQuantity: 100_000,
  /** The largest decimal(12,2), in paise. */
  amount: 999_999_999_999,
  points: 1_000_000,
  uploadBytes: 5 * MB,
  uploadPixels: 50_000_000,
  photoSide: 1600,
  claimPhotos: 3,
  importBytes: 20 * MB,
  importRows: 100_000,
  batchCodes: 200_000,
  scansPerDay: 50,
} as const;
