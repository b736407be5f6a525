import {phone, taxId} from '@brakeline/contract';
import type {Transaction} from '../../../database/transaction.ts';
import {findRegions, findRetailers} from '../imports.queries.ts';
import {remembering} from '../reading/remembering.ts';
import {keyOf, type Line} from '../reading/sheet.ts';
import type {Row, Table} from '../reading/table.ts';

/** Gives the region that a row names, and faults a name that is no region's. */
export async function regionFinder(tx: Transaction, table: Table) {
  const regions = await findRegions(tx);
  const byName = new Map(regions.map(region => [keyOf(region.name), region]));
  const regionOf = (row: Row<{region?: string}>) => {
    if (!row.values.region) return undefined;
    const region = byName.get(keyOf(row.values.region));
    if (!region) table.fault(row, 'region', 'region_unknown');
    return region;
  };
  return {regions, regionOf};
}

export type Retailer = Awaited<ReturnType<typeof findRetailers>>[number];

/** `M/s. S.K. Motors` and `SK Motors` are one shop. */
const shopKey = (name: string) => keyOf(name).replace(/^m\/s\b|[ .,'’-]/g, '');

/** Gives the one retailer who has a phone number, tax ID or shop name, or else faults the cell. */
export async function retailerFinder(tx: Transaction, table: Table, column: 'retailer' | 'party') {
  const named = new Map<string, Retailer[]>();
  for (const retailer of await findRetailers(tx)) {
    for (const key of new Set([retailer.phone, retailer.taxId, shopKey(retailer.shopName)]))
      if (key) named.set(key, [retailer, ...(named.get(key) ?? []).slice(0, 1)]);
  }

  const keyFor = remembering(
    typed => phone.safeParse(typed).data ?? taxId.safeParse(typed).data ?? shopKey(typed),
  );
  return (line: Line, typed: string | undefined): Retailer | undefined => {
    if (!typed) return undefined;
    const [retailer, namesake] = named.get(keyFor(typed)) ?? [];
    if (retailer && !namesake) return retailer;
    table.fault(line, column, namesake ? 'retailer_ambiguous' : 'retailer_unknown');
    return undefined;
  };
}
