import * as z from 'zod';
import {clearable, clientId, day, id, mediaUrl, stored, text} from './fields.ts';
import {amount, money} from './money.ts';
import {failsWith} from './problems.ts';
import {defineRoutes} from './route.ts';

export const billFile = {
  fileUrl: z.string().nullable(),
  /** The file's media type, which tells a PDF from a photo. */
  fileType: z.string().nullable(),
};

export const bill = z.object({
  id: stored.id,
  retailerId: stored.id,
  /** Null for an opening due. */
  orderId: stored.id.nullable(),
  billNo: z.string(),
  amount: money,
  billDate: stored.day,
  dueDate: stored.day,
  ...billFile,
  reversed: z.boolean(),
});
export type Bill = z.output<typeof bill>;

const newBill = z
  .object({
    clientId,
    orderId: id.optional(),
    retailerId: id.optional(),
    billNo: text(40),
    amount,
    billDate: day,
    dueDate: day,
    fileUrl: clearable(mediaUrl),
  })
  .refine(({orderId, retailerId}) => orderId ?? retailerId, failsWith('required', 'retailerId'))
  .refine(({billDate, dueDate}) => dueDate >= billDate, failsWith('due_before_bill', 'dueDate'));
export type NewBill = z.output<typeof newBill>;

export const billRoutes = defineRoutes({
  attach: {
    method: 'POST',
    path: '/bills',
    summary: 'Attach a bill to an order or a retailer',
    input: newBill,
    answer: bill,
  },
});
