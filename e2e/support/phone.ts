import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import type { PreviewOptions } from '@dev/preview-handle';

import { emulateDisplay, type Display } from './display';

const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
/** Longer than any entrance animation or image fade. */
const SETTLE_TIME_MS = 600;
const LAUNCH_TIMEOUT_MS = 60_000;
// Most first visits unlock an achievement, whose toast would cover the screen.
const HIDE_ACHIEVEMENT_TOAST = '[data-testid=achievement-toast] { visibility: hidden }';

/** One install of the app, in a browser context of its own. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
    private readonly display = test.info().project.metadata as Display,
  ) {}

  /** Applies to every later launch. */
  async configure(options: Partial<PreviewOptions> = {}): Promise<void> {
    await this.page.addInitScript(
      (previewOptions) => {
        globalThis.previewOptions = previewOptions;
      },
      { apiUrl: this.apiUrl, isPanelHidden: true, fontScale: this.display.fontScale, ...options },
    );
  }

  /** `launch` calls this; a test that navigates by itself must too. */
  async emulateDisplay(): Promise<void> {
    await emulateDisplay(this.page, this.display);
  }

  /** Starts the app at `path`. A later call is a restart: only stored data survives it. */
  async launch(path = '/'): Promise<void> {
    if (this.page.url() === 'about:blank') await this.emulateDisplay();
    // The previous page's worker can still hold the SQLite file, and the next attempt finds it free.
    await expect(async () => {
      await this.page.goto(path);
      await this.page.waitForFunction(() => 'preview' in globalThis);
      await this.page.evaluate(() => preview.services.database.read(() => Promise.resolve()));
    }).toPass({ timeout: LAUNCH_TIMEOUT_MS });
  }

  /** Restarts without a connection. The browser itself goes offline once it has the bundle. */
  async launchOffline(path = '/'): Promise<void> {
    await this.page.context().setOffline(false);
    await this.page.route(`${this.apiUrl}/**`, (route) => route.abort());
    await this.launch(path);
    await this.page.waitForLoadState('networkidle');
    await this.goOffline();
  }

  async goOffline(): Promise<void> {
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.unroute(`${this.apiUrl}/**`);
    await this.page.context().setOffline(false);
  }

  /** Leaves requests whose path starts with `pathPrefix` unanswered. */
  async hangRequests(pathPrefix: string): Promise<void> {
    await this.page.route(
      (url) => url.href.startsWith(this.apiUrl + pathPrefix),
      () => undefined,
    );
  }

  /** Answers requests whose path starts with `pathPrefix` with a server error. */
  async failRequests(pathPrefix: string): Promise<void> {
    await this.page.route(
      (url) => url.href.startsWith(this.apiUrl + pathPrefix),
      (route) => route.fulfill({ status: 503, json: { code: 'service_unavailable', message: '' } }),
    );
  }

  async openTab(name: 'Radar' | 'Stats' | 'Coach' | 'Missions' | 'Profile'): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  /** Stores rows, keyed by table name, in the running app. */
  async seedRecords(records: Record<string, object[]>): Promise<void> {
    await this.page.evaluate((rows) => preview.seedRecords(rows), records);
  }

  readRecords() {
    return this.page.evaluate(() => preview.readRecords());
  }

  getDeliveredNotifications() {
    return this.page.evaluate(() => preview.services.push.delivered);
  }

  /** Saves screenshots/<display>/<name>.png, and fails on a serious accessibility finding. */
  async captureScreen(name: string, { showsAchievement = false } = {}): Promise<void> {
    await this.page.waitForTimeout(SETTLE_TIME_MS);
    await this.page.screenshot({
      path: `${SCREENSHOT_DIRECTORY}/${this.display.name}/${name}.png`,
      style: showsAchievement ? '' : HIDE_ACHIEVEMENT_TOAST,
    });
    if (this.display.isScanned) {
      expect.soft(await this.listAccessibilityFindings(), `axe scan of ${name}`).toEqual([]);
    }
  }

  private async listAccessibilityFindings(): Promise<string[]> {
    const builder = new AxeBuilder({ page: this.page }).setLegacyMode();
    // These rules concern a web page's title and keyboard scrolling, which a phone app has not.
    const { violations } = await builder
      .disableRules(['document-title', 'scrollable-region-focusable'])
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  }
}
