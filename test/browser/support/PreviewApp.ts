import type {Browser, CDPSession, Locator, Page} from 'playwright-core';
import {getServicePorts, LOOPBACK_HOST} from '../../../dev/emulators';
import type {} from '../../../dev/previewControls';
import type {Account} from '../../../dev/seed/accounts';
import {seedUser, type UserSeed} from '../../../dev/seed/seedUser';
import {formatLocalDate} from '../../../src/domain/dates';
import type {RootStackParamList} from '../../../src/navigation/types';
import {REGULAR_PHONE, type PhoneSize} from './phoneSizes';

const ACTION_TIMEOUT_MS = 30_000;
/** Includes Metro's first build. */
const LOAD_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 100;
const SWIPE_DISTANCE = 200;

export interface PreviewOptions {
  /** Fixes the app's date. It defaults to the date on which the page opens. */
  today?: string;
  hasDevPanel?: boolean;
  deviceScaleFactor?: number;
}

/** The browser preview in a context with its own storage. */
export class PreviewApp {
  /** The messages of uncaught exceptions. */
  readonly pageErrors: string[] = [];
  /** The distinct messages of `console.error`, truncated. */
  readonly consoleErrors = new Set<string>();

  private constructor(
    readonly page: Page,
    /** The app's date when the page opened. */
    readonly today: string,
    private readonly cdpSession: CDPSession,
  ) {
    page.on('pageerror', error => this.pageErrors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        this.consoleErrors.add(message.text().slice(0, 300));
      }
    });
  }

  /** Opens the preview signed out. */
  static async open(browser: Browser, options: PreviewOptions = {}): Promise<PreviewApp> {
    const {today = formatLocalDate(new Date()), hasDevPanel, deviceScaleFactor} = options;
    const context = await browser.newContext({locale: 'en-US', deviceScaleFactor});
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
    // Metro's sockets stay unconnected, so a file change cannot reload the page.
    await context.routeWebSocket(/.*/, () => {});

    const page = await context.newPage();
    const app = new PreviewApp(page, today, await context.newCDPSession(page));
    await app.setPhoneSize(REGULAR_PHONE);
    await app.loadPage(new URLSearchParams({today, panel: hasDevPanel ? 'visible' : 'hidden'}));
    return app;
  }

  /** Signs in and waits for nothing else. */
  async signIn(account: Account): Promise<void> {
    await this.page.evaluate(
      ({email, password}) => window.tickset.signIn(email, password),
      account,
    );
  }

  /** Creates a user from `seed` and signs in. With a profile, waits for the tabs and all records. */
  async signInAsNewUser(seed: UserSeed = {}): Promise<Account> {
    const account = await seedUser(seed, {today: this.today});
    await this.signIn(account);
    if (seed.profile !== null) {
      await this.waitForFirstDownload(account.uid);
      await this.page.waitForFunction(() => {
        const {navigationRef} = window.tickset;
        return navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes('Tabs');
      });
    }
    return account;
  }

  // `page.waitForFunction` does not await an asynchronous predicate.
  async waitForFirstDownload(uid: string, timeoutMs = ACTION_TIMEOUT_MS): Promise<void> {
    const deadline = Date.now() + timeoutMs;
    while (!(await this.page.evaluate(id => window.tickset.isFirstDownloadDone(id), uid))) {
      if (Date.now() > deadline) {
        throw new Error(`The first download did not finish within ${timeoutMs} ms`);
      }
      await this.page.waitForTimeout(POLL_INTERVAL_MS);
    }
  }

  async navigate<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ): Promise<void> {
    await this.page.evaluate(action => window.tickset.navigationRef.dispatch(action), {
      type: 'NAVIGATE',
      payload: {name: name as string, params: params as object | undefined, pop: true},
    });
  }

  /** Presses the first button whose whole name is `name`, or matches it. */
  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', {name, exact: true}).first().click();
  }

  /** Presses the button that opens the file picker, and picks a CSV file with `text`. */
  async pickFile(text: string, buttonName = 'Choose a CSV file'): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.page.getByRole('button', {name: buttonName}).click(),
    ]);
    await fileChooser.setFiles({
      name: 'workout_data.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(text),
    });
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate(
      value => window.tickset.services.connectivity.setOnline(value),
      isOnline,
    );
  }

  async advanceDay(dayCount = 1): Promise<void> {
    await this.page.evaluate(count => window.tickset.services.clock.advanceDay(count), dayCount);
  }

  /** Leaves requests whose URL or body matches `pattern` unanswered. */
  async holdRequests(pattern: RegExp): Promise<void> {
    await this.interceptRequests(pattern, 'hold');
  }

  /** Fails requests whose URL or body matches `pattern` with a network error. */
  async failRequests(pattern: RegExp): Promise<void> {
    await this.interceptRequests(pattern, 'fail');
  }

  /** Leaves later reads of stored weeks unanswered, or fails them. */
  async interceptWeekReads(outcome: 'hold' | 'fail'): Promise<void> {
    await this.page.evaluate(isFailing => {
      const {storage} = window.tickset.services;
      const multiGet = storage.multiGet.bind(storage);
      storage.multiGet = keys => {
        if (!keys.some(key => key.includes('dailyTasks/'))) {
          return multiGet(keys);
        }
        return isFailing ? Promise.reject(new Error('Read failure')) : new Promise(() => {});
      };
    }, outcome === 'fail');
  }

  async swipe(locator: Locator, direction: 'left' | 'right'): Promise<void> {
    await locator.hover();
    const {x, y, width, height} = (await locator.boundingBox())!;
    const distance = direction === 'right' ? SWIPE_DISTANCE : -SWIPE_DISTANCE;
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 + distance, y + height / 2, {steps: 12});
    await this.page.mouse.up();
  }

  async setPhoneSize({width, height, insets}: PhoneSize): Promise<void> {
    await this.page.setViewportSize({width, height});
    await this.cdpSession.send('Emulation.setSafeAreaInsetsOverride', {insets});
  }

  /** Applies until the page closes. Each text is limited by its `maxFontSizeMultiplier`. */
  async enlargeText(fontScale: number): Promise<void> {
    await this.page.evaluate(scale => window.tickset.enlargeText(scale), fontScale);
  }

  async close(): Promise<void> {
    await this.page.context().close();
  }

  private async loadPage(query: URLSearchParams): Promise<void> {
    const [bundleResponse] = await Promise.all([
      this.page.waitForResponse(response => response.request().resourceType() === 'script', {
        timeout: LOAD_TIMEOUT_MS,
      }),
      this.page.goto(`http://${LOOPBACK_HOST}:${getServicePorts().preview}/?${query}`),
    ]);
    if (!bundleResponse.ok()) {
      const response = await fetch(bundleResponse.url());
      throw new Error(`The preview bundle failed: ${(await response.text()).slice(0, 1000)}`);
    }
    if (!(await this.page.evaluate(() => 'tickset' in window))) {
      throw new Error(`The preview did not start: ${this.pageErrors.join('\n')}`);
    }
  }

  private async interceptRequests(pattern: RegExp, outcome: 'hold' | 'fail'): Promise<void> {
    await this.page.route('**', async (route, request) => {
      if (!pattern.test(`${request.url()} ${request.postData() ?? ''}`)) {
        await route.fallback();
      } else if (outcome === 'fail') {
        await route.abort();
      }
    });
  }
}
