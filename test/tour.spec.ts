import {adoptSignIn, checkScreen, expect, test} from './support/index.ts';
import {declaredPaths, itinerary, stopsOf} from './support/itinerary.ts';
import {Tourist} from './support/tourist.ts';

/** An id, an ISO date, an enum value, a text key, an unfilled slot or a missing value. */
const RAW_VALUE =
  /[\da-f]{8}-[\da-f]{4}-|\d{4}-\d\d-\d\d|(?<!\S)[a-z]+([._][a-zA-Z]+)+(?!\S)|{{|\b(undefined|null|NaN)\b/g;

const retry = page => page.getByRole('main').getByRole('button', {name: 'Retry'});

async function seeFailures(tourist, stops, state) {
  const {page} = tourist;
  for (const {name, address, reads} of stops) {
    await tourist.visit(address);
    await expect(page.getByText('This screen stopped working'), `${name} ${state}`).toBeHidden();
    if (reads) await expect.soft(retry(page).first(), `${name} ${state}`).toBeVisible();
  }
}

async function seeContents(tourist, stops) {
  for (const {name, address} of stops) {
    await tourist.visit(address);
    await expect(retry(tourist.page), name).toHaveCount(0);
    await checkScreen(tourist.page, name);
    const [english, hindi] = [await tourist.read('en'), await tourist.read('hi')];
    expect.soft(`${english} ${hindi}`.match(RAW_VALUE), `raw values in ${name}`).toBeNull();
    expect.soft(tourist.untranslatedIn(hindi), `English left in ${name}`).toEqual([]);
  }
}

test('the tour leaves out no screen', () => {
  expect(Object.values(itinerary).flat()).toEqual(expect.arrayContaining(declaredPaths()));
});

test.use({demo: true});
test.describe.configure({timeout: 900_000});

// One test, since filling the company takes longer than touring a role.
test('every screen of every role holds up failing, offline and full', async ({company, openAs}) => {
  for (const role of Object.keys(itinerary)) {
    await test.step(role, async () => {
      const user =
        role === 'admin' ? company.admin : await company.signIn(`${role}@brakeline.test`);
      const stops = await stopsOf(user, company.admin);
      const page = await openAs(null, {path: 'outbox'});
      const tourist = new Tourist(page, await user.get('/me'));

      await tourist.failEveryRead();
      await adoptSignIn(page, user);
      await seeFailures(tourist, stops, 'failing');
      await tourist.mendReads();
      await seeContents(tourist, stops);
      await page.context().setOffline(true);
      await seeFailures(tourist, stops, 'offline');
      await page.close();
    });
  }
});
