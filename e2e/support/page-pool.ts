import { isDeepStrictEqual } from 'node:util';
import type { Browser, Page } from '@playwright/test';
import { AXE_INIT_SCRIPT } from './axe.js';
import { USUAL_SIZE } from './phone.js';
import { BLANK_PATH } from './web-build.js';

/** Playwright cannot undo these on a context, so a page is reused only by tests that ask for the same values. */
interface ContextSettings {
  timezoneId: string;
  hasFakeClock: boolean;
}

/**
 * Pages with a context each, showing a blank document of the app's origin with empty storage. A reused page keeps the
 * app's compiled code, which halves the cost of a launch.
 */
export class PagePool {
  private readonly idlePages: Page[] = [];
  private readonly settingsByPage = new WeakMap<Page, ContextSettings>();

  constructor(
    private readonly browser: Browser,
    private readonly appUrl: string,
    private readonly apiUrl: string,
  ) {}

  async acquirePage(settings: ContextSettings): Promise<Page> {
    const index = this.idlePages.findLastIndex((page) =>
      isDeepStrictEqual(this.settingsByPage.get(page), settings),
    );
    return index >= 0 ? this.idlePages.splice(index, 1)[0] : this.createPage(settings);
  }

  /** Removes the storage, routes, listeners and emulation that a test left on `page`, and keeps it for reuse. */
  async releasePage(page: Page): Promise<void> {
    const context = page.context();
    page.removeAllListeners('request');
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    await context.setOffline(false);
    await page.goto(BLANK_PATH);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.setViewportSize(USUAL_SIZE);
    await context.clearPermissions();
    await context.clearCookies();

    const devTools = await context.newCDPSession(page);
    await devTools.send('Storage.clearDataForOrigin', { origin: this.appUrl, storageTypes: 'indexeddb' });
    await devTools.detach();
    await page.evaluate(() => localStorage.clear());
    this.idlePages.push(page);
  }

  private async createPage(settings: ContextSettings): Promise<Page> {
    const context = await this.browser.newContext({
      baseURL: this.appUrl,
      viewport: USUAL_SIZE,
      locale: 'en-US',
      timezoneId: settings.timezoneId,
    });
    await context.addInitScript(`globalThis.CUETOWN_API_URL = '${this.apiUrl}'`);
    await context.addInitScript(AXE_INIT_SCRIPT);
    const page = await context.newPage();
    await page.goto(BLANK_PATH);
    this.settingsByPage.set(page, settings);
    return page;
  }
}
