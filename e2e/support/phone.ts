import { expect, type Page } from '@playwright/test';
import { findSeriousViolations } from './axe.js';

type Name = string | RegExp;

export const USUAL_SIZE = { width: 390, height: 844 };
const SMALL_SIZE = { width: 320, height: 640 };
const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const;

/** The app in one browser, used as a person would: by what controls are called and what the screen says. */
export class Phone {
  isPageReusable = true;

  constructor(readonly page: Page) {}

  /** Returns `page` for a change that Playwright cannot undo (a WebSocket route or an init script). */
  getSingleUsePage(): Page {
    this.isPageReusable = false;
    return this.page;
  }

  /** The control with this name. Of several, the last, which is the one in front when a sheet is open. */
  control(name: Name) {
    return CONTROLS.map((role) => this.page.getByRole(role, { name, exact: true }))
      .reduce((all, one) => all.or(one))
      .last();
  }

  text = (text: Name) => this.page.getByText(text, { exact: true }).filter({ visible: true });

  field = (label: string) =>
    this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea, select'))
      .filter({ visible: true });

  async tap(...names: Name[]) {
    for (const name of names) await this.control(name).click();
  }

  /** Answers the open question, whose button may be named like the control that asked it. */
  confirm = (name: string) =>
    this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

  async fill(fields: Record<string, string>) {
    for (const [label, value] of Object.entries(fields)) await this.field(label).fill(value);
  }

  /** Throws unless each text becomes visible. `toBeVisible` would snapshot the page on every unsuccessful poll. */
  async sees(...texts: Name[]) {
    for (const text of texts) await this.text(text).first().waitFor();
  }

  async lacks(...texts: Name[]) {
    for (const text of texts) await expect(this.text(text)).toHaveCount(0);
  }

  /** Taps the control that opens the library, and picks these files: `{name, mimeType, buffer}`. */
  async pick(name: Name, ...files) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(name)]);
    await chooser.setFiles(files);
  }

  /** Airplane mode. The app itself still loads, so `restart` works while offline. */
  async setOffline(offline: boolean) {
    const context = this.page.context();
    const app = `${new URL(this.page.url()).origin}/**`;
    if (offline) await context.route(app, async (route) => route.fulfill({ response: await route.fetch() }));
    await context.setOffline(offline);
    if (!offline) await context.unroute(app);
  }

  restart = () => this.page.goto('/');

  /** Everything that the app keeps on the device. */
  stored = () => this.page.evaluate(() => JSON.stringify(localStorage));

  /**
   * Fails on serious accessibility faults in what is shown. With SCREENSHOTS set to a folder, it also saves the screen
   * there, at both phone widths.
   */
  async checkScreen(name: string) {
    await expect(this.page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
    // Sheets fade in.
    await this.page.waitForTimeout(300);
    if (process.env.SCREENSHOTS) {
      for (const size of [SMALL_SIZE, USUAL_SIZE]) {
        await this.page.setViewportSize(size);
        await this.page.waitForTimeout(400);
        await this.page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${size.width}.png` });
      }
    }
    expect(await findSeriousViolations(this.page), name).toEqual([]);
  }
}
