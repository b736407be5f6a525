// What the database must hold, worked out from the journal with none of the product's code.
import {Tally} from './tally.ts';
import {OPENING_POINTS} from './world.ts';

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
const totalOf = order => sum(order.lines, ({qty, unitPrice}) => qty * unitPrice);
const rowsOf = tally => [...tally].filter(([, amount]) => amount !== 0);
const verdictOf = ({approved}, undecided, accepted) =>
  ({undefined: undecided, true: accepted, false: 'rejected'})[approved];

function ledgers(world, journal) {
  const cancelled = journal.all('order').filter(({reached}) => reached.has('cancelled'));
  const entries = [];
  const debts = [];
  const credits = [];

  for (const {id, retailerId, orderId, billNo, amount, dueDate} of journal.bills) {
    entries.push([retailerId, 'bill', billNo, amount]);
    if (cancelled.some(order => order.id === orderId))
      entries.push([retailerId, 'reversal', billNo, -amount]);
    else debts.push({id, retailerId, dueDate, open: amount});
  }
  for (const payment of journal.all('payment').filter(({approved}) => approved)) {
    const {retailerId, reference, amount, charge} = payment;
    entries.push([retailerId, 'payment', reference, -amount]);
    if (charge) {
      entries.push([retailerId, 'reversal', reference, amount]);
      entries.push([retailerId, 'charge', reference, charge]);
      debts.push({id: reference, retailerId, dueDate: world.today, open: charge});
    } else credits.push(payment);
  }
  for (const note of journal.returns) {
    entries.push([note.retailerId, 'credit_note', note.reference, -note.amount]);
    credits.push(note);
  }
  return {'ledger entries': entries, 'open items': leftOpen(debts, credits)};
}

function leftOpen(debts, credits) {
  const unspent = new Tally();
  function pay(debt, most) {
    const paid = Math.min(debt.open, most);
    debt.open -= paid;
    unspent.add(debt.retailerId, -paid);
  }
  for (const {retailerId, billId, amount} of credits) {
    unspent.add(retailerId, amount);
    const named = debts.find(({id}) => id === billId);
    if (named) pay(named, amount);
  }
  const open = new Tally();
  for (const debt of debts.toSorted((a, b) => a.dueDate.localeCompare(b.dueDate))) {
    pay(debt, unspent.of(debt.retailerId));
    open.add(`${debt.retailerId} ${debt.dueDate}`, debt.open);
  }
  return rowsOf(open);
}

function earnings(world, journal) {
  const points = new Tally(world.earners.map(({id}) => [`${id} posted`, OPENING_POINTS]));
  const stock = new Tally(world.incentives.map(incentive => [incentive.id, incentive.stock]));
  const commission = [];

  for (const {by, code, result} of journal.all('scan')) {
    if (result !== 'genuine') continue;
    points.add(`${by} posted`, world.parts.find(({codes}) => codes.includes(code)).perScan);
  }
  for (const order of journal.all('order').filter(({reached}) => reached.has('delivered'))) {
    const returns = journal.returns.filter(({orderId}) => orderId === order.id);
    const kept = totalOf(order) - sum(returns, ({returnedValue}) => returnedValue);
    const rateOf = line => world.parts.find(({id}) => id === line.productId).perOrder;
    const earned = Math.floor(
      sum(order.lines, line => line.qty * line.unitPrice * rateOf(line)) / 1e6,
    );
    points.add(`${order.retailerId} posted`, Math.floor((earned * kept) / totalOf(order)));
    const {salesman} = world.retailers.find(({id}) => id === order.retailerId);
    commission.push([order.id, salesman.id, Math.round((kept * salesman.rate) / 100_00)]);
  }
  for (const {by, incentiveId, pointsCost, approved} of journal.claims) {
    if (approved === false) continue;
    points.add(`${by} ${approved ? 'posted' : 'pending'}`, -pointsCost);
    stock.add(incentiveId, -1);
  }
  return {points: rowsOf(points), stock: [...stock], commission};
}

/** Rows by the name of their query in books.ts. */
export function referenceBooks(world, journal) {
  const [orders, payments, scans, notes] = ['order', 'payment', 'scan', 'followUp'].map(kind =>
    journal.all(kind),
  );
  const scanned = new Set(scans.map(({code}) => code));
  const statusOf = ({reached}) =>
    ['cancelled', 'delivered', 'dispatched', 'confirmed'].find(step => reached.has(step)) ??
    'placed';
  return {
    orders: orders.map(order => [
      order.id,
      order.retailerId,
      order.by,
      statusOf(order),
      totalOf(order),
    ]),
    'order lines': orders.flatMap(({id, lines}) =>
      lines.map(({productId, qty, unitPrice}) => [id, productId, qty, unitPrice]),
    ),
    'order steps': orders.flatMap(({id, reached}) =>
      ['placed', ...reached].map(step => [id, step]),
    ),
    bills: journal.bills.map(({id, amount}) => [id, amount]),
    payments: payments.map(payment => [
      payment.id,
      payment.amount,
      payment.charge ? 'rejected' : verdictOf(payment, 'pending_verification', 'verified'),
      // Only these were sent with a receipt.
      payment.mode === 'bank_transfer',
    ]),
    notes: notes.map(({id, retailerId, note}) => [id, retailerId, note]),
    scans: scans.map(({id, by, code, result}) => [id, by, code, result]),
    'claimed codes': scans
      .filter(({result}) => result === 'genuine')
      .map(({code, by}) => [code, by]),
    'payouts per code': world.codes.filter(code => scanned.has(code)).map(code => [code, 1]),
    claims: journal.claims.map(claim => [
      claim.id,
      claim.by,
      verdictOf(claim, 'submitted', 'approved'),
    ]),
    prices: world.parts.map(({id, price}) => [id, price]),
    'codes per batch': [...world.batches, ...journal.batches].map(({id, quantity}) => [
      id,
      quantity,
    ]),
    'repeated notifications': [],
    'days over the scan limit': [],
    ...ledgers(world, journal),
    ...earnings(world, journal),
  };
}
