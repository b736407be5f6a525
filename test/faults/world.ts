import {dayFromToday} from '../../server/test/support/company.ts';
import {addBatch} from '../../server/test/support/packs.ts';
import {addIncentive, addRule, adjustPoints} from '../../server/test/support/rewards.ts';

export const OPENING_POINTS = 100;
export const MRP = 9_999_00;

const times = (count, make) => Promise.all(Array.from({length: count}, (_, index) => make(index)));
const rupees = paise => (paise / 100).toFixed(2);

/**
 * The company before any fault, as its admin entered it. Money is paise, and rates are hundredths.
 * Shops, codes and stock are few for the work to come, so that users get in each other's way.
 */
export async function makeWorld(company, operations) {
  const scaled = (least, perThousand) =>
    Math.max(least, Math.round((operations * perThousand) / 1000));

  const parts = await times(4, async index => {
    const terms = {
      price: 333_33 + index * 171_07,
      perScan: 5 + index * 3,
      perOrder: 75 + index * 40,
    };
    const part = await company.addPart({unitPrice: rupees(terms.price), mrp: rupees(MRP)});
    await addRule(company, {
      role: 'retailer',
      productId: part.id,
      pointsPerOrderValue: terms.perOrder / 100,
    });
    const {codes, ...batch} = await addBatch(company, {
      part,
      points: terms.perScan,
      quantity: scaled(15, 40),
    });
    return {id: part.id, ...terms, batch, codes: codes.map(code => code.replace(/\W/g, ''))};
  });

  const incentives = await times(3, index =>
    addIncentive(company, {pointsCost: 40 + index * 55, stock: scaled(2, 2 + index * 6)}),
  );

  const admins = await times(4, () => company.addAccount('admin'));
  const salesmen = await times(scaled(2, 0.4), async index => {
    const salesman = await company.addAccount('salesman');
    const rate = 175 + index * 58;
    await company.admin.put('/commission-rates', {salesmanId: salesman.id, rate: rate / 100});
    return {...salesman, rate};
  });
  const retailers = await times(scaled(4, 1.2), async index => {
    const salesman = salesmen[index % salesmen.length];
    const fields = {shopName: `Shop ${index}`, assignedSalesmanId: salesman.id};
    return {...(await company.addAccount('retailer', fields)), salesman};
  });
  const mechanics = await times(scaled(2, 4.5), () => company.addAccount('mechanic'));
  const earners = [...retailers, ...mechanics];
  await Promise.all(earners.map(user => adjustPoints(company, user, OPENING_POINTS)));

  return {
    today: dayFromToday(),
    regionId: company.region.id,
    users: [...admins, ...salesmen, ...earners],
    retailers,
    earners,
    parts,
    incentives,
    batches: parts.map(({batch}) => batch),
    codes: parts.flatMap(({codes}) => codes),
  };
}
