import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {expect} from '@playwright/test';
import axe from 'axe-core';
import sharp from 'sharp';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const GAP = 12;

async function accessFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const {violations} = await page.evaluate(
    runOnly => window.axe.run({runOnly, preload: false, resultTypes: ['violations']}),
    WCAG_AA,
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => `${id}: ${html}\n${failureSummary}`),
  );
}

async function showIn(page, language, colorScheme) {
  await page.emulateMedia({colorScheme});
  await page.evaluate(async code => {
    await window.i18n?.changeLanguage(code);
    await document.fonts.ready;
  }, language);
  // Lists measure their rows again, and nothing says when they have finished.
  await page.waitForTimeout(250);
}

const expectAccessible = (page, name) =>
  // A toast that is fading has no steady colour, so a fault counts only if it lasts.
  expect
    .configure({soft: true})
    .poll(() => accessFaults(page), {message: `access faults in ${name}`})
    .toEqual([]);

async function checkEveryLook(page, name, folder) {
  const before = await page.evaluate(() => ({
    language: document.documentElement.lang,
    theme: window.matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
  }));
  const pictures = [];
  for (const language of ['en', 'hi']) {
    for (const theme of ['light', 'dark']) {
      await showIn(page, language, theme);
      pictures.push(await page.screenshot());
      await expectAccessible(page, `${name} (${language}, ${theme})`);
    }
  }
  await showIn(page, before.language, before.theme);
  const across = page.viewportSize().width > 600 ? 2 : 4;
  await mkdir(folder, {recursive: true});
  await sharp(pictures, {join: {across, shim: GAP, background: 'gray'}}).toFile(
    path.join(folder, `${name}.png`),
  );
}

/**
 * Checks what is showing against WCAG AA. If SCREENSHOTS names a folder, it checks both themes and
 * both languages, and saves them there side by side as `name`.png.
 */
export function checkScreen(page, name) {
  const folder = process.env.SCREENSHOTS;
  return folder ? checkEveryLook(page, name, folder) : expectAccessible(page, name);
}
