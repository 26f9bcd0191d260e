import type {Browser, Locator} from 'playwright-core';

export interface PhoneOptions {
  language?: 'en' | 'ko';
  width?: number;
  height?: number;
  /** 2 is 200% text. */
  textScale?: number;
  dark?: boolean;
  /** 4 slows the CPU fourfold. */
  cpuSlowdown?: number;
  /** Device storage before the first launch, by key. */
  storage?: Record<string, unknown>;
}

/** A fresh install of the app on a touch phone. */
export async function openPhone(
  browser: Browser,
  serverUrl: string,
  options: PhoneOptions = {},
) {
  const {language = 'en', width = 390, height = 844, textScale = 1} = options;
  const context = await browser.newContext({
    viewport: {width, height},
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: language === 'ko' ? 'ko-KR' : 'en-US',
    colorScheme: options.dark ? 'dark' : 'light',
    storageState: {
      cookies: [],
      origins: [
        {
          origin: serverUrl,
          localStorage: Object.entries(options.storage ?? {}).map(
            ([name, value]) => ({name, value: JSON.stringify(value)}),
          ),
        },
      ],
    },
  });
  const page = await context.newPage();
  const errors: Error[] = [];
  page.on('pageerror', error => errors.push(error));
  const devtools = await context.newCDPSession(page);
  await devtools.send('Page.enable');
  await devtools.send('Page.setFontSizes', {
    fontSizes: {standard: 16 * textScale},
  });
  await devtools.send('Emulation.setCPUThrottlingRate', {
    rate: options.cpuSlowdown ?? 1,
  });

  const isApi = (url: URL) => !url.pathname.startsWith('/app/');
  const phone = {
    page,
    /** Uncaught errors in the page. */
    errors,
    close: () => context.close(),
    async restart() {
      await page.goto(`${serverUrl}/app/`);
      await page.getByRole('tablist').waitFor();
      await page.evaluate('document.fonts.ready');
    },
    /** The backend stops answering; the app itself still starts. */
    goOffline: () => page.route(isApi, route => route.abort()),
    goOnline: () => page.unroute(isApi),
    /** Text on the screen in front; those under it stay in the page, hidden. */
    text: (text: string | RegExp) =>
      page
        .getByText(text, {exact: true})
        .and(page.locator(':not([aria-hidden="true"] *)'))
        .filter({visible: true}),
    button: (name: string | RegExp) =>
      page.getByRole('button', {name, exact: true}),
    openTab: (name: string) => page.getByRole('tab', {name, exact: true}).tap(),
    back: () =>
      page
        .getByLabel(/back$|뒤로/i)
        .filter({visible: true})
        .last()
        .tap(),
    /** Drags a finger across the middle of the target, by that many points. */
    async swipe(target: Locator, distance: number) {
      const box = await target.boundingBox();
      const x = box.x + box.width / 2 - distance / 2;
      const y = box.y + box.height / 2;
      const steps = 12;
      for (let step = 0; step <= steps; step++) {
        await devtools.send('Input.dispatchTouchEvent', {
          type: step === 0 ? 'touchStart' : 'touchMove',
          touchPoints: [{x: x + (distance * step) / steps, y}],
        });
      }
      // Chromium spends a tap on stopping a fling; a finger at rest starts none.
      await page.waitForTimeout(200);
      await devtools.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
      });
    },
  };
  await phone.restart();
  return phone;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;
