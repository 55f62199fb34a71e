const { readBuildSettings } = require('./buildSettings');
const { version } = require('./package.json');

const settings = readBuildSettings(process.env, __dirname);

const CAMERA_PERMISSIONS = {
  cameraPermission:
    'Pintuck uses the camera to photograph your fabrics, projects and receipts, and to scan barcodes.',
  microphonePermission: false,
};
const PHOTOS_PERMISSION =
  'Pintuck adds the photos that you choose to your fabrics, notions, patterns and projects.';

const SPLASH_SCREEN = {
  image: './assets/splash.png',
  imageWidth: 200,
  backgroundColor: '#F9F8EF',
  dark: { image: './assets/splash-dark.png', backgroundColor: '#18191A' },
};

const BUILD_PROPERTIES = {
  // The iOS 27 SDK requires the scene lifecycle.
  enableSceneSupport: true,
  // Firebase needs frameworks, but its wrappers cannot be ones against the prebuilt React Native.
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

function declareAccessedApi(category, reasonCode) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reasonCode],
  };
}

function declareCollectedData(dataType, { isLinkedToOwner }) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToOwner,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: [
    declareAccessedApi('UserDefaults', 'CA92.1'), // the app's own preferences
    declareAccessedApi('FileTimestamp', 'C617.1'), // files in the app's container
    declareAccessedApi('SystemBootTime', '35F9.1'), // timers
    declareAccessedApi('DiskSpace', 'E174.1'), // free space for a write
  ],
  // Apple counts whatever a server retains as collected, even under a random owner id.
  NSPrivacyCollectedDataTypes: [
    declareCollectedData('UserID', { isLinkedToOwner: true }),
    declareCollectedData('OtherUserContent', { isLinkedToOwner: true }),
    declareCollectedData('PhotosorVideos', { isLinkedToOwner: true }),
    declareCollectedData('CrashData', { isLinkedToOwner: false }),
  ],
};

module.exports = {
  name: 'Pintuck',
  slug: 'pintuck',
  version,
  platforms: ['ios'],
  // Applies to the iPhone. The iPad gets every orientation, which multitasking requires.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: settings.bundleIdentifier,
    buildNumber: settings.buildNumber,
    appleTeamId: settings.appleTeamId,
    supportsTablet: true,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    googleServicesFile: settings.firebaseFile,
    privacyManifests: PRIVACY_MANIFEST,
    infoPlist: {
      FirebaseDataCollectionDefaultEnabled: !settings.isDevelopment,
      // AsyncStorage's default leaves the stash out of device backups.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  plugins: [
    ['expo-splash-screen', SPLASH_SCREEN],
    ['expo-camera', CAMERA_PERMISSIONS],
    ['expo-image-picker', { ...CAMERA_PERMISSIONS, photosPermission: PHOTOS_PERMISSION }],
    ['react-native-cloud-storage', { enableKeyValueStorage: true }],
    // Under Swift Package Manager, the build phase of Crashlytics 26.4.0 looks for the Firebase
    // file in ios/ instead of ios/Pintuck/ and fails, so Firebase comes from CocoaPods.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    ['expo-build-properties', { ios: BUILD_PROPERTIES }],
  ],
  extra: { apiUrl: settings.apiUrl, communityUrl: settings.communityUrl },
};
