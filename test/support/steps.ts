import path from 'node:path';

/** A tab's name ends in its badge's count, if it has one. */
export const tab = (page, name) =>
  page.getByRole('tab', {name: new RegExp(`^${name}(, [\\d+]+)?$`)});

export const openTab = (page, name) => tab(page, name).click();

/** `within` is a page, or a part of one such as a dialog. */
export const press = (within, name) => within.getByRole('button', {name, exact: true}).click();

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
