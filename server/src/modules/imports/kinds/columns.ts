import {
  billRoutes,
  productFields,
  regionRoutes,
  type Role,
  text,
  userFields,
} from '@brakeline/contract';
import {
  amountCell,
  balanceCell,
  type CellType,
  codeCell,
  dayCell,
  orNone,
  phoneCell,
  textCell,
} from '../reading/cells.ts';
import type {Column} from '../reading/headings.ts';

const column = <Name extends Column['name'], Value>(
  name: Name,
  cell: CellType<Value>,
  aliases: string,
  {required, loosely}: {required?: boolean; loosely?: string} = {},
): Column<Name, Value> => ({
  name,
  cell,
  required,
  aliases: aliases.split(', '),
  looseAliases: loosely?.split(', '),
});

const region = column(
  'region',
  textCell(regionRoutes.create.input.shape.name),
  'Region name, Zone, Territory, क्षेत्र',
  {loosely: 'Area'},
);

const product = productFields.shape;

export const catalogueColumns = [
  column(
    'partNumber',
    codeCell(product.partNumber),
    'Part code, Item code, Item no, Product code, SKU, P/N, पार्ट नंबर',
    {required: true, loosely: 'Code, Part'},
  ),
  column('name', textCell(product.name), 'Part name, Item name, Product name, नाम', {
    loosely: 'Description, Item description, Part description, Particulars, Product, Item, विवरण',
  }),
  column('category', textCell(product.category), 'Product category, Stock group, श्रेणी', {
    loosely: 'Group, Item group, Product group, Type',
  }),
  column(
    'vehicleFit',
    textCell(product.vehicleFit),
    'Vehicle, Vehicles, Vehicle model, Application, Fitment, Fits, Suitable for, गाड़ी, वाहन',
    {loosely: 'Model'},
  ),
  region,
  column(
    'unitPrice',
    amountCell,
    'Rate, Price, Dealer price, Dealer rate, Net price, Net rate, Selling price, Unit rate, दाम, दर, रेट',
  ),
  column('mrp', amountCell, 'Maximum retail price, Max retail price, एमआरपी', {
    loosely: 'Retail price, List price',
  }),
];

const roleNames: [Role, RegExp][] = [
  ['retailer', /^(retailers?|dealer|रिटेलर|दुकानदार)$/i],
  ['salesman', /^(sales ?(man|men|person)|सेल्समैन)$/i],
  ['mechanic', /^(mechanics?|मैकेनिक|मिस्त्री)$/i],
  ['admin', /^(admin|administrator|एडमिन)$/i],
];

const roleCell: CellType<Exclude<Role, 'admin'>> = {
  format: 'text',
  read(typed) {
    const [role] = roleNames.find(([, names]) => names.test(typed)) ?? [];
    if (!role) return {code: 'not_one_of', params: {choices: 'Retailer, Salesman, Mechanic'}};
    return role === 'admin' ? {code: 'admin_not_imported'} : {value: role};
  },
};

const user = userFields.shape;
const PHONE = 'Phone, Phone no, Mobile, Mobile no, Contact no, मोबाइल, मोबाइल नंबर, फ़ोन, फोन';
const TAX_ID = 'Tax ID, GSTIN, GSTIN/UIN, GST no, GSTIN no, GST';

export const userColumns = [
  column('role', roleCell, 'User type, Account type, भूमिका', {loosely: 'Type'}),
  column('name', textCell(user.name), 'Full name, Owner, Owner name, Contact person, नाम'),
  column('phone', phoneCell, PHONE, {required: true, loosely: 'Contact, WhatsApp'}),
  column('email', orNone(textCell(user.email)), 'E-mail ID, E-mail address, Mail, ईमेल'),
  region,
  column(
    'shopName',
    orNone(textCell(user.shopName)),
    'Shop, Firm, Firm name, Party name, Business name, दुकान, दुकान का नाम',
  ),
  column('address', orNone(textCell(user.address)), 'Shop address, पता'),
  column('taxId', orNone(codeCell(user.taxId)), TAX_ID),
  column(
    'salesmanPhone',
    orNone(phoneCell),
    'Salesman phone no, Salesman mobile, Salesman mobile no, Salesman no',
    {loosely: 'Salesman, सेल्समैन'},
  ),
];

const retailerCell = {...codeCell(text(150)), format: 'longText'} as const;
const RETAILER = 'Retailer, Retailer name, Party, Party name, Customer, Customer name, Buyer, दुकान';
const namesRetailer = {required: true, loosely: `Particulars, ${PHONE}, ${TAX_ID}`};
const SHOP = `${RETAILER}, Shop, Shop name`;

const billNoCell = codeCell(billRoutes.attach.input.shape.billNo);
const BILL_NO = 'Bill no, Invoice no, Inv no, बिल नंबर';
const VOUCHER = 'Voucher no, Vch no, Ref no, Reference, Reference no, Invoice, Bill';
const BILL_DATE = 'Bill date, Invoice date, Inv date, Voucher date, तारीख';
const DUE_DATE = 'Due date, Due on, Payment due, देय तारीख';

const orderNumberCell: CellType<string> = {
  format: 'number',
  read(typed) {
    const value = /^#?0*(\d{1,9})$/.exec(typed)?.[1];
    return value ? {value} : {code: 'order_unknown'};
  },
};

export const billColumns = [
  column('retailer', retailerCell, SHOP, namesRetailer),
  column('billNo', billNoCell, BILL_NO, {required: true, loosely: VOUCHER}),
  column('billDate', dayCell, BILL_DATE, {required: true, loosely: 'Date'}),
  column('dueDate', dayCell, DUE_DATE, {required: true}),
  column(
    'amount',
    balanceCell,
    'Bill amount, Invoice amount, Invoice value, Gross total, Grand total, Total amount, रकम, राशि',
    {required: true, loosely: 'Total, Debit, Debit amount'},
  ),
  column('orderNumber', orNone(orderNumberCell), 'Order, ऑर्डर नंबर'),
];

export const dueColumns = [
  column('date', dayCell, BILL_DATE, {required: true}),
  column('reference', orNone(billNoCell), BILL_NO, {loosely: VOUCHER}),
  column('party', retailerCell, SHOP, namesRetailer),
  column(
    'pending',
    balanceCell,
    'Pending, Outstanding, Outstanding amount, Balance, Closing balance, Amount due, Due amount, बकाया',
    {required: true, loosely: 'Amount, रकम, राशि'},
  ),
  column('dueOn', orNone(dayCell), DUE_DATE),
];
