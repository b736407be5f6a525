import {
  billRoutes,
  followUpRoutes,
  ledgerRoutes,
  type NewPayment,
  orderRoutes,
  paymentRoutes,
  shareOf,
  type User,
} from '@brakeline/contract';
import {found} from '../../server/src/platform/refusal.ts';
import {DAYS_OF_TRADE, type DemoCompany} from './company.ts';
import {renderSvg} from './part-pictures.ts';
import type {Stage} from './stage.ts';

const followUps = [
  {daysAgo: 4, nextIn: 0, note: 'Owner was away. His brother says a cheque will be ready.'},
  {daysAgo: 2, nextIn: 5, note: 'Will clear the oldest bill once the fleet customer pays.'},
  {daysAgo: 6, nextIn: 0, note: 'Wants a statement to check against his own books first.'},
  {daysAgo: 1, nextIn: 3, note: 'आधा पेमेंट इसी हफ़्ते UPI से करेंगे।'},
];

const dayFromNow = (stage: Stage, days: number) =>
  stage.present.plus({days}).toFormat('yyyy-MM-dd');

const drawSlip = (heading: string, lines: string[]) =>
  renderSvg(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" font-family="sans-serif">
    <rect width="600" height="600" fill="#78716c"/><rect x="50" y="40" width="500" height="520" fill="#fffbeb"/>
    <text x="90" y="130" font-size="44" font-weight="bold">${heading}</text>
    <path d="M90 165h420" stroke="#78716c" stroke-width="3" stroke-dasharray="10"/>
    ${lines.map((line, index) => `<text x="90" y="${240 + 70 * index}" font-size="32">${line}</text>`).join('')}
  </svg>`);

/** Every kind of entry, in the ledger of the test login. */
function planCorrections({stage, admin, retailer}: DemoCompany): void {
  const retailerId = retailer.id;
  stage.daysAgo(DAYS_OF_TRADE, async () =>
    stage.call(admin, billRoutes.attach, {
      retailerId,
      billNo: 'OPENING/17',
      amount: 18_400_00,
      billDate: stage.clock.today(),
      dueDate: stage.clock.today(),
      fileUrl: await stage.upload(
        admin,
        await drawSlip('Balance confirmed', [retailer.shopName ?? '', 'Rs. 18,400.00']),
      ),
    }),
  );
  stage.daysAgo(16, async () => {
    const cheque = {retailerId, amount: 15_000_00, mode: 'cheque', reference: '004512'} as const;
    const {id} = await stage.call(admin, paymentRoutes.record, cheque);
    stage.hoursLater(96, () =>
      stage.call(admin, paymentRoutes.bounce, {id, reason: 'Signature differs', charge: 500_00}),
    );
  });
  stage.daysAgo(8, async () => {
    const {items} = await stage.call(admin, orderRoutes.list, {retailerId, status: 'delivered'});
    const {
      id: orderId,
      lines,
      bills,
      total,
    } = await stage.call(admin, orderRoutes.get, found(items));
    const returnedValue = 2 * found(lines).unitPrice;
    const bill = found(bills);
    await stage.call(admin, ledgerRoutes.addCreditNote, {
      retailerId,
      orderId,
      billId: bill.id,
      returnedValue,
      amount: shareOf(bill.amount, returnedValue, total),
      reference: 'CN/41',
      reason: 'Two sets damaged in transit',
    });
  });
}

/** A payment in each state that Approvals knows. */
function planPayments({stage, admin, retailer, retailers, salesman}: DemoCompany): void {
  const record = (user: Pick<User, 'id'>, payment: Omit<NewPayment, 'clientId'>) =>
    stage.call(user, paymentRoutes.record, {retailerId: retailer.id, ...payment});

  stage.daysAgo(5, async () => {
    const {id} = await record(retailer, {amount: 2_500_00, mode: 'upi', reference: '401277'});
    const reason = 'No such transfer in the bank statement';
    stage.hoursLater(20, () =>
      stage.call(admin, paymentRoutes.decide, {id, decision: 'reject', reason}),
    );
  });
  stage.daysAgo(1, async () => {
    const slip = await drawSlip('Transfer done', ['To Brakeline', 'Rs. 4,000.00', 'UTR N220871']);
    const receiptUrl = await stage.upload(retailer, slip);
    await record(retailer, {
      amount: 4_000_00,
      mode: 'bank_transfer',
      reference: 'N220871',
      receiptUrl,
    });
  });

  const neighbour = found(retailers.slice(2));
  const cash = {retailerId: neighbour.id, amount: 6_000_00, mode: 'cash'} as const;
  stage.daysAgo(2, () => record(salesman, cash));
  stage.daysAgo(1, () => record(neighbour, cash));
  stage.daysAgo(3, () =>
    record(admin, {
      retailerId: neighbour.id,
      amount: 12_000_00,
      mode: 'cheque',
      reference: '118203',
      paidOn: dayFromNow(stage, 9),
    }),
  );
}

export function planLedger(company: DemoCompany): void {
  const {stage, salesman, retailers} = company;
  planCorrections(company);
  planPayments(company);
  followUps.forEach(({daysAgo, nextIn, note}, place) =>
    stage.daysAgo(daysAgo, () =>
      stage.call(salesman, followUpRoutes.add, {
        retailerId: found(retailers.slice(place)).id,
        note,
        nextDate: dayFromNow(stage, nextIn),
      }),
    ),
  );
}
