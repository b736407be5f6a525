import {phone} from '@brakeline/contract';
import type {Db} from '../../server/src/database/transaction.ts';
import {createAdmin} from '../../server/src/modules/users/first-admin.ts';

/** Invented people, like everyone in the demo company. */
export const testLogins = {
  admin: {name: 'Meera Nair', phone: '90000 00001', email: 'admin@brakeline.test'},
  salesman: {name: 'Imran Shaikh', phone: '90000 00002', email: 'salesman@brakeline.test'},
  retailer: {name: 'Sanjay Agarwal', phone: '90000 00003', email: 'retailer@brakeline.test'},
  mechanic: {name: 'Ravi Kumar', phone: '90000 00004', email: 'mechanic@brakeline.test'},
};

export const createTestAdmin = (owner: Db) =>
  createAdmin(owner, {
    ...testLogins.admin,
    phone: phone.parse(testLogins.admin.phone),
    createdAt: new Date().toISOString(),
  });
