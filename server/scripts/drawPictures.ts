// Redraws assets/starter. Needs chromium on PATH and the Noto Sans CJK font.
import {join} from 'node:path';
import {chromium} from 'playwright-core';
import which from 'which';
import {ASSETS_DIR} from '../src/paths';
import {SCENES} from './pictures/scenes';

const browser = await chromium.launch({
  executablePath: await which('chromium'),
  args: ['--disable-lcd-text'],
});
const page = await browser.newPage();
for (const [name, {width, height, scale, svg}] of Object.entries(SCENES)) {
  await page.setContent(
    `<svg width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}"
      font-family="Noto Sans CJK KR" font-weight="bold">${svg}</svg>`,
  );
  await page
    .locator('svg')
    .screenshot({path: join(ASSETS_DIR, 'starter', `${name}.png`)});
}
await browser.close();
