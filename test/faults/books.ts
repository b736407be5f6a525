import {Tally} from './tally.ts';

const queries = today => ({
  orders: 'select id, retailer_id, booked_by, status, total_paise from orders',
  'order lines': 'select order_id, product_id, qty, unit_price_paise from order_lines',
  'order steps': 'select order_id, status from order_history',
  bills: 'select id, amount_paise from bills',
  payments: 'select id, amount_paise, status, receipt_url is not null from payments',
  notes: 'select id, retailer_id, note from follow_ups',
  scans: 'select id, mechanic_id, code, result from scans',
  'claimed codes': 'select code, scanned_by from qr_codes where scanned_by is not null',
  'payouts per code': `
    select code, count(*) from points_entries join scans on scans.id = ref_id group by code`,
  claims: 'select id, user_id, status from claims',
  prices: 'select product_id, unit_price_paise from prices',
  'codes per batch': 'select batch_id, count(*) from qr_codes group by 1',
  'repeated notifications': `
    select user_id, kind, record_id from notifications group by 1, 2, 3 having count(*) > 1`,
  'days over the scan limit': `
    select mechanic_id, received_on from scans group by 1, 2 having count(*) > 50`,
  'ledger entries': `
    select retailer_id, type, reference, debit_paise - credit_paise from ledger_entries`,
  // A run may pass midnight, so every charge counts as due on its first day.
  'open items': `
    select o.retailer_id, case type when 'charge' then '${today}' else o.due_date::text end, sum(open_paise)
    from open_items o join ledger_entries on id = entry_id group by 1, 2`,
  points: `
    select user_id, status, sum(delta) from points_entries
    where status <> 'reversed' group by 1, 2 having sum(delta) <> 0`,
  stock: 'select id, stock from incentives',
  commission: 'select order_id, salesman_id, sum(amount_paise) from commissions group by 1, 2',
});

/** Where the database departs from the reference: how many rows of each book, and the first few. */
export async function differences(sql, today, reference) {
  const found = {};
  for (const [book, query] of Object.entries(queries(today))) {
    const surplus = new Tally();
    for (const row of await sql(query)) surplus.add(Object.values(row).join(' '));
    for (const row of reference[book]) surplus.add(row.join(' '), -1);
    const wrong = [...surplus]
      .filter(([, count]) => count !== 0)
      .sort()
      .map(([row, count]) => `${count > 0 ? 'unexpected' : 'missing'}: ${row}`);
    if (wrong.length > 0) found[`${book} (${wrong.length})`] = wrong.slice(0, 4);
  }
  return found;
}
