import {eq, isNull, or} from 'drizzle-orm';
import {prepared, type Slots} from '../../database/prepared.ts';
import {commissionRates} from '../../database/schema/index.ts';

/** The salesman's own rate, if he has one, and then the company's. */
export const findRatesFor = prepared((db, {salesmanId}: Slots<{salesmanId: string}>) =>
  db
    .select({rate: commissionRates.rate})
    .from(commissionRates)
    .where(or(eq(commissionRates.salesmanId, salesmanId), isNull(commissionRates.salesmanId)))
    .orderBy(commissionRates.salesmanId),
);
