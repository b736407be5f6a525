import {readdirSync, readFileSync} from 'node:fs';

const ROUTES = new URL('../../app/src/navigation/areas/', import.meta.url);

/** The address of every screen that the app declares. */
export const declaredPaths = () =>
  readdirSync(ROUTES).flatMap(file =>
    Array.from(
      readFileSync(new URL(file, ROUTES), 'utf8').matchAll(/path: '(.+?)'/g),
      ([, path]) => path,
    ),
  );

const ofEveryone = ['news', 'profile', 'outbox'];
const ofTraders = ['orders', 'orders/:id', 'payments/:id', 'retailers/:retailerId/open-bills'];
const ofCollectors = ['retailers/:retailerId/ledger', 'retailers/:retailerId/notes'];
const ofEarners = ['new-claim', 'claims/:id'];

export const itinerary = {
  retailer: ['catalogue', 'cart', 'ledger', 'rewards', ...ofTraders, ...ofEarners, ...ofEveryone],
  mechanic: ['scan', 'history', 'points', 'recalls/:batchId', ...ofEarners, ...ofEveryone],
  salesman: [
    ...['retailers', 'retailers/:id', 'book', 'book/:retailerId', 'book/:retailerId/cart'],
    ...['collections', 'performance', ...ofTraders, ...ofCollectors, ...ofEveryone],
  ],
  admin: [
    ...['dashboard', 'approvals', 'manage', 'payments', 'dues', 'commission', 'audit'],
    ...['approvals?kind=claims', 'approvals?kind=payments', 'approvals?kind=campaigns'],
    ...['products', 'products/:id', 'regions', 'targets', 'commission-rates', 'spreadsheets'],
    ...['users', 'users/:id', 'users/:userId/points', 'move-retailers', 'deletion-requests'],
    ...['batches', 'batches/:id', 'scans', 'counterfeits', 'reward-rules', 'incentives'],
    ...['broadcast', 'campaigns', 'claims/:id', ...ofTraders, ...ofCollectors, ...ofEveryone],
  ],
};

/** These show what is on the device, so they have no failure to show. */
const SELF_SUFFICIENT = /^(.*cart|scan|new-claim|manage|spreadsheets|profile|outbox)$/;

const OF_A_SHOP = /^(retailers|book|users)\//;

/** The id with which this user can open `path`. */
async function recordFor(path, user, admin) {
  const first = async (list, filters) => (await user.get(list, filters)).items[0];
  if (OF_A_SHOP.test(path)) return (await first('/orders', {status: 'delivered'})).retailerId;
  const [area] = path.split('/');
  switch (area) {
    case 'orders':
      return (await first('/orders', {status: 'delivered'})).id;
    case 'recalls':
      return (await admin.all('/qr-batches', {status: 'recalled'}))[0].id;
    case 'batches':
      return (await first('/qr-batches')).id;
    default:
      return (await first(`/${area}`)).id;
  }
}

const stopAt = (role, path, id) => ({
  name: `${role}-${path.replace(/\W+/g, '-')}`,
  address: path.replace(/:\w+/, id),
  reads: !SELF_SUFFICIENT.test(path),
});

export const stopsOf = (user, admin) =>
  Promise.all(
    itinerary[user.role].map(async path =>
      stopAt(user.role, path, path.includes(':') && (await recordFor(path, user, admin))),
    ),
  );

/** The screens that open in a company with one shop and no other record. */
export const stopsWithoutRecords = (role, shop) =>
  itinerary[role]
    .filter(path => !path.includes(':') || OF_A_SHOP.test(path))
    .map(path => stopAt(role, path, shop.id));
