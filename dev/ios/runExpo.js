const { execFile } = require('node:child_process');
const path = require('node:path');
const { promisify } = require('node:util');

const REPOSITORY_ROOT = path.join(__dirname, '../..');

const RELEASE_ENV = {
  API_URL: 'https://api.example.com',
  COMMUNITY_URL: 'https://example.com/community',
  FIREBASE_FILE: path.join(__dirname, 'GoogleService-Info.plist'),
  IOS_BUNDLE_ID: 'com.example.pintuck',
  IOS_BUILD_NUMBER: '42',
};

/**
 * Runs Expo CLI offline with valid release settings, which `env` overrides.
 * Resolves to `{ stdout }`, or rejects with an error whose message includes stderr.
 */
function runExpo(args, { cwd = REPOSITORY_ROOT, env } = {}) {
  // Inherits neither Jest's NODE_ENV nor the developer's own build settings.
  const systemEnv = { HOME: process.env.HOME, PATH: process.env.PATH, TMPDIR: process.env.TMPDIR };
  return promisify(execFile)('npm', ['run', '--silent', 'expo:offline', '--', ...args], {
    cwd,
    env: { ...systemEnv, CI: '1', EXPO_NO_DOTENV: '1', ...RELEASE_ENV, ...env },
  });
}

module.exports = { RELEASE_ENV, REPOSITORY_ROOT, runExpo };
