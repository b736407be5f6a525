import {readLabel} from '../server/test/support/read-label.ts';
import {addIncentive} from '../server/test/support/rewards.ts';
import {
  addPhoto,
  checkScreen,
  choose,
  expect,
  field,
  openTab,
  press,
  screenTitle,
  sheet,
  submit,
  test,
} from './support/index.ts';

const sees = (page, text) =>
  expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();
const hasPoints = (page, balance, pending) =>
  expect(page.getByRole('group', {name: 'Points balance'})).toHaveText(
    `Points balance${balance}${pending} pending`,
  );

test('100 points cannot redeem a 150-point reward', async ({company, openAs}) => {
  const mechanic = await company.addUser('mechanic');
  const {id: incentiveId} = await addIncentive(company, {title: 'Steel bottle', pointsCost: 150});

  const office = await openAs(company.admin, {path: `users/${mechanic.id}/points`});
  for (const [direction, points] of [
    ['Add', '130'],
    ['Deduct', '30'],
  ]) {
    await press(office, 'Adjust');
    await choose(office, direction);
    await field(office, 'Points').fill(points);
    await field(office, 'Reason').fill('Paper coupons recounted');
    await checkScreen(office, 'adjust-points');
    await submit(office, `${direction} points`);
  }
  await hasPoints(office, 100, 0);
  await checkScreen(office, 'user-points');

  const phone = await openAs(mechanic);
  await openTab(phone, 'Points');
  await press(phone, 'See rewards');
  await sees(phone, '50 more points');
  await expect(phone.getByRole('button', {name: 'Redeem'})).toHaveCount(0);
  await expect(mechanic.post('/redemptions', {incentiveId})).rejects.toMatchObject({
    code: 'not_enough_points',
  });

  await press(phone, 'New claim');
  await choose(phone, 'Reward redemption');
  await phone.getByRole('button', {name: /^Reward/}).click();
  await choose(phone, 'Steel bottle');
  await press(phone, 'Submit claim');
  await submit(phone, 'Redeem');
  await sees(phone, 'You need 50 more.');
  await checkScreen(phone, 'new-redemption');

  await press(phone, 'Back');
  await hasPoints(phone, 100, 0);
  await choose(phone, 'Claims');
  await sees(phone, 'No claims yet');
  await checkScreen(phone, 'claims-empty');
});

test('a printed label becomes a reward, after one rejection', async ({company, openAs}) => {
  test.slow();
  const office = await openAs(company.admin, {path: 'manage', wide: true});
  await office.getByRole('button', {name: 'Reward rules'}).click();
  await press(office, 'Add rule');
  await field(office, 'Points per scan').fill('2');
  await checkScreen(office, 'new-rule');
  await submit(office, 'Save');
  await office.getByText('2 points per scan').click();
  await field(office, 'Points per scan').fill('20');
  await submit(office, 'Save');
  await sees(office, '20 points per scan');
  await checkScreen(office, 'reward-rules');
  await press(office, 'Back');

  await office.getByRole('button', {name: 'Rewards'}).click();
  await press(office, 'Add reward');
  await field(office, 'Title').fill('Workshop cap');
  await field(office, 'Cost in points').fill('15');
  await field(office, 'Stock').fill('1');
  await addPhoto(office, 'navy');
  await checkScreen(office, 'new-incentive');
  await submit(office, 'Save');
  await office.getByText('Workshop cap').click();
  await field(office, 'Stock').fill('3');
  await submit(office, 'Save');
  await sees(office, '15 points · 3 in stock');
  await checkScreen(office, 'incentives');

  const {partNumber} = await company.addPart();
  await office.goto('batches');
  await press(office, 'New batch');
  await press(office, /^Part/);
  await choose(office, partNumber);
  await field(office, 'Number of codes').fill('24');
  await submit(office, 'Make codes');
  await office.goto('manage');
  const [batch] = await company.admin.all('/qr-batches');
  const labels = await company.admin.fetch(`/qr-batches/${batch.id}/labels.pdf`);
  const camera = await readLabel(Buffer.from(await labels.arrayBuffer()));
  const phone = await openAs(await company.addUser('mechanic'), {camera});
  await sees(phone, '+20 points');

  /** Leaves the tab and returns, which refreshes it. */
  async function reopenPoints(section) {
    await openTab(phone, 'History');
    await openTab(phone, 'Points');
    await choose(phone, section);
  }
  async function redeemAndReview() {
    await reopenPoints('Rewards');
    await hasPoints(phone, 20, 0);
    await sees(phone, '3 in stock');
    await checkScreen(phone, 'rewards');
    await press(phone, 'Redeem Workshop cap');
    await checkScreen(phone, 'redeem');
    await submit(phone, 'Redeem');
    await hasPoints(phone, 5, 15);
    await sees(phone, 'Submitted');
    await openTab(office, 'Manage');
    await openTab(office, 'Approvals');
    await choose(office, /^Claims/);
  }

  await redeemAndReview();
  await press(office, 'Reject');
  await field(office, 'Reason').fill('This lot was damaged.');
  await submit(office, 'Reject');
  await phone.getByRole('button', {name: 'Workshop cap'}).click();
  await sees(phone, 'This lot was damaged.');
  await checkScreen(phone, 'claim-rejected');
  await press(phone, 'Back');

  await redeemAndReview();
  await press(office, 'Approve');
  await sees(office, 'No claims to decide');
  await reopenPoints('Claims');
  await sees(phone, 'Approved');
  await hasPoints(phone, 5, 0);

  await choose(office, 'To fulfil');
  await press(office, 'Mark fulfilled');
  await submit(office, 'Mark fulfilled');
  await sees(office, 'No claims to fulfil');
  await reopenPoints('Claims');
  await sees(phone, 'Fulfilled');
  await choose(phone, 'Rewards');
  await sees(phone, '2 in stock');
  await choose(phone, 'Points history');
  await sees(phone, 'Given back');
  await sees(phone, 'Genuine pack scanned');
  await checkScreen(phone, 'points-history');
});

test('a pack is reported with three photos, which the admin sees', async ({company, openAs}) => {
  const name = 'Venkatanarasimha Raju Subrahmanyam Chowdary';
  const phone = await openAs(await company.addUser('mechanic', {name}), {
    camera: 'BEST BRAKES 100%',
  });
  await press(phone, 'Report this pack');
  await expect(phone.getByRole('button', {name: /^Linked scan/})).toContainText('Not recognised');
  await press(phone, 'Submit claim');
  await sees(phone, 'Fill this in.');

  await field(phone, 'Description').fill('The print on the box is blurred.');
  await checkScreen(phone, 'new-claim');
  for (const colour of ['maroon', 'olive', 'teal']) await addPhoto(phone, colour);
  await expect(phone.getByRole('button', {name: 'Gallery'})).toHaveCount(0);
  await press(phone, 'Back');
  await submit(phone, 'Keep editing');
  await press(phone, 'Submit claim');
  await sees(phone, 'Submitted');
  await expect(phone.getByRole('button', {name: 'View Photo'})).toHaveCount(3);
  await checkScreen(phone, 'claim-detail');

  const office = await openAs(company.admin, {path: 'approvals?kind=claims'});
  await sees(office, 'The print on the box is blurred.');
  await sees(office, 'BEST BRAKES 100%');
  for (const photo of ['Photo 1', 'Photo 2', 'Photo 3'])
    await expect(office.getByRole('img', {name: photo})).toHaveJSProperty('naturalWidth', 64);
  await checkScreen(office, 'claim-approvals');
});

test('a retailer earns on delivery, and agrees to a cost that has changed', async ({
  company,
  openAs,
}) => {
  const office = await openAs(company.admin, {path: 'reward-rules'});
  await press(office, 'Add rule');
  await choose(sheet(office), 'Retailers');
  await field(office, 'Points per ₹100').fill('1.5');
  await checkScreen(office, 'new-retailer-rule');
  await submit(office, 'Save');
  await sees(office, '1.50 points per ₹100');

  const retailer = await company.addRetailer();
  const order = await company.addOrder(retailer, {unitPrice: '10000.00', status: 'delivered'});
  const {id} = await addIncentive(company, {title: 'Wall clock', pointsCost: 100});
  const phone = await openAs(retailer);
  await openTab(phone, 'Rewards');
  await hasPoints(phone, 150, 0);
  await press(phone, 'Redeem Wall clock');
  await company.admin.patch(`/incentives/${id}`, {pointsCost: 120});
  await press(sheet(phone), 'Redeem');
  await sees(phone, 'This reward now costs 120 points.');
  await sees(sheet(phone), /^120 points$/);
  await submit(phone, 'Redeem');
  await hasPoints(phone, 30, 120);

  await office.goto('incentives');
  await press(office, 'Actions for Wall clock');
  await submit(office, 'Deactivate');
  await sees(office, 'Inactive');
  await choose(phone, 'Rewards');
  await sees(phone, 'No rewards on offer yet');
  await checkScreen(phone, 'rewards-empty');

  await choose(phone, 'Points history');
  await phone.getByText(`Order ${order.number} delivered`).click();
  await expect(screenTitle(phone)).toHaveText(`Order ${order.number}`);
});
