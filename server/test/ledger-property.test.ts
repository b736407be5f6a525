import {money, toDecimal} from '@brakeline/contract';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {dayFromToday} from './support/company.ts';
import {lateBy} from './support/ledger.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const sum = amounts => amounts.reduce((total, amount) => total + amount, 0);
const isDebit = ({kind}) => kind === 'bill' || kind === 'charge';

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(
      'bill',
      'bill',
      'bill',
      'charge',
      'payment',
      'payment',
      'credit_note',
      'reversal',
    ),
    paise: fc.integer({min: 1, max: 60}),
    daysLate: fc.constantFrom(-1, 0, 1, 30, 31, 60, 61, 90, 91),
    /** Picks the bill that a credit names, or the entry to reverse. */
    pick: fc.option(fc.nat(), {freq: 2}),
  }),
  {minLength: 4, maxLength: 14},
);

/** Posts the steps, and gives the entries that still stand. */
async function play(retailer, plan) {
  const standing = [];
  const post = (path, fields) =>
    company.admin.post(path, {retailerId: retailer.id, reason: 'Agreed', ...fields});
  for (const {kind, paise, pick, ...step} of plan) {
    if (kind === 'reversal') {
      const [undone] = standing.splice(pick % standing.length, 1);
      if (undone) await post('/reversals', {refId: undone.refId});
      continue;
    }
    const bills = standing.filter(entry => entry.kind === 'bill');
    const billId = pick === null ? undefined : bills[pick % bills.length]?.refId;
    const daysLate = kind === 'bill' ? step.daysLate : Math.abs(step.daysLate);
    const [amount, date] = [toDecimal(paise), dayFromToday(-daysLate)];
    const {id, refId = id} = await {
      bill: () => company.addBill(retailer, amount, lateBy(daysLate)),
      charge: () => post('/charges', {amount, date}),
      payment: () => company.addPayment(retailer, amount, {billId, paidOn: date}),
      credit_note: () => post('/credit-notes', {amount, billId, date}),
    }[kind]();
    standing.push({kind, refId, paise, daysLate, billId});
  }
  return standing;
}

/** The reference hands out credits a paisa at a time. On one due day, the older document is first. */
function plainlyOpen(entries) {
  const debts = entries
    .filter(isDebit)
    .map(debt => ({...debt, open: debt.paise}))
    .sort((a, b) => b.daysLate - a.daysLate || a.kind.localeCompare(b.kind));
  const coins = entries
    .filter(entry => !isDebit(entry))
    .flatMap(credit => Array(credit.paise).fill(credit));
  const spendOn = suits => {
    const debt = debts.find(candidate => candidate.open > 0 && suits(candidate));
    if (debt) debt.open--;
    return debt;
  };
  coins
    .filter(({billId}) => !spendOn(({refId}) => refId === billId))
    .forEach(() => spendOn(() => true));
  return debts.filter(({open}) => open > 0);
}

test(
  'allocation, ageing and the running balance agree with a plain reference',
  {timeout: 120_000},
  async () => {
    const property = fc.asyncProperty(steps, async plan => {
      const retailer = await company.addAccount('retailer', {shopName: 'Any shop'});
      const standing = await play(retailer, plan);
      const expected = plainlyOpen(standing);
      const openWithin = (least, most) =>
        toDecimal(
          sum(
            expected
              .filter(({daysLate}) => daysLate >= least && daysLate <= most)
              .map(({open}) => open),
          ),
        );
      const balance = sum(standing.map(entry => (isDebit(entry) ? entry.paise : -entry.paise)));

      const ofShop = {retailerId: retailer.id, limit: 4};
      const open = await company.admin.all('/ledger/open-items', ofShop);
      expect(open.map(item => [item.refId, money.parse(item.open)])).toEqual(
        expected.map(debt => [debt.refId, debt.open]),
      );
      const advance = Math.max(-balance, 0);
      expect(sum(open.map(item => money.parse(item.open))) - advance).toBe(balance);
      expect(await company.admin.get('/ledger', ofShop)).toMatchObject({
        balance: toDecimal(balance),
        overdue: openWithin(1, Infinity),
        ageing: {
          notDue: openWithin(-Infinity, 0),
          days1To30: openWithin(1, 30),
          days31To60: openWithin(31, 60),
          days61To90: openWithin(61, 90),
          over90: openWithin(91, Infinity),
        },
      });

      let running = 0;
      for (const line of (await company.admin.all('/ledger', ofShop)).reverse()) {
        running += money.parse(line.debit) - money.parse(line.credit);
        expect(line.balance).toBe(toDecimal(running));
      }
      expect(running).toBe(balance);
    });
    await fc.assert(property, {seed: 20_270_107, numRuns: 30});
  },
);
