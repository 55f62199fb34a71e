/** Reads the preview's options from the query string `search`. docs/development.md lists them. */
export function readPreviewOptions(search) {
  const query = new URLSearchParams(search);
  return {
    profile: query.get('profile') ?? 'sample',
    device: query.get('device') ?? '1',
    isSignedOut: query.get('icloud') === 'off',
    cloudAccount: query.get('icloud'),
    usesFakeBackend: query.get('backend') === 'fake',
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000',
  };
}
