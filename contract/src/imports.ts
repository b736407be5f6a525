import * as z from 'zod';
import {flag} from './fields.ts';
import {limits} from './limits.ts';
import {money} from './money.ts';
import {defineErrors, defineRoutes, file} from './route.ts';

/** In the order in which a new company needs them. */
export const importKinds = ['catalogue', 'users', 'opening-dues', 'bills'] as const;
export type ImportKind = (typeof importKinds)[number];

export const importHeadings = {
  partNumber: 'Part number',
  name: 'Name',
  category: 'Category',
  vehicleFit: 'Vehicle fit',
  region: 'Region',
  unitPrice: 'Unit price',
  mrp: 'MRP',
  role: 'Role',
  phone: 'Phone',
  email: 'E-mail',
  shopName: 'Shop name',
  address: 'Address',
  taxId: 'Tax ID',
  salesmanPhone: 'Salesman phone',
  retailer: 'Retailer',
  billNo: 'Bill number',
  billDate: 'Bill date',
  dueDate: 'Due date',
  amount: 'Amount',
  orderNumber: 'Order number',
  date: 'Date',
  reference: 'Ref. No.',
  party: "Party's Name",
  pending: 'Pending Amount',
  dueOn: 'Due on',
} as const;
export type ImportColumn = keyof typeof importHeadings;

export const isImportColumn = (name: string): name is ImportColumn => name in importHeadings;
const column = z.enum(Object.keys(importHeadings).filter(isImportColumn));

const rowChange = z.object({
  row: z.number(),
  outcome: z.enum(['created', 'updated']),
  /** The part, person or shop that the row is about. */
  subject: z.string(),
  values: z.array(z.object({column, before: z.string().nullable(), after: z.string()})),
});
export type RowChange = z.output<typeof rowChange>;

const importReport = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  matched: z.array(z.object({heading: z.string(), column})),
  ignored: z.array(z.string()),
  /** The columns of this kind that the file does without. */
  absent: z.array(column),
  /** The first rows of each outcome. */
  preview: z.array(rowChange),
  /** Of bills and dues: their sum less advances, with a repeated bill counted once. */
  total: money.nullable(),
});
export type ImportReport = z.output<typeof importReport>;

/** The `details` of `import_faulty`. A `code` is a field problem's or a refusal's. */
export const importFaults = z.array(
  z.object({
    row: z.number(),
    message: z.string(),
    code: z.string(),
    params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
    /** The cell's heading and text, as the file has them. */
    heading: z.string().optional(),
    text: z.string().optional(),
  }),
);
export type ImportFault = z.output<typeof importFaults>[number];

/** `Rate “13,75”`, or nothing for a fault of the whole row. */
export const faultyCell = ({heading = '', text}: Pick<ImportFault, 'heading' | 'text'>) =>
  text ? `${heading} “${text}”` : heading;

const ofKind = z.object({kind: z.enum(importKinds)});
export type OfImportKind = z.output<typeof ofKind>;

const bareFlag = z.codec(z.literal(''), z.literal(true), {
  decode: () => true as const,
  encode: () => '' as const,
});

const importRequest = ofKind.extend({dryRun: z.union([flag, bareFlag]).optional()});
export type ImportRequest = z.output<typeof importRequest>;

export const importRoutes = defineRoutes({
  run: {
    method: 'POST',
    path: '/imports/:kind',
    summary: 'Import a CSV or XLSX file, whole or not at all; `dryRun` only reports',
    upload: {maxBytes: limits.importBytes},
    input: importRequest,
    answer: importReport,
  },
  template: {
    method: 'GET',
    path: '/imports/:kind/template.xlsx',
    summary: 'An empty workbook with the columns of a kind of import',
    input: ofKind,
    answer: file,
  },
});

export const importErrors = defineErrors({
  import_faulty: [422, 'Nothing was imported. Correct these rows and choose the file again.'],
  too_many_rows: [413, 'A file can have at most {{limit}} rows. Split it into smaller ones.'],
  sheet_too_big: [
    413,
    'This file opens to more than {{megabytes}} MB or {{cells}} cells. Copy only the table into a new file.',
  ],

  // The rest are the faults that `import_faulty` lists.
  not_utf8: [
    422,
    'This is neither an XLSX workbook nor UTF-8 text. In Excel, use Save As and choose “Excel Workbook” or “CSV UTF-8”, without a password.',
  ],
  workbook_damaged: [422, 'This workbook cannot be read. Open it and save it again as XLSX.'],
  several_tables: [422, 'More than one sheet has such a table: {{sheets}}. Keep one in the file.'],
  no_rows: [422, 'The file has no rows to import.'],
  column_missing: [422, 'There is no “{{column}}” column. Add it, or give that heading to yours.'],
  column_twice: [422, 'Both “{{one}}” and “{{other}}” could be “{{column}}”. Rename one of them.'],
  quote_unclosed: [422, 'A cell starts with a quotation mark but does not end with one.'],
  extra_cells: [422, 'There are more cells than headings. Put quotes around a value with a comma.'],
  more_faults: [422, 'Faults from this row on are not listed: {{more}} more.'],
  formula_failed: [422, 'The formula in this cell has no result. Correct it, or type the value.'],
  letters_lost: [422, 'Letters were lost in saving. Save the original as XLSX or “CSV UTF-8”.'],
  became_exponent: [
    422,
    'A spreadsheet turned this number into an exponent. Format the column as text and type it again.',
  ],
  zeros_lost: [
    422,
    'This looks like part {{meant}} without its zeros. Format the column as text and type it again, or add the new part under Parts and prices.',
  ],
  day_unreadable: [422, 'Write the date with the day first, as in 25/11/2026 or 25-Nov-26.'],
  contradicts_row: [422, 'This contradicts row {{row}}.'],
  region_unknown: [422, 'No region has this name. Correct it, or add the region under Manage.'],
  admin_not_imported: [422, 'Admins cannot be imported. Add or change them under Users.'],
  salesman_unknown: [422, 'No salesman has this phone number, in the app or in this file.'],
  retailer_unknown: [422, 'No retailer has this shop name, phone number or tax ID.'],
  retailer_ambiguous: [422, 'Several retailers match this. Write the phone number instead.'],
  order_unknown: [422, 'This retailer has no order with this number.'],
  bill_differs: [422, 'This bill number is already in the ledger of {{shop}}, for {{amount}}.'],
  entry_was_reversed: [
    422,
    'This was entered before and then reversed. Remove the row, or add it from the ledger.',
  ],
  ledger_in_use: [
    422,
    "This retailer's ledger already has other entries, so an opening due could count a payment twice. Add it from the ledger.",
  ],
});
