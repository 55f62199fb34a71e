import Constants from 'expo-constants';

import { readBuildInfo } from './buildInfo';

jest.mock('expo-constants', () => ({ expoConfig: null }));

const apiUrl = 'https://api.example.com';

test('returns the embedded version and addresses', () => {
  const communityUrl = 'https://example.com/community';
  Constants.expoConfig = { version: '1.2.3', extra: { apiUrl, communityUrl } };

  expect(readBuildInfo()).toEqual({ version: '1.2.3', apiUrl, communityUrl });
});

test('returns null for a community address that the build lacks', () => {
  Constants.expoConfig = { version: '1.2.3', extra: { apiUrl } };

  expect(readBuildInfo().communityUrl).toBeNull();
});
