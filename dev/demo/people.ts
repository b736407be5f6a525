import {
  type NewUser,
  type Region,
  regionRoutes,
  taxIdCheckCharacter,
  type User,
  userRoutes,
} from '@brakeline/contract';
import {Database} from '../../server/src/database/database.ts';
import {users} from '../../server/src/database/schema/index.ts';
import {found} from '../../server/src/platform/refusal.ts';
import {testLogins} from './logins.ts';
import type {Stage} from './stage.ts';

const territories = [
  {
    name: 'West',
    state: '27',
    towns: ['Pune', 'Nashik', 'Kolhapur'],
    shops: [
      'Sai Auto Spares',
      'Highway Motors',
      'Shree Ganesh Automobiles and Spare Parts Centre',
      'Patil Auto Parts',
      'Deccan Motor Stores',
      'जय भवानी ऑटो पार्ट्स',
      'Om Brake House',
    ],
  },
  {
    name: 'North',
    state: '09',
    towns: ['Lucknow', 'Kanpur', 'Meerut'],
    shops: ['Gupta Motor Stores', 'Khalsa Auto Agency', 'Awadh Spares', 'New India Auto'],
  },
  {
    name: 'South',
    state: '33',
    towns: ['Chennai', 'Coimbatore', 'Madurai'],
    shops: ['Murugan Auto Stores', 'Kaveri Spares', 'Lakshmi Motors', 'Marina Auto Parts'],
  },
  {
    name: 'East',
    state: '19',
    towns: ['Kolkata', 'Siliguri', 'Durgapur'],
    shops: ['Maa Tara Motors', 'Hooghly Auto Centre', 'Das Brothers Spares'],
  },
];
const givenNames = [
  'Anil',
  'Deepak',
  'Farhan',
  'Gurpreet',
  'Joseph',
  'Kavita',
  'Manoj',
  'Pooja',
  'Rakesh',
  'Selvam',
  'Sunil',
  'Tapas',
  'Vijay',
];
const familyNames = [
  'Ansari',
  'Das',
  'Gupta',
  'Iyer',
  'Jadhav',
  'Mondal',
  'Patil',
  'Reddy',
  'Singh',
  'Verma',
  'Yadav',
];
const streets = ['Station Road', 'Transport Nagar', 'Old Market', 'Ring Road'];
const MECHANICS_PER_REGION = 3;

export async function seedPeople(stage: Stage) {
  const {random} = stage;
  const admin = found(await stage.server.get(Database).owner.select({id: users.id}).from(users));
  const regions: Region[] = [];
  const people: User[] = [];
  const inRole = (role: User['role']) => people.filter(person => person.role === role);

  /** The first person in each role is its test login. */
  async function add(person: Omit<NewUser, 'clientId' | 'name' | 'phone'>): Promise<User> {
    const invented = {
      name: `${random.pick(givenNames)} ${random.pick(familyNames)}`,
      phone: String(9_000_000_100 + people.length),
    };
    const identity = inRole(person.role).length === 0 ? testLogins[person.role] : invented;
    const user = await stage.call(admin, userRoutes.create, {...person, ...identity});
    people.push(user);
    return user;
  }

  for (const {name, state, towns, shops} of territories) {
    const region = await stage.call(admin, regionRoutes.create, {name});
    regions.push(region);
    const salesman = await add({role: 'salesman', regionId: region.id});
    for (const shopName of shops) {
      const taxId = `${state}ZZZFZ${random.between(1000, 9999)}Z1Z`;
      await add({
        role: 'retailer',
        regionId: region.id,
        assignedSalesmanId: salesman.id,
        shopName,
        address: `${random.between(2, 140)} ${random.pick(streets)}, ${random.pick(towns)}`,
        taxId: taxId + taxIdCheckCharacter(taxId),
      });
    }
    for (let count = 0; count < MECHANICS_PER_REGION; count++)
      await add({role: 'mechanic', regionId: region.id});
  }

  const [salesmen, retailers, mechanics] = [
    inRole('salesman'),
    inRole('retailer'),
    inRole('mechanic'),
  ];
  return {
    admin,
    regions,
    salesmen,
    retailers,
    mechanics,
    salesman: found(salesmen),
    retailer: found(retailers),
    mechanic: found(mechanics),
  };
}

/** `admin`, `salesman`, `retailer` and `mechanic` are the test logins. */
export type People = Awaited<ReturnType<typeof seedPeople>>;
