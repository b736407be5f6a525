import {expect, test} from 'vitest';
import {csv, faultsOf, importFile, xlsx} from './support/spreadsheets.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const run = content => importFile(company.admin, 'users', content);
const HEADINGS = [
  'Role',
  'Name',
  'Mobile No.',
  'Region',
  'Salesman phone',
  'Email',
  'Shop',
  'GSTIN',
];

test('people can sign in once imported, and a salesman may follow his shops in the file', async () => {
  const rows = [
    HEADINGS,
    [
      'RETAILER',
      'सुनील जोशी',
      9700000001,
      'central',
      '097000-00002',
      'Sunil@Example.test',
      'Joshi Motors',
      '27aapfu0939f1zv',
    ],
    ['Salesman', 'Vikram Rao', '+91 97000 00002', 'Central', '-', 'N/A'],
    ['मैकेनिक', 'Salim', 919700000003, 'Central'],
  ];
  expect(await run(xlsx(rows))).toMatchObject({created: 3, absent: ['address']});
  expect(await run(csv(rows))).toMatchObject({created: 0, updated: 0, unchanged: 3});
  expect(await company.signIn('+919700000001')).toMatchObject({
    status: 'active',
    name: 'सुनील जोशी',
    email: 'sunil@example.test',
    taxId: '27AAPFU0939F1ZV',
    salesman: {name: 'Vikram Rao'},
  });
});

test('a known phone number changes only what the file says, and never lifts a suspension', async () => {
  const shop = await company.addRetailer({address: 'Station Road'});
  await company.admin.patch(`/users/${shop.id}`, {status: 'suspended'});
  const file = csv([
    ['Phone', 'Shop name', 'Address'],
    [shop.phone, 'New Name Autos', ''],
  ]);
  expect(await run(file)).toMatchObject({
    updated: 1,
    preview: [{values: [{column: 'shopName', before: shop.shopName, after: 'New Name Autos'}]}],
  });
  expect(await company.admin.get(`/users/${shop.id}`)).toMatchObject({
    status: 'suspended',
    shopName: 'New Name Autos',
    address: 'Station Road',
    assignedSalesmanId: shop.salesman.id,
  });
});

test('the rules of an account hold for its row', async () => {
  const shop = await company.addRetailer({email: 'taken@example.test'});
  const closed = await company.addRegion();
  await company.admin.patch(`/regions/${closed.id}`, {active: false});
  const file = csv([
    HEADINGS,
    ['Admin', 'A', '9710000001', 'Central'],
    ['Mechanic', 'B', company.admin.phone, 'Central'],
    ['Mechanic', 'C', '9.71E+09', 'Central'],
    ['Mechanic', 'D', '12345', 'Central'],
    ['Retailer', 'E', '9710000002', 'Central', '9719999999'],
    ['Retailer', 'F', '9710000003', 'Central', shop.phone],
    ['Mechanic', 'G', '9710000004', 'Central', '', 'TAKEN@example.test'],
    ['Mechanic', 'H', '9710000004', 'Central'],
    ['Mechanic', '', shop.salesman.phone],
    ['Mechanic', 'I', '9710000005', closed.name],
    ['Mechanic', 'J', '9710000006'],
    ['Retailer', 'K', '9710000007', 'Central', '', '', '', '27AAPFU0939F1ZO'],
    ['Driver', 'L', '9710000008', 'Central'],
  ]);
  expect(await faultsOf(run(file))).toEqual([
    [2, 'admin_not_imported'],
    [3, 'admin_not_imported'],
    [4, 'became_exponent'],
    [5, 'phone_invalid'],
    [6, 'salesman_unknown'],
    [7, 'salesman_invalid'],
    [8, 'email_in_use'],
    [9, 'contradicts_row'],
    [10, 'role_in_use'],
    [11, 'region_inactive'],
    [12, 'required'],
    [13, 'tax_id_invalid'],
    [14, 'not_one_of'],
  ]);
});

test('replacing an e-mail address ends its sign-ins, and other changes do not', async () => {
  const user = await company.addUser('mechanic', {email: 'mistyped@example.test'});
  const rename = email =>
    run(csv([HEADINGS, ['Mechanic', 'Salim Khan', user.phone, 'Central', '', email]]));

  await rename('');
  expect((await user.get('/me')).name).toBe('Salim Khan');
  await rename('salim@example.test');
  await expect(user.get('/me')).rejects.toMatchObject({status: 401});
});
