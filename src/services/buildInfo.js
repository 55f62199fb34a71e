import Constants from 'expo-constants';

/** Returns the values that app.config.js embedded at build time. */
export function readBuildInfo() {
  const { version, extra } = Constants.expoConfig;
  return { version, apiUrl: extra.apiUrl, communityUrl: extra.communityUrl ?? null };
}
