import {expect} from '@playwright/test';
import {press} from './steps.ts';

/** The big figure of the dues card that is showing. */
export const balanceOf = page =>
  page
    .getByText(/^(Outstanding|To collect)/)
    .filter({visible: true})
    .locator('xpath=following-sibling::*[1]/*[1]');

export const row = (within, text) => within.getByRole('button').filter({hasText: text});

export const type = (page, label, text) =>
  page.getByRole('textbox', {name: new RegExp(`^${label}`)}).fill(text);

export async function choose(page, label, option) {
  await press(page, new RegExp(`^${label}`));
  await page.getByRole('radio', {name: option}).click();
}

/** Sends the open sheet, and waits until it has closed. */
export async function submit(page, label = 'Save') {
  await press(page.getByRole('dialog'), label);
  await expect(page.getByRole('dialog')).toBeHidden();
}
