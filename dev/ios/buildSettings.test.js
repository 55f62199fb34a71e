const { readBuildSettings } = require('../../buildSettings');
const { RELEASE_ENV, REPOSITORY_ROOT, runExpo } = require('./runExpo');

const DEVELOPMENT_ENV = { APP_VARIANT: 'development' };

async function readExpoConfig(env) {
  const { stdout } = await runExpo(['config', '--type', 'public', '--json'], { env });
  return JSON.parse(stdout);
}

describe('a release build', () => {
  test.each([
    [{ API_URL: undefined }, 'API_URL must be an https URL, but it is not set'],
    [{ API_URL: 'http://api.example.com' }, 'but it is "http://api.example.com"'],
    [{ API_URL: 'api.example.com' }, 'API_URL must be an https URL'],
    [{ API_URL: 'https://' }, 'API_URL must be an https URL'],
    [{ COMMUNITY_URL: 'example.com' }, 'COMMUNITY_URL must be an https URL or unset'],
    [{ FIREBASE_FILE: 'missing.plist' }, 'FIREBASE_FILE "missing.plist" does not exist'],
  ])('refuses %p', (env, expectedMessage) => {
    expect(() => readBuildSettings({ ...RELEASE_ENV, ...env }, REPOSITORY_ROOT)).toThrow(
      expectedMessage,
    );
  });

  test.each([
    {},
    { APP_VARIANT: 'dev' },
    { ...DEVELOPMENT_ENV, NODE_ENV: 'production' },
    { ...DEVELOPMENT_ENV, CONFIGURATION: 'Release' },
  ])('is assumed for the environment %p', (env) => {
    expect(() => readBuildSettings(env, REPOSITORY_ROOT)).toThrow('for a release build');
  });

  test('fails in Expo CLI with one line for each invalid setting', async () => {
    const result = readExpoConfig({ API_URL: '', FIREBASE_FILE: 'missing.plist' });

    await expect(result).rejects.toThrow(/- API_URL must .*\n- FIREBASE_FILE /);
  });

  test('embeds the API and community addresses', async () => {
    const { extra } = await readExpoConfig();

    expect(extra).toEqual({ apiUrl: RELEASE_ENV.API_URL, communityUrl: RELEASE_ENV.COMMUNITY_URL });
  });

  test('needs no community address', async () => {
    const { extra } = await readExpoConfig({ COMMUNITY_URL: '' });

    expect(extra).toEqual({ apiUrl: RELEASE_ENV.API_URL });
  });
});

describe('a development build', () => {
  test('defaults to the local server and the placeholder Firebase file', () => {
    expect(readBuildSettings(DEVELOPMENT_ENV, REPOSITORY_ROOT)).toMatchObject({
      apiUrl: 'http://localhost:8000',
      firebaseFile: './dev/ios/GoogleService-Info.plist',
    });
  });

  test('refuses an API_URL without a scheme', () => {
    const env = { ...DEVELOPMENT_ENV, API_URL: 'localhost:8000' };

    expect(() => readBuildSettings(env, REPOSITORY_ROOT)).toThrow('an http or https URL');
  });
});
