import {expect, onTestFinished} from 'vitest';
import {PASSWORD} from '../../server/__tests__/support/editor';

export const CONSOLE_ON = {env: {EDITOR_PASSWORD: PASSWORD}};

/**
 * The console on a computer that is not on Korean time. The test fails on an
 * uncaught error, or on a request to any other host.
 */
export async function openConsole({browser, url}) {
  const context = await browser.newContext({
    locale: 'ko-KR',
    timezoneId: 'America/New_York',
  });
  const page = await context.newPage();
  const faults = [];
  page.on('pageerror', error => faults.push(error));
  page.on('request', request => {
    if (!request.url().startsWith(url)) {
      faults.push(request.url());
    }
  });
  onTestFinished(async () => {
    await context.close();
    expect(faults).toEqual([]);
  });
  await page.goto(`${url}/console/`);

  const press = name => page.getByRole('button', {name, exact: true}).click();
  const field = label => page.getByLabel(label, {exact: true});
  return {
    page,
    press,
    field,
    sees: text => page.getByText(text).first().waitFor(),
    async signIn(password = PASSWORD) {
      await field('비밀번호').fill(password);
      await press('로그인');
    },
    async openList(name) {
      await page.getByRole('menuitem', {name}).click();
      await page.getByRole('heading', {name, exact: true}).waitFor();
    },
    openRow: text => page.getByRole('cell', {name: text, exact: true}).click(),
    startNew: () => page.getByRole('link', {name: '새로 만들기'}).click(),
    async pick(button, file) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        press(button),
      ]);
      await chooser.setFiles(file);
    },
    /** Saves, and waits to be back on the list. */
    async save() {
      await press('저장');
      await page.getByRole('table').waitFor();
    },
  };
}
