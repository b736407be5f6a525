import {adoptSignIn, checkScreen, expect, test} from './support/index.ts';
import {declaredPaths, itinerary, stopsOf, stopsWithoutRecords} from './support/itinerary.ts';
import {Tourist} from './support/tourist.ts';

/** An id, an ISO date, an enum value, a text key, an unfilled slot or a missing value. */
const RAW_VALUE =
  /[\da-f]{8}-[\da-f]{4}-|\d{4}-\d\d-\d\d|(?<!\S)[a-z]+([._][a-zA-Z]+)+(?!\S)|{{|\b(undefined|null|NaN)\b/g;

const retry = page => page.getByRole('main').getByRole('button', {name: /Retry|फिर कोशिश करें/});
const crash = page => page.getByText(/This screen stopped working|यह स्क्रीन रुक गई/);

async function checkWords(tourist, name, language) {
  await tourist.speak(language);
  const words = await tourist.read();
  expect.soft(words.match(RAW_VALUE), `raw values in ${name}`).toBeNull();
  if (language === 'hi')
    expect.soft(tourist.untranslatedIn(words), `English left in ${name}`).toEqual([]);
}

/** The full screens are checked in light English, and the other states in dark Hindi. */
async function tour(tourist, stops, state) {
  const {page} = tourist;
  const full = state === 'full';
  await page.emulateMedia({colorScheme: full ? 'light' : 'dark'});
  for (const {name: screen, address, reads} of stops) {
    const name = `${state}-${screen}`;
    await tourist.visit(address);
    await expect(crash(page), name).toBeHidden();
    if (full || state === 'empty') await expect(retry(page), name).toHaveCount(0);
    else if (reads) await expect.soft(retry(page).first(), name).toBeVisible();
    await checkWords(tourist, name, 'hi');
    if (full) await checkWords(tourist, name, 'en');
    await checkScreen(page, name);
  }
}

async function arrive(openAs, user, {failing = false} = {}) {
  const page = await openAs(null, {path: 'outbox'});
  const tourist = new Tourist(page, await user.get('/me'));
  if (failing) await tourist.failEveryRead();
  await adoptSignIn(page, user);
  return tourist;
}

test.describe.configure({timeout: process.env.SCREENSHOTS ? 3_600_000 : 900_000});

test('the tour leaves out no screen', () => {
  expect(Object.values(itinerary).flat()).toEqual(expect.arrayContaining(declaredPaths()));
});

test('every screen of every role holds up empty', async ({company, openAs}) => {
  const salesman = await company.addUser('salesman');
  const shop = await company.addRetailer({salesman});
  for (const user of [shop, await company.addUser('mechanic'), salesman, company.admin]) {
    const tourist = await arrive(openAs, user);
    await tour(tourist, stopsWithoutRecords(user.role, shop), 'empty');
    await tourist.page.close();
  }
});

test.describe(() => {
  test.use({demo: true});

  // One test, since filling the company takes longer than touring a role.
  test('every screen of every role holds up failing, full and offline', async ({
    company,
    openAs,
  }) => {
    for (const role of Object.keys(itinerary)) {
      await test.step(role, async () => {
        const user =
          role === 'admin' ? company.admin : await company.signIn(`${role}@brakeline.test`);
        const stops = await stopsOf(user, company.admin);
        const tourist = await arrive(openAs, user, {failing: true});
        await tour(tourist, stops, 'failing');
        await tourist.mendReads();
        await tour(tourist, stops, 'full');
        await tourist.page.context().setOffline(true);
        await tour(tourist, stops, 'offline');
        await tourist.page.close();
      });
    }
  });
});
