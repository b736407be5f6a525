import * as does from './operations.ts';

const weighted = weights =>
  Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(does[name]));

/** Each role's percentage of all operations, and the operations that it draws from. */
export const roles = {
  admin: {
    percent: 42,
    operations: weighted({
      advanceOrder: 20,
      decidePayment: 9,
      attachBill: 6,
      decideClaim: 4,
      returnGoods: 3,
      bouncePayment: 2,
      cancelOrder: 2,
      changePrice: 2,
      makeBatch: 1,
    }),
  },
  salesman: {
    percent: 10,
    operations: weighted({placeOrder: 6, recordPayment: 6, addNote: 5, cancelOrder: 1}),
  },
  retailer: {
    percent: 18,
    operations: weighted({placeOrder: 6, recordPayment: 5, redeem: 3, cancelOrder: 1}),
  },
  mechanic: {percent: 30, operations: weighted({scanPack: 7, redeem: 1})},
};
