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

/** The id with which this user can open `path`. */
async function recordFor(path, user, admin) {
  const first = async (list, filters) => (await user.get(list, filters)).items[0];
  const [area] = path.split('/');
  switch (area) {
    case 'retailers':
    case 'book':
    case 'users':
      return (await first('/orders', {status: 'delivered'})).retailerId;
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

export const stopsOf = (user, admin) =>
  Promise.all(
    itinerary[user.role].map(async path => ({
      name: `${user.role}-${path.replace(/\W+/g, '-')}`,
      address: path.includes(':') ? path.replace(/:\w+/, await recordFor(path, user, admin)) : path,
      reads: !SELF_SUFFICIENT.test(path),
    })),
  );
