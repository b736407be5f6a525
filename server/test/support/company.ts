import sharp from 'sharp';
import {Client} from './client.ts';

const ADMIN_PHONE = '+919000000001';
const ORDER_STEPS = ['confirmed', 'dispatched', 'delivered'];

/** The company's day, that many days from today. */
export const dayFromToday = (days = 0) =>
  new Date(Date.now() + days * 86_400_000).toLocaleDateString('en-CA', {timeZone: 'Asia/Kolkata'});

export const picture = (background = 'teal') =>
  sharp({create: {width: 64, height: 48, channels: 3, background}})
    .jpeg()
    .toBuffer();

/**
 * Makes fixtures through the API of a running server. Each person comes back as a signed-in
 * `Client` that also has the user's fields, `accessToken` and `refreshToken`.
 */
export class Company {
  count = 0;

  /** Signs `admin` in and makes `region`, which fixtures use unless told otherwise. */
  async open(url) {
    this.url = url;
    this.visitor = new Client(url);
    this.admin = await this.signIn(ADMIN_PHONE);
    this.region = await this.addRegion({name: 'Central'});
    return this;
  }

  /** The newest sign-in code sent to an E.164 number or an e-mail address. */
  async codeFor(to) {
    const [newest] = await this.visitor.get(`/dev/inbox/${encodeURIComponent(to)}`);
    return /\d{6}/.exec(newest.text)[0];
  }

  async signIn(identifier) {
    await this.visitor.post('/auth/otp/request', {identifier});
    const code = await this.codeFor(identifier);
    const {user, ...tokens} = await this.visitor.post('/auth/otp/verify', {identifier, code});
    return Object.assign(
      new Client(this.url, {authorization: `Bearer ${tokens.accessToken}`}),
      user,
      tokens,
    );
  }

  addRegion(fields) {
    return this.admin.post('/regions', {name: `Region ${++this.count}`, ...fields});
  }

  /** A user who has not signed in. */
  addAccount(role, fields) {
    const number = ++this.count;
    return this.admin.post('/users', {
      role,
      name: `Person ${number}`,
      phone: String(9_800_000_000 + number),
      regionId: this.region.id,
      ...fields,
    });
  }

  async addUser(role, fields) {
    return this.signIn((await this.addAccount(role, fields)).phone);
  }

  /** A retailer with a `salesman`: the one given, or a new one. */
  async addRetailer({salesman, ...fields} = {}) {
    const assigned = salesman ?? (await this.addUser('salesman'));
    const retailer = await this.addUser('retailer', {
      shopName: `Shop ${++this.count}`,
      assignedSalesmanId: assigned.id,
      ...fields,
    });
    return Object.assign(retailer, {salesman: assigned});
  }

  /** A product with its price. */
  async addPart({
    unitPrice = '500.00',
    mrp = unitPrice,
    regionId = this.region.id,
    ...fields
  } = {}) {
    const product = await this.admin.post('/products', {
      partNumber: `TP-${++this.count}`,
      name: 'Front disc pad set',
      category: 'Disc pads',
      vehicleFit: 'Alto',
      ...fields,
    });
    return {
      ...product,
      ...(await this.admin.put('/prices', {productId: product.id, regionId, unitPrice, mrp})),
    };
  }

  /** An order of one line, taken as far as `status`. */
  async addOrder(retailer, {part, unitPrice, qty = 1, status = 'placed'} = {}) {
    const ordered = part ?? (await this.addPart({unitPrice, regionId: retailer.regionId}));
    let order = await retailer.post('/orders', {
      lines: [{productId: ordered.id, qty, unitPrice: ordered.unitPrice}],
    });
    for (const step of ORDER_STEPS.slice(0, ORDER_STEPS.indexOf(status) + 1)) {
      order = await this.admin.post(`/orders/${order.id}/status`, {
        status: step,
        carrier: 'Deccan Roadways',
        trackingNo: 'LR 1',
      });
    }
    return order;
  }

  addBill(retailer, amount, fields) {
    return this.admin.post('/bills', {
      retailerId: retailer.id,
      billNo: `B-${++this.count}`,
      amount,
      billDate: dayFromToday(),
      dueDate: dayFromToday(30),
      ...fields,
    });
  }

  /** A payment that arrived at the office, and so is verified. */
  addPayment(retailer, amount, fields) {
    return this.admin.post('/payments', {retailerId: retailer.id, amount, mode: 'cash', ...fields});
  }

  async addPhoto(user) {
    return (await user.upload('/media', await picture())).url;
  }
}
