const RETRY_NOTE = 'Your changes are safe on this device, and Pintuck will try again shortly.';

const SYNC_OFF = { icon: 'cloud-off-outline', tone: 'warning', title: 'Sync off' };
const SYNC_PAUSED = { icon: 'cloud-lock-outline', tone: 'warning', title: 'Sync paused' };
const SYNC_FAILED = { icon: 'cloud-alert-outline', tone: 'error', title: 'Could not sync' };

/** AccountState → its summary, for the states in which sync does not run. */
export const ACCOUNT_SUMMARIES = {
  noKey: {
    icon: 'cloud-outline',
    tone: 'primary',
    title: 'Ready to sync',
    detail: 'Starts when you add something',
  },
  signedOut: {
    ...SYNC_OFF,
    explanation:
      'To sync, sign in to iCloud and turn on iCloud Drive in the Settings app. Until then, everything is saved on this device.',
  },
  keyMissing: {
    ...SYNC_PAUSED,
    explanation:
      'This iCloud account does not know the stash on this device. If you have just restored the device, sync will resume by itself once iCloud catches up.',
  },
  otherAccount: {
    ...SYNC_PAUSED,
    explanation:
      'This iCloud account has a different stash from the one on this device. Sign back in to the previous account, or choose what to do.',
  },
};

/** `errorKind` → its summary. Any other kind shows as `server`. */
export const ERROR_SUMMARIES = {
  offline: {
    icon: 'wifi-off',
    tone: 'neutral',
    title: 'Offline',
    explanation: 'Changes are saved on this device and will sync when you are back online.',
  },
  unauthorized: {
    ...SYNC_OFF,
    explanation:
      'The sync server did not recognise this device. Check that you are signed in to iCloud in the Settings app.',
  },
  unreachable: { ...SYNC_FAILED, explanation: `The sync server is not answering. ${RETRY_NOTE}` },
  throttled: { ...SYNC_FAILED, explanation: `The sync server is busy. ${RETRY_NOTE}` },
  server: { ...SYNC_FAILED, explanation: `The sync server had a problem. ${RETRY_NOTE}` },
  unexpected: { ...SYNC_FAILED, explanation: `Something went wrong. ${RETRY_NOTE}` },
};

export const PROGRESS_SUMMARIES = {
  checking: { icon: 'cloud-outline', tone: 'primary', title: 'Checking iCloud…' },
  firstSync: { icon: 'cloud-download-outline', tone: 'primary', title: 'Fetching your stash' },
  syncing: { icon: 'cloud-sync-outline', tone: 'primary', title: 'Syncing…' },
  waiting: { icon: 'cloud-upload-outline', tone: 'primary' },
  incomplete: { icon: 'cloud-alert-outline', tone: 'warning', title: 'Partly synced' },
  upToDate: { icon: 'cloud-check-outline', tone: 'success', title: 'Up to date' },
};
