import {test as base, expect} from '@playwright/test';
import {Company} from '../../server/test/support/company.ts';
import {cameraShowing} from './camera.ts';
import {startServer} from './server.ts';
import {askForCode, enterCode} from './steps.ts';

const WIDE = {width: 1280, height: 800};

/** Chromium logs every refused or dropped request, and journeys cause those on purpose. */
const FAILED_REQUEST = /^Failed to load resource/;

/** Hands the app a sign-in that the fixture already has, since codes are 30 seconds apart. */
export async function adoptSignIn(page, user) {
  const {accessToken, refreshToken} = user;
  const answerOnce = (url, json) => page.route(url, route => route.fulfill({json}), {times: 1});
  await answerOnce('**/auth/otp/request', {sentBy: 'sms'});
  await answerOnce('**/auth/otp/verify', {accessToken, refreshToken, user: await user.get('/me')});
  await askForCode(page, user.phone);
  await enterCode(page, '000000');
  await page.getByLabel('Six-digit code').waitFor({state: 'detached'});
}

export const test = base.extend({
  /** `test.use({demo: true})` starts from six months of trade instead of an empty company. */
  demo: [false, {option: true}],

  server: async ({demo}, provide) => {
    const server = await startServer({demo});
    await provide(server);
    await server.stop();
  },

  company: async ({server}, provide) => provide(await new Company().open(server.url)),

  /** Fails the test if any page of a watched context throws or logs an error. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from it
  watchErrors: async ({}, provide) => {
    const errors = [];
    await provide(context => {
      context.on('weberror', thrown => errors.push(thrown.error().stack || String(thrown.error())));
      context.on('console', line => {
        if (line.type() === 'error' && !FAILED_REQUEST.test(line.text())) errors.push(line.text());
      });
    });
    expect(errors, 'errors in the page').toEqual([]);
  },

  /**
   * Opens the app on a phone of its own, signed in as `user`, or signed out for `null`.
   * `camera` is the text of the QR code in front of it. Other options are Playwright's.
   */
  openAs: async ({server, browser, playwright, launchOptions, watchErrors}, provide, testInfo) => {
    const opened = [];

    async function browserFacing(text) {
      const args = await cameraShowing(text, testInfo.outputPath(`camera-${opened.length}.y4m`));
      const launched = await playwright.chromium.launch({...launchOptions, args});
      opened.push(launched);
      return launched;
    }

    await provide(async (user, {path = '', wide, camera, ...options} = {}) => {
      const context = await (camera ? await browserFacing(camera) : browser).newContext({
        baseURL: `${server.url}/app/`,
        ...(wide && {viewport: WIDE}),
        ...(camera && {permissions: ['camera']}),
        ...options,
      });
      opened.push(context);
      watchErrors(context);
      const page = await context.newPage();
      await page.goto(path);
      if (user) await adoptSignIn(page, user);
      await page.getByRole('heading', {level: 1}).waitFor();
      return page;
    });
    for (const each of opened.reverse()) await each.close();
  },

  /** Signs in through the screens, with an E.164 number or an e-mail address. */
  signIn: ({company}, provide) =>
    provide(async (page, identifier) => {
      await askForCode(page, identifier);
      await page.getByLabel('Six-digit code').waitFor();
      await enterCode(page, await company.codeFor(identifier));
      await expect(page.getByLabel('Six-digit code')).toBeHidden();
    }),
});
