// What users do. Each operation takes a phone and the run, and gives `false` if it has no work yet.
import {randomUUID} from 'node:crypto';
import {
  batchRoutes,
  billRoutes,
  claimRoutes,
  ledgerRoutes,
  orderRoutes,
  paymentRoutes,
  priceRoutes,
} from '@brakeline/contract';
import {MRP} from './world.ts';

const STEPS = ['confirmed', 'dispatched', 'delivered'];
/** Never today or tomorrow, when a charge may fall due, so the order of debts is beyond doubt. */
const DUE_IN_DAYS = [-70, -40, -10, -1, 15, 30];
const reason = 'As agreed by phone';

const dayAfter = (day, days) => new Date(Date.parse(day) + days * 864e5).toISOString().slice(0, 10);
const pickAny = (random, items) => (items.length > 0 ? random.pick(items) : undefined);
/** Everyone works from the head of the same list, so two often take the same record. */
const pickNext = (random, items) => pickAny(random, items.slice(0, 8));
const isUnderWay = ({reached}) => !reached.has('delivered') && !reached.has('cancelled');

const pickShop = ({user, random}, {retailers}) =>
  random.pick(
    retailers.filter(
      shop => user.role === 'admin' || [shop.id, shop.salesman.id].includes(user.id),
    ),
  ).id;

function maybeBillOf(retailerId, random, journal) {
  const bills = journal.bills.filter(bill => bill.retailerId === retailerId);
  return random.chance(0.4) ? pickAny(random, bills.slice(-5))?.id : undefined;
}

async function write(phone, route, input) {
  const {answer, failure} = await phone.call(route, {clientId: randomUUID(), ...input});
  if (failure) phone.journal.refusals.add(failure.code);
  return answer;
}

async function create(phone, route, input, records) {
  const answer = await write(phone, route, input);
  if (answer) records.push({...input, id: answer.id, by: phone.user.id});
}

/** A refused step may be one's own whose reply was lost, so the user looks at the record. */
const stepOrLook = async (phone, routes, step, input) =>
  (await write(phone, routes[step], input)) ?? (await phone.call(routes.get, input)).answer;

export function placeOrder(phone, {world}) {
  const {random} = phone;
  const lines = world.parts
    .slice(random.between(0, world.parts.length - 1))
    .map(({id, price}) => ({productId: id, qty: random.between(1, 9), unitPrice: price}));
  return phone.submit('order', {retailerId: pickShop(phone, world), lines});
}

async function move(phone, order, status) {
  // Whichever admin confirms an order finds the same shortage.
  const cut =
    status === 'confirmed' && order.lines[0].qty > 7 ? [{...order.lines[0], qty: 7}] : undefined;
  const change = {id: order.id, status, carrier: 'Own van', lines: cut};
  const {history} = await stepOrLook(phone, orderRoutes, 'changeStatus', change);
  if (!history.some(step => step.status === status)) return;
  order.reached.add(status);
  if (cut) order.lines = [...cut, ...order.lines.slice(1)];
}

export function advanceOrder(phone, {journal}) {
  const order = pickNext(phone.random, journal.all('order').filter(isUnderWay));
  if (!order) return false;
  return move(
    phone,
    order,
    STEPS.find(step => !order.reached.has(step)),
  );
}

export function cancelOrder(phone, {journal}) {
  const {id, role} = phone.user;
  const orders = journal.all('order').filter(order => role === 'admin' || order.by === id);
  const order = pickNext(phone.random, orders.filter(isUnderWay));
  return order ? move(phone, order, 'cancelled') : false;
}

export function attachBill(phone, {journal, world}) {
  const {random} = phone;
  const order = pickNext(random, journal.all('order').filter(isUnderWay));
  const bill = {
    orderId: order?.id,
    retailerId: order?.retailerId ?? pickShop(phone, world),
    billNo: randomUUID(),
    amount: random.between(1_000_00, 20_000_00),
    billDate: dayAfter(world.today, -90),
    dueDate: dayAfter(world.today, random.pick(DUE_IN_DAYS)),
  };
  return create(phone, billRoutes.attach, bill, journal.bills);
}

export function returnGoods(phone, {journal}) {
  const {random} = phone;
  const delivered = journal.all('order').filter(({reached}) => reached.has('delivered'));
  const order = pickAny(random, delivered.slice(-3));
  if (!order) return false;
  const returnedValue = random.between(100_00, 2_500_00);
  const note = {
    retailerId: order.retailerId,
    orderId: order.id,
    billId: maybeBillOf(order.retailerId, random, journal),
    returnedValue,
    amount: Math.round(returnedValue * 1.18),
    reference: randomUUID(),
    reason,
  };
  return create(phone, ledgerRoutes.addCreditNote, note, journal.returns);
}

export function recordPayment(phone, {journal, world}) {
  const {random} = phone;
  const retailerId = pickShop(phone, world);
  const payment = {
    retailerId,
    amount: random.between(100_00, 9_000_00),
    mode: random.chance(0.1) ? 'bank_transfer' : 'cheque',
    reference: randomUUID(),
    billId: maybeBillOf(retailerId, random, journal),
  };
  const photo = payment.mode === 'bank_transfer' ? {uri: 'receipt.jpg'} : undefined;
  return phone.submit('payment', payment, {photo});
}

async function decideNext(phone, routes, records) {
  const record = pickNext(
    phone.random,
    records.filter(({approved}) => approved === undefined),
  );
  if (!record) return false;
  const decision = phone.random.chance(0.7) ? 'approve' : 'reject';
  const seen = await stepOrLook(phone, routes, 'decide', {id: record.id, decision, reason});
  return phone.journal.learn(record, {
    approved: seen.status !== 'rejected' || seen.bounced === true,
  });
}

export const decidePayment = (phone, {journal}) =>
  decideNext(phone, paymentRoutes, journal.all('payment'));

export const decideClaim = (phone, {journal}) => decideNext(phone, claimRoutes, journal.claims);

export async function bouncePayment(phone, {journal}) {
  const {random} = phone;
  const standing = journal.all('payment').filter(({approved, charge}) => approved && !charge);
  const payment = standing.at(-1);
  if (!payment) return false;
  const charge = random.between(100_00, 900_00);
  if (await write(phone, paymentRoutes.bounce, {id: payment.id, reason, charge}))
    journal.learn(payment, {charge});
}

export const addNote = (phone, {world}) =>
  phone.submit('followUp', {
    retailerId: pickShop(phone, world),
    note: `Promised ${phone.random.between(1, 99)} thousand`,
    nextDate: dayAfter(world.today, 7),
  });

/** All mechanics move along the codes together, so most codes are scanned by several at once. */
export function scanPack(phone, {journal, world: {codes}}) {
  const {random} = phone;
  const place = Math.floor(journal.scan.size * 0.6) + random.between(0, 5);
  const code = random.chance(0.05) ? 'some other label' : codes[place % codes.length];
  return phone.submit('scan', {code});
}

export function redeem(phone, {journal, world}) {
  const {id: incentiveId, pointsCost} = phone.random.pick(world.incentives);
  return create(phone, claimRoutes.redeem, {incentiveId, pointsCost}, journal.claims);
}

/** Buyers go on ordering at the old price until the change has been acknowledged. */
export async function changePrice(phone, {world: {parts, regionId}}) {
  const part = phone.random.pick(parts);
  if (part.changing) return false;
  part.changing = true;
  const price = part.price + phone.random.between(1, 5_00);
  await write(phone, priceRoutes.set, {productId: part.id, regionId, unitPrice: price, mrp: MRP});
  Object.assign(part, {price, changing: false});
}

/** Its codes are made by a background job. */
export function makeBatch(phone, {journal, world}) {
  const batch = {productId: world.parts[0].id, quantity: phone.random.between(100, 3000)};
  return create(phone, batchRoutes.create, batch, journal.batches);
}
