// Draws the native projects' icons and launch marks from app/assets/icon.svg:
// a ground (rect) and a mark (path) on Android's 108-unit adaptive canvas.
import {readFileSync, writeFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {chromium} from 'playwright-core';
import {findBrowser} from './findBrowser.js';

const inApp = file => fileURLToPath(new URL(`../app/${file}`, import.meta.url));
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/SmallBusinessAnalytics/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_MARK_POINTS = 216;

// Launchers show the middle two thirds of an adaptive icon; the rest match that.
const CROPPED = 'svg {scale: 1.5}';
const pictures = [
  {file: `${IOS}/AppIcon.appiconset/icon.png`, size: 1024, css: CROPPED},
  ...[2, 3].map(scale => ({
    file: `${IOS}/Mark.imageset/mark@${scale}x.png`,
    size: LAUNCH_MARK_POINTS * scale,
    css: 'rect {display: none}',
  })),
  ...Object.entries(DENSITIES).map(([density, scale]) => ({
    file: `${ANDROID}/mipmap-${density}/ic_launcher.png`,
    size: 48 * scale,
    css: `${CROPPED} body {clip-path: circle(46%)}`,
  })),
];

const svg = readFileSync(inApp('assets/icon.svg'), 'utf8');

async function drawIcons() {
  const browser = await chromium.launch({executablePath: findBrowser()});
  const page = await browser.newPage();
  for (const {file, size, css} of pictures) {
    await page.setViewportSize({width: size, height: size});
    await page.setContent(
      `<style>body {margin: 0; overflow: hidden} svg {display: block} ${css}</style>${svg}`,
    );
    await page.screenshot({path: inApp(file), omitBackground: true});
  }
  const outline = await page.locator('path').getAttribute('d');
  await browser.close();

  writeFileSync(
    inApp(`${ANDROID}/drawable/mark.xml`),
    `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:pathData="${outline}" />
</vector>
`,
  );
}

void drawIcons();
