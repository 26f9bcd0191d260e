import which from 'which';

const CANDIDATES = [
  process.env.CHROME_BIN,
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The path of an installed Chromium or Chrome, if there is one. */
export function findBrowser() {
  return CANDIDATES.map(name => name && which.sync(name, {nothrow: true})).find(
    Boolean,
  );
}
