import {
  type Commission,
  type Debtor,
  importHeadings,
  type ListedScan,
  type Payment,
} from '@brakeline/contract';
import type {SheetColumn} from '../../platform/workbook.ts';
import type {LineRow, PriceRow} from './exports.queries.ts';

/** `bank_transfer` → `Bank transfer` */
const inWords = (value: string) =>
  value.replaceAll('_', ' ').replace(/^upi$|^./, start => start.toUpperCase());

export const catalogueColumns: SheetColumn<PriceRow>[] = [
  [importHeadings.partNumber, 'text', row => row.part.partNumber],
  [importHeadings.name, 'longText', row => row.part.name],
  [importHeadings.category, 'text', row => row.part.category],
  [importHeadings.vehicleFit, 'longText', row => row.part.vehicleFit],
  [importHeadings.region, 'text', row => row.region],
  [importHeadings.unitPrice, 'money', row => row.unitPrice],
  [importHeadings.mrp, 'money', row => row.mrp],
  ['Status', 'text', row => (row.part.active ? 'Active' : 'Inactive')],
];

export const orderColumns: SheetColumn<LineRow>[] = [
  ['Order number', 'number', line => line.order.number],
  ['Date', 'day', line => line.order.placedOn],
  ['Status', 'text', line => inWords(line.order.status)],
  ['Retailer', 'longText', line => line.shop.name],
  ['Tax ID', 'text', line => line.shop.taxId],
  ['Region', 'text', line => line.region],
  ['Salesman', 'text', line => line.salesman],
  ['Part number', 'text', line => line.part.partNumber],
  ['Name', 'longText', line => line.part.name],
  ['Quantity', 'number', line => line.qty],
  ['Unit price', 'money', line => line.unitPrice],
  ['Amount before tax', 'money', line => line.qty * line.unitPrice],
];

export const paymentColumns: SheetColumn<Payment>[] = [
  ['Date', 'day', payment => payment.paidOn],
  ['Retailer', 'longText', payment => payment.shopName],
  ['Amount', 'money', payment => payment.amount],
  ['Mode', 'text', payment => inWords(payment.mode)],
  ['Reference', 'text', payment => payment.reference],
  ['Bill number', 'text', payment => payment.billNo],
  ['Status', 'text', payment => (payment.bounced ? 'Bounced' : inWords(payment.status))],
  ['Reason', 'longText', payment => payment.decisionReason],
  ['Recorded by', 'text', payment => payment.recordedByName],
];

export const ageingColumns: SheetColumn<Debtor>[] = [
  ['Retailer', 'longText', shop => shop.shopName],
  ['Phone', 'text', shop => shop.phone],
  ['Owed', 'money', shop => shop.owed],
  ['Overdue', 'money', shop => shop.overdue],
  ['Not due', 'money', shop => shop.ageing.notDue],
  ['1–30 days', 'money', shop => shop.ageing.days1To30],
  ['31–60 days', 'money', shop => shop.ageing.days31To60],
  ['61–90 days', 'money', shop => shop.ageing.days61To90],
  ['Over 90 days', 'money', shop => shop.ageing.over90],
];

export const commissionColumns: SheetColumn<Commission>[] = [
  ['Date', 'day', row => row.date],
  ['Salesman', 'text', row => row.salesmanName],
  ['Order number', 'number', row => row.orderNumber],
  ['Retailer', 'longText', row => row.shopName],
  // A return's row leaves it out, so that the column adds up to what was delivered.
  ['Order total', 'money', row => (row.returned === null ? row.orderTotal : null)],
  ['Goods returned', 'money', row => row.returned],
  ['Rate (%)', 'number', row => row.rate / 100],
  ['Commission', 'money', row => row.amount],
  ['Status', 'text', row => inWords(row.status)],
  ['Paid on', 'day', row => row.paidOn],
];

const scanResults = {genuine: 'Genuine', duplicate: 'Already scanned', invalid: 'Not recognised'};

export const scanColumns: SheetColumn<ListedScan>[] = [
  ['Date', 'day', scan => scan.receivedOn],
  ['Mechanic', 'text', scan => scan.mechanicName],
  ['Region', 'text', scan => scan.regionName],
  ['Code', 'longText', scan => scan.code],
  ['Result', 'text', scan => (scan.recalled ? 'Recalled' : scanResults[scan.result])],
  ['Part number', 'text', scan => scan.product?.partNumber],
  ['Name', 'longText', scan => scan.product?.name],
  ['Points', 'number', scan => scan.points],
];
