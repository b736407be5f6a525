import {expect} from '@playwright/test';

const LOADING = /Loading|लोड हो रहा है/;

const isRead = url => !/^\/(app|auth|dev|health|me)\b/.test(new URL(url).pathname);

/** Capitals alone, as in GST or a part number, are the same in both languages. */
const latinWords = text => text.match(/\b[A-Za-z][a-z]+\b/g) ?? [];

/** What people typed into the records. A lone lower-case word is an enum value instead. */
function wordsIn(answer) {
  if (typeof answer === 'string') return /^[a-z_]+$/.test(answer) ? [] : latinWords(answer);
  return Object.values(answer ?? {}).flatMap(wordsIn);
}

/** Moves about a signed-in page without restarting the app, and reads what it shows. */
export class Tourist {
  underWay = new Set();
  recordWords = new Set(['Brakeline', 'English', 'Excel']);

  constructor(page, profile) {
    this.page = page;
    this.learn(profile);
    page.on('request', request => isRead(request.url()) && this.underWay.add(request));
    page.on('requestfailed', request => this.underWay.delete(request));
    page.on('requestfinished', async request => {
      const reading = request.response().then(response => response.ok() && response.json());
      this.learn(await reading.catch(() => null));
      this.underWay.delete(request);
    });
  }

  learn(answer) {
    wordsIn(answer).forEach(word => this.recordWords.add(word));
  }

  drawn() {
    return this.page.evaluate(
      () => new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done))),
    );
  }

  async visit(address) {
    const {page} = this;
    await page.evaluate(path => {
      window.history.pushState(null, '', `/app/${path}`);
      window.dispatchEvent(new window.PopStateEvent('popstate'));
    }, address);
    await expect(async () => {
      await this.drawn();
      expect(this.underWay.size).toBe(0);
      expect(await page.getByRole('progressbar', {name: LOADING}).count()).toBe(0);
    }).toPass({intervals: [50], timeout: 30_000});
    expect(page.url()).toContain(`/app/${address}`);
  }

  failEveryRead() {
    const json = {code: 'server_error', message: 'Something went wrong on our side.'};
    return this.page.route(isRead, route => route.fulfill({status: 500, json}));
  }

  mendReads() {
    return this.page.unroute(isRead);
  }

  async speak(language) {
    await this.page.evaluate(async code => {
      await window.i18n.changeLanguage(code);
    }, language);
    await expect(this.page.locator('html')).toHaveAttribute('lang', language);
    await this.drawn();
  }

  /** Everything that the screen says or reads out. */
  read() {
    return this.page.evaluate(() =>
      Array.from(document.body.querySelectorAll('*'))
        .filter(element => element.checkVisibility({visibilityProperty: true}))
        .flatMap(element => [
          element.ariaLabel,
          element.placeholder,
          ...Array.from(element.childNodes, node => node.nodeValue),
        ])
        .join(' '),
    );
  }

  untranslatedIn(text) {
    return [...new Set(latinWords(text))].filter(word => !this.recordWords.has(word));
  }
}
