// No SDK is needed here, so these read the projects; they do not build them.
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {displayName, name} from '../app.json';
import {fonts} from '../components/theme';

const APP = path.resolve(__dirname, '..');
const ID = 'com.smallbusinessanalytics.app';
const KOREAN_NAME = '소상공인 도우미';
const MAIN = 'android/app/src/main';

const read = file => readFileSync(path.join(APP, file), 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(m => m[1]);
const missing = (folder, files) =>
  files.filter(file => !existsSync(path.join(APP, folder, file)));
const BUILD_OUTPUT = /^(\.|build$|Pods$|xcuserdata$)/;
const sourceFiles = folder =>
  readdirSync(path.join(APP, folder), {withFileTypes: true})
    .filter(entry => !BUILD_OUTPUT.test(entry.name))
    .flatMap(entry => {
      const file = `${folder}/${entry.name}`;
      return entry.isDirectory() ? sourceFiles(file) : [file];
    });

const gradle = read('android/app/build.gradle');
const manifest = read(`${MAIN}/AndroidManifest.xml`);
const activity = read(
  `${MAIN}/java/${ID.replaceAll('.', '/')}/MainActivity.kt`,
);
const xcode = read(`ios/${name}.xcodeproj/project.pbxproj`);
const plist = read(`ios/${name}/Info.plist`).replace(/>\s+</g, '><');

describe('Android', () => {
  it('carries our names and id', () => {
    expect(gradle).toContain(`applicationId "${ID}"`);
    expect(activity).toContain(`getMainComponentName(): String = "${name}"`);
    expect(read(`${MAIN}/res/values/strings.xml`)).toContain(displayName);
    expect(read(`${MAIN}/res/values-ko/strings.xml`)).toContain(KOREAN_NAME);
  });

  it('finds the hoisted modules and the fonts', () => {
    const plugins = captures(
      read('android/settings.gradle'),
      /Build\(.(.+?).\)/g,
    );
    const files = captures(gradle, /file\("(.+?)"\)/g);
    expect([plugins.length, files.length]).toEqual([2, 5]);
    expect(missing('android', plugins)).toEqual([]);
    expect(missing('android/app', files)).toEqual([]);
  });

  it('asks only for the network, and keeps out of backups', () => {
    expect(captures(manifest, /android\.permission\.(\w+)/g)).toEqual([
      'INTERNET',
    ]);
    // React Native's Gradle plugin fills in false for a release.
    expect(manifest).toContain('CleartextTraffic="${usesCleartextTraffic}"');
    expect(manifest).toContain('allowBackup="false"');
    expect(manifest).toContain('"@xml/data_extraction_rules"');
  });

  it('sets up the window as the screens expect', () => {
    expect(activity).toContain('fragmentFactory = RNScreensFragmentFactory()');
    expect(manifest).toContain('screenOrientation="portrait"');
    expect(read('android/gradle.properties')).toContain(
      'edgeToEdgeEnabled=true',
    );
  });
});

describe('iOS', () => {
  it('carries our names and id', () => {
    expect(captures(xcode, /BUNDLE_IDENTIFIER = (.+);/g)).toEqual([ID, ID]);
    expect(read(`ios/${name}/AppDelegate.swift`)).toContain(
      `withModuleName: "${name}"`,
    );
    expect(plist).toContain(`DisplayName</key><string>${displayName}<`);
    expect(plist).toContain('<string>ko</string>');
    expect(read(`ios/${name}/ko.lproj/InfoPlist.strings`)).toContain(
      KOREAN_NAME,
    );
  });

  it('refers only to files and objects that exist', () => {
    const files = captures(xcode, /path = "?((?:\.\.|Small\w+)\/[^";]+)/g);
    expect(files).toContain(`${name}/Info.plist`);
    expect(missing('ios', files)).toEqual([]);
    expect(new Set(captures(xcode, /\b([0-9A-F]{24})\b/g))).toEqual(
      new Set(captures(xcode, /^\t\t([0-9A-F]{24})\b/gm)),
    );
  });

  it("registers the theme's fonts and the icon font", () => {
    for (const family of Object.values(fonts)) {
      expect(plist).toContain(`<string>${family}.otf</string>`);
      expect(xcode).toContain(`${family}.otf in Resources */,`);
    }
    expect(plist).toContain('<string>MaterialDesignIcons.ttf</string>');
  });

  it('asks for no permission, allows only HTTPS, and keeps out of backups', () => {
    expect(plist).not.toContain('UsageDescription');
    expect(plist).toContain(
      'NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><false/></dict>',
    );
    expect(plist).toContain('RCTAsyncStorageExcludeFromBackup</key><true/>');
  });

  it('has a 1024-pixel icon with no alpha, as the App Store demands', () => {
    const png = readFileSync(
      path.join(APP, `ios/${name}/Images.xcassets/AppIcon.appiconset/icon.png`),
    );
    const RGB = 2;
    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    }).toEqual({width: 1024, height: 1024, colorType: RGB});
  });
});

it('calls an HTTPS server in a release', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  jest.isolateModules(() => {
    expect(require('../services/platform').SERVER_ADDRESS).toMatch(/^https:/);
  });
});

it('holds no template name and no signing secret', () => {
  const files = sourceFiles('android').concat(sourceFiles('ios'));
  expect(files).toContain('ios/Podfile');
  const unwanted =
    /hello ?(world|app)|reactjs\.native\.example|(store|key)_?password\s*(=|['"]\w)/i;
  expect(
    files.filter(
      file =>
        /\.(keystore|jks|p12|mobileprovision)$/.test(file) ||
        unwanted.test(file + read(file)),
    ),
  ).toEqual([]);
});
