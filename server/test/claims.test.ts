import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {atOnce} from './support/client.ts';
import {addIncentive, addMechanicWithPoints, adjustPoints} from './support/rewards.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();
const redeem = (user, {id}, fields) => user.post('/redemptions', {incentiveId: id, ...fields});
const report = (user, fields) =>
  user.post('/claims', {kind: 'product_issue', description: 'The lining cracked.', ...fields});
const decide = ({id}, decision, reason) =>
  company.admin.post(`/approvals/claims/${id}`, {decision, reason});
const fulfil = ({id}) => company.admin.post(`/claims/${id}/fulfil`);
const edit = ({id}, changes) => company.admin.patch(`/incentives/${id}`, changes);
const stockOf = async ({id}) =>
  (await company.admin.all('/incentives')).find(incentive => incentive.id === id).stock;
const codes = refusals => refusals.map(({code}) => code);

describe('redeeming', () => {
  test.each([
    ['/redemptions', {}],
    ['/claims', {kind: 'redemption', description: '', photoUrls: []}],
  ])('50 of 106 points by %s leaves 56, and holds one unit', async (path, fields) => {
    const mechanic = await addMechanicWithPoints(company, 106);
    const incentive = await addIncentive(company);

    expect(await mechanic.post(path, {...fields, incentiveId: incentive.id})).toMatchObject({
      kind: 'redemption',
      status: 'submitted',
      pointsCost: 50,
    });
    expect(await mechanic.get('/points')).toMatchObject({balance: 56, pending: 50});
    expect(await stockOf(incentive)).toBe(4);
  });

  test('150 from 100 points is refused, and nothing moves', async () => {
    const mechanic = await addMechanicWithPoints(company, 100);
    const incentive = await addIncentive(company, {pointsCost: 150});

    await expect(redeem(mechanic, incentive)).rejects.toMatchObject({
      status: 422,
      code: 'not_enough_points',
      details: {short: 50},
    });
    expect(await mechanic.get('/points')).toMatchObject({balance: 100, pending: 0});
    expect(await mechanic.all('/claims')).toEqual([]);
    expect(await stockOf(incentive)).toBe(5);
  });

  test('several 80s at once from 100 give one', async () => {
    const mechanic = await addMechanicWithPoints(company, 100);
    const {answers: offers} = await atOnce(8, () => addIncentive(company, {pointsCost: 80}));

    const {refusals} = await atOnce(8, index => redeem(mechanic, offers[index]));
    expect(codes(refusals)).toEqual(Array(7).fill('not_enough_points'));
    expect(await mechanic.get('/points')).toMatchObject({balance: 20, pending: 80});
  });

  test('the last unit goes to one of its takers', async () => {
    const {answers: takers} = await atOnce(6, () => addMechanicWithPoints(company, 50));
    const incentive = await addIncentive(company, {stock: 1});

    const {answers, refusals} = await atOnce(6, index => redeem(takers[index], incentive));
    expect(codes(refusals)).toEqual(Array(5).fill('out_of_stock'));
    for (const taker of takers)
      expect((await taker.get('/points')).balance).toBe(taker.id === answers[0].userId ? 0 : 50);
  });

  test('one clientId sent 50 times at once redeems once', async () => {
    const mechanic = await addMechanicWithPoints(company, 50);
    const incentive = await addIncentive(company);
    const clientId = randomUUID();

    const {answers} = await atOnce(50, () => redeem(mechanic, incentive, {clientId}));
    expect(answers).toEqual(Array(50).fill(answers[0]));
    expect(await stockOf(incentive)).toBe(4);
  });

  test('a withdrawn incentive, or a cost that the user did not see, is refused', async () => {
    const mechanic = await addMechanicWithPoints(company, 100);
    const incentive = await addIncentive(company);

    await edit(incentive, {pointsCost: 70});
    await expect(redeem(mechanic, incentive, {pointsCost: 50})).rejects.toMatchObject({
      code: 'cost_changed',
      details: {pointsCost: 70},
    });
    await edit(incentive, {active: false});
    await expect(redeem(mechanic, incentive)).rejects.toMatchObject({code: 'incentive_withdrawn'});
    const offered = await mechanic.all('/incentives', {active: false});
    expect(offered.map(({id}) => id)).not.toContain(incentive.id);
  });
});

describe('deciding', () => {
  async function submitted() {
    const retailer = await company.addRetailer();
    await adjustPoints(company, retailer, 100);
    const incentive = await addIncentive(company);
    return {retailer, incentive, claim: await redeem(retailer, incentive)};
  }

  test('rejection needs a reason, and returns the unit and the points that were paid', async () => {
    const {retailer, incentive, claim} = await submitted();
    await edit(incentive, {title: 'Something dearer', pointsCost: 90});

    await expect(decide(claim, 'reject')).rejects.toMatchObject({status: 400});
    await decide(claim, 'reject', 'Damaged in store');
    expect(await retailer.get(`/claims/${claim.id}`)).toMatchObject({
      status: 'rejected',
      decisionReason: 'Damaged in store',
      incentiveTitle: incentive.title,
      pointsCost: 50,
    });
    expect(await retailer.get('/points')).toMatchObject({balance: 100, pending: 0});
    expect(await stockOf(incentive)).toBe(5);
    await expect(fulfil(claim)).rejects.toMatchObject({code: 'claim_not_approved'});
  });

  test('approval posts the points; it and fulfilment are told and audited once', async () => {
    const {retailer, incentive, claim} = await submitted();
    const queue = async query =>
      (await company.admin.all('/approvals/claims', {userId: retailer.id, ...query})).length;

    await expect(fulfil(claim)).rejects.toMatchObject({code: 'claim_not_approved'});
    expect([await queue(), await queue({status: 'approved'})]).toEqual([1, 0]);
    await atOnce(3, () => decide(claim, 'approve'));
    expect([await queue(), await queue({status: 'approved'})]).toEqual([0, 1]);
    expect((await atOnce(3, () => fulfil(claim))).answers).toMatchObject([{status: 'fulfilled'}]);

    expect(await retailer.get('/points')).toMatchObject({balance: 50, pending: 0});
    expect(await stockOf(incentive)).toBe(4);
    const about = (fields, table) =>
      company.sql(`select ${fields} from ${table} where record_id = $1 order by 1`, [claim.id]);
    expect(await about('kind::text, user_id', 'notifications')).toEqual([
      {kind: 'claim_approved', user_id: retailer.id},
      {kind: 'claim_fulfilled', user_id: retailer.id},
    ]);
    expect(await about('action::text', 'audit_entries')).toEqual([
      {action: 'approve'},
      {action: 'update'},
    ]);
  });

  test('of approvals racing rejections one wins, and the others are told', async () => {
    const {retailer, incentive, claim} = await submitted();

    const {answers, refusals} = await atOnce(6, index =>
      decide(claim, index % 2 ? 'approve' : 'reject', 'Checked'),
    );
    expect(codes(refusals)).toEqual(Array(5).fill('already_decided'));
    const [balance, stock] = answers[0].status === 'approved' ? [50, 4] : [100, 5];
    expect(await retailer.get('/points')).toMatchObject({balance, pending: 0});
    expect(await stockOf(incentive)).toBe(stock);
  });

  test('is for admins alone', async () => {
    const {retailer, claim} = await submitted();
    for (const path of [`/approvals/claims/${claim.id}`, `/claims/${claim.id}/fulfil`])
      await expect(retailer.post(path, {decision: 'approve'})).rejects.toMatchObject({status: 403});
  });

  test("an admin's edit keeps a unit that was taken while the form was open", async () => {
    const {incentive} = await submitted();

    expect(await edit(incentive, {title: 'Cap', stock: 5, stockSeen: 5})).toMatchObject({stock: 4});
    expect(await edit(incentive, {stock: 15, stockSeen: 5})).toMatchObject({stock: 14});
    expect(await edit(incentive, {stock: 0, stockSeen: 15})).toMatchObject({stock: 0});
    await expect(edit(incentive, {stock: 5})).rejects.toMatchObject({status: 400});
  });
});

describe('a product issue', () => {
  test('keeps up to three photos in order, closed to all but its owner and admins', async () => {
    const mechanic = await company.addUser('mechanic');
    const {answers: urls} = await atOnce(4, () => company.addPhoto(mechanic));
    const photoUrls = urls.slice(0, 3);

    await expect(report(mechanic, {photoUrls: urls})).rejects.toMatchObject({status: 400});
    const claim = await report(mechanic, {photoUrls});
    expect(claim.photoUrls).toEqual(photoUrls);
    for (const reader of [mechanic, company.admin])
      expect((await reader.fetch(photoUrls[0])).status).toBe(200);

    const [colleague, retailer] = [await company.addUser('mechanic'), await company.addRetailer()];
    for (const other of [colleague, retailer]) {
      expect((await other.fetch(photoUrls[0])).status).toBe(404);
      await expect(other.get(`/claims/${claim.id}`)).rejects.toMatchObject({status: 404});
      await expect(report(other, {photoUrls})).rejects.toMatchObject({code: 'upload_not_yours'});
    }
    expect((await retailer.salesman.fetch(photoUrls[0])).status).toBe(404);
    expect((await company.visitor.fetch(photoUrls[0])).status).toBe(401);
  });

  test("links one's own scan and nobody else's", async () => {
    const mechanic = await company.addUser('mechanic');
    const {id: scanId} = await mechanic.post('/scans', {code: 'not one of ours'});

    const claim = await report(mechanic, {scanId});
    expect(claim.scan).toMatchObject({result: 'invalid', product: null});
    expect(await company.admin.all('/approvals/claims', {userId: mechanic.id})).toEqual([claim]);
    expect(await company.admin.all('/claims', {q: mechanic.phone})).toEqual([claim]);
    for (const other of [await company.addUser('mechanic'), await company.addRetailer()])
      await expect(report(other, {scanId})).rejects.toMatchObject({status: 404});
  });

  test('needs a description, and never moves points or stock', async () => {
    const mechanic = await addMechanicWithPoints(company, 100);
    const incentive = await addIncentive(company);

    await expect(report(mechanic, {description: ' '})).rejects.toMatchObject({status: 400});
    await decide(await report(mechanic, {incentiveId: incentive.id}), 'reject', 'Normal wear');
    expect(await mechanic.get('/points')).toMatchObject({balance: 100, pending: 0});
    expect(await stockOf(incentive)).toBe(5);
  });
});
