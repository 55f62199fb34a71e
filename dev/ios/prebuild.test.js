const plist = require('@expo/plist').default;
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { version } = require('../../package.json');
const { RELEASE_ENV, REPOSITORY_ROOT, runExpo } = require('./runExpo');

const CONFIG_PATHS = ['app.config.js', 'assets', 'buildSettings.js', 'package.json'];

const projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'pintuck-prebuild-'));

const readIosFile = (filePath) => fs.readFileSync(path.join(projectRoot, 'ios', filePath), 'utf8');
const readPlist = (fileName) => plist.parse(readIosFile(`Pintuck/${fileName}`));
const readXcodeProject = () => readIosFile('Pintuck.xcodeproj/project.pbxproj');

// `expo prebuild` can rewrite package.json and ios/, so it runs on a copy.
beforeAll(async () => {
  for (const configPath of CONFIG_PATHS) {
    fs.cpSync(path.join(REPOSITORY_ROOT, configPath), path.join(projectRoot, configPath), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
  );
  await runExpo(['prebuild', '--platform', 'ios', '--no-install'], { cwd: projectRoot });
});

afterAll(() => fs.rmSync(projectRoot, { recursive: true }));

describe('Info.plist', () => {
  test.each([
    ['CFBundleDisplayName', 'Pintuck'],
    ['CFBundleShortVersionString', version],
    ['CFBundleVersion', RELEASE_ENV.IOS_BUILD_NUMBER],
    ['FirebaseDataCollectionDefaultEnabled', true],
    ['NSAppTransportSecurity.NSAllowsArbitraryLoads', false],
    ['RCTAsyncStorageExcludeFromBackup', false],
    ['UIUserInterfaceStyle', 'Automatic'],
  ])('sets %s to %p', (key, expectedValue) => {
    expect(readPlist('Info.plist')).toHaveProperty(key, expectedValue);
  });

  test('explains the camera and photo permissions, and declares no other', () => {
    const entries = Object.entries(readPlist('Info.plist'));

    const permissionEntries = entries.filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(permissionEntries)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Pintuck .*photograph.*barcodes/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Pintuck .*photos/),
    });
  });

  test('adopts the scene lifecycle', () => {
    expect(readPlist('Info.plist')).toHaveProperty('UIApplicationSceneManifest');
  });

  test('lets an iPad rotate to every orientation', () => {
    expect(readPlist('Info.plist')['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });
});

describe('the entitlements', () => {
  test('grant the iCloud key-value store', () => {
    expect(readPlist('Pintuck.entitlements')).toMatchObject({
      'com.apple.developer.ubiquity-kvstore-identifier':
        '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
    });
  });

  test('grant iCloud Documents, whose identity token tells whether the owner is signed in', () => {
    expect(readPlist('Pintuck.entitlements')).toMatchObject({
      'com.apple.developer.icloud-services': ['CloudDocuments'],
    });
  });
});

describe('the privacy manifest', () => {
  test('declares no tracking', () => {
    expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
  });

  test.each(['UserDefaults', 'FileTimestamp', 'SystemBootTime', 'DiskSpace'])(
    'gives a reason for the %s API',
    (category) => {
      expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [expect.any(String)],
      });
    },
  );

  test.each(['UserID', 'OtherUserContent', 'PhotosorVideos', 'CrashData'])(
    'declares that %s leaves the device',
    (dataType) => {
      expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyCollectedDataTypes).toContainEqual(
        expect.objectContaining({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        }),
      );
    },
  );
});

describe('Firebase', () => {
  test('is configured at launch', () => {
    expect(readIosFile('Pintuck/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions launchOptions.*FirebaseApp\.configure\(\)/s,
    );
  });

  test('comes from CocoaPods, which static frameworks require', () => {
    expect(JSON.parse(readIosFile('Podfile.properties.json'))['ios.useFrameworks']).toBe('static');
    expect(readIosFile('Podfile')).toContain('$RNFirebaseDisableSPM = true');
  });
});

describe('the Xcode project', () => {
  test('targets the iPhone and the iPad', () => {
    expect(readXcodeProject()).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  test('has the bundle identifier IOS_BUNDLE_ID', () => {
    expect(readXcodeProject()).toContain(`BUNDLE_IDENTIFIER = "${RELEASE_ENV.IOS_BUNDLE_ID}"`);
  });

  test.each(['GoogleService-Info.plist', 'PrivacyInfo.xcprivacy'])('ships %s', (fileName) => {
    expect(readXcodeProject()).toContain(`${fileName} in Resources`);
  });

  test.each([
    ['AppIcon.appiconset', 'dark'],
    ['AppIcon.appiconset', 'tinted'],
    ['SplashScreenLogo.imageset', 'dark'],
  ])('has an image in %s for the %s appearance', (imageSet, appearance) => {
    const { images } = JSON.parse(readIosFile(`Pintuck/Images.xcassets/${imageSet}/Contents.json`));

    expect(images.map((image) => image.appearances?.[0].value)).toContain(appearance);
  });
});
