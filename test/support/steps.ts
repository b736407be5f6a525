import path from 'node:path';
import {expect} from '@playwright/test';
import {picture} from '../../server/test/support/company.ts';

export const LONG_SHOP_NAME = 'Shree Ganesh Automobiles and Spare Parts Centre';

/** A tab's name ends in its badge's count, if it has one. */
export const tab = (page, name) =>
  page.getByRole('tab', {name: new RegExp(`^${name}(, [\\d+]+)?$`)});

export const openTab = (page, name) => tab(page, name).click();

/** `within` is a page, or a part of one such as a dialog. */
export const press = (within, name) => within.getByRole('button', {name, exact: true}).click();

export const screen = page => page.getByRole('main');

/** The topmost, since a question can open over a form. */
export const sheet = page => page.getByRole('dialog').last();

export const row = (within, text) => within.getByRole('button').filter({hasText: text});

export const field = (within, name) => within.getByRole('textbox', {name, exact: true});

/** Leaves out covered screens, which stay in the page. */
export const shown = (within, text) => within.getByText(text).filter({visible: true});

export const choose = (within, name) => within.getByRole('radio', {name}).click();

/** Opens the picker or filter whose name starts with `label`, and chooses in it. */
export async function pick(page, label, option) {
  await press(page, new RegExp(`^${label}`));
  await choose(sheet(page), option);
}

export async function addPhoto(page, colour) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Gallery')]);
  await chooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await picture(colour),
  });
}

/** Sends the open sheet, and waits until it has closed. */
export async function submit(page, label = 'Save') {
  await press(sheet(page), label);
  await expect(sheet(page)).toBeHidden();
}

export const screenTitle = page => page.getByRole('heading', {level: 1});

export const openOutbox = page => press(page, /^Outbox:/);

/** Sets the date field with that label. The browser's own calendar cannot be driven. */
export const pickDay = (within, label, day) =>
  within
    .getByRole('button', {name: new RegExp(`^${label}`)})
    .locator('xpath=following::input[@type="date"][1]')
    .fill(day);

export async function askForCode(page, identifier) {
  await page.getByLabel('Phone or e-mail', {exact: true}).fill(identifier);
  await press(page, 'Send code');
}

export async function enterCode(page, code) {
  await page.getByLabel('Six-digit code').fill(code);
  await press(page, 'Sign in');
}

/** Starts the app again with no network. As on a phone, its own files are still there. */
export async function restartOffline(page) {
  await page.route('**/app/**', route => {
    const [file] = /assets\/[^/]+$/.exec(route.request().url()) ?? ['index.html'];
    return route.fulfill({path: path.join(process.env.JOURNEY_APP_FOLDER, file)});
  });
  await page.context().setOffline(true);
  await page.reload();
}
