const { existsSync } = require('node:fs');
const path = require('node:path');

const DEFAULT_FIREBASE_FILE = './GoogleService-Info.plist';
// Crashlytics is off in a Debug build, but its Xcode build phase fails without a file.
const DEVELOPMENT_FIREBASE_FILE = './dev/ios/GoogleService-Info.plist';
const DEVELOPMENT_API_URL = 'http://localhost:8000';

/** Expo CLI sets NODE_ENV and Xcode sets CONFIGURATION; either one overrides APP_VARIANT. */
function isDevelopmentBuild({ APP_VARIANT, NODE_ENV, CONFIGURATION }) {
  return APP_VARIANT === 'development' && NODE_ENV !== 'production' && CONFIGURATION !== 'Release';
}

function hasScheme(url, schemes) {
  return URL.canParse(url) && schemes.some((scheme) => url.startsWith(`${scheme}://`));
}

function listErrors({ isDevelopment, apiUrl, communityUrl, firebaseFile }, projectRoot) {
  const apiSchemes = isDevelopment ? ['http', 'https'] : ['https'];
  const errors = [];
  if (!hasScheme(apiUrl, apiSchemes)) {
    const actualValue = apiUrl ? `"${apiUrl}"` : 'not set';
    errors.push(`API_URL must be an ${apiSchemes.join(' or ')} URL, but it is ${actualValue}.`);
  }
  if (communityUrl && !hasScheme(communityUrl, ['https'])) {
    errors.push(`COMMUNITY_URL must be an https URL or unset, but it is "${communityUrl}".`);
  }
  if (!existsSync(path.resolve(projectRoot, firebaseFile))) {
    errors.push(`FIREBASE_FILE "${firebaseFile}" does not exist. Download it from Firebase.`);
  }
  return errors;
}

/** Returns the build's settings from the environment `env`, or throws an error that lists each invalid one. */
function readBuildSettings(env, projectRoot) {
  const isDevelopment = isDevelopmentBuild(env);
  const settings = {
    isDevelopment,
    apiUrl: env.API_URL || (isDevelopment ? DEVELOPMENT_API_URL : undefined),
    communityUrl: env.COMMUNITY_URL || undefined,
    firebaseFile: isDevelopment
      ? DEVELOPMENT_FIREBASE_FILE
      : env.FIREBASE_FILE || DEFAULT_FIREBASE_FILE,
    bundleIdentifier: env.IOS_BUNDLE_ID || 'com.pintuck.app',
    buildNumber: env.IOS_BUILD_NUMBER || '1',
    appleTeamId: env.APPLE_TEAM_ID || undefined,
  };
  const errors = listErrors(settings, projectRoot);
  if (errors.length > 0) {
    const variant = isDevelopment ? 'development' : 'release';
    throw new Error(
      [`Invalid settings for a ${variant} build (see docs/ios-release.md):`, ...errors].join(
        '\n- ',
      ),
    );
  }
  return settings;
}

module.exports = { readBuildSettings };
