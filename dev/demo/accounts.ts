import {deletionRoutes, type NewUser, userRoutes} from '@brakeline/contract';
import type {DemoCompany} from './company.ts';

type Person = Pick<NewUser, 'name' | 'phone' | 'shopName' | 'address' | 'taxId'>;

/** Two pending accounts, a rejected and a suspended one, and an open deletion request. */
export async function planAccounts({stage, admin, salesman, retailer}: DemoCompany): Promise<void> {
  const {regionId} = salesman;
  const onboard = (shop: Person) =>
    stage.call(salesman, userRoutes.create, {...shop, role: 'retailer', regionId});

  const closed = await onboard({
    shopName: 'Swastik Auto Traders',
    name: 'Mahesh Joshi',
    phone: '90000 00007',
    address: '9 Old Market, Satara',
  });
  await stage.call(admin, userRoutes.decide, {id: closed.id, decision: 'approve'});
  stage.daysAgo(20, () =>
    stage.call(admin, userRoutes.update, {id: closed.id, status: 'suspended'}),
  );

  const leaving = await stage.call(admin, userRoutes.create, {
    role: 'mechanic',
    regionId,
    name: 'Prakash More',
    phone: '90000 00008',
  });
  stage.daysAgo(2, () => stage.call(leaving, deletionRoutes.request, {}));

  stage.daysAgo(4, async () => {
    const {id} = await onboard({
      shopName: 'Royal Car Accessories',
      name: 'Nitin Kale',
      phone: '90000 00006',
      address: 'Ring Road, Nashik',
    });
    await stage.call(admin, userRoutes.decide, {
      id,
      decision: 'reject',
      reason: 'Add the GSTIN and the full shop address.',
    });
  });
  stage.daysAgo(2, () =>
    onboard({
      shopName: 'Balaji Auto Parts',
      name: 'Suresh Pawar',
      phone: '90000 00005',
      address: '31 Station Road, Sangli',
    }),
  );
  stage.daysAgo(1, () =>
    onboard({
      shopName: 'Sai Auto Spares, Hadapsar',
      name: 'Neha Agarwal',
      phone: '90000 00009',
      address: '6 Solapur Road, Pune',
      taxId: retailer.taxId,
    }),
  );
}
