import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

/** Returns an Error with only the name and stack frames of `error`: a message can quote a record. */
function redactError(error) {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const stackLines = (error.stack ?? '').replace(`: ${error.message}`, '').split('\n');
  const frames = stackLines.filter((line) => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}

/** Starts Crashlytics. It receives stack traces only, of uncaught errors and rejections too. */
export function createCrashReporter() {
  // This call installs Crashlytics' global handler, which sends `error.message`.
  const crashlytics = getCrashlytics();
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();

  const recordRedactedError = (error) => recordError(crashlytics, redactError(error));
  // Collection is off in a debug build, whose error overlay needs the message.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      crashlyticsHandler(redactError(error), isFatal),
    );
    // Crashlytics tracks rejections only of the `promise` polyfill, which Hermes does not use.
    globalThis.HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (rejectionId, error) => recordRedactedError(error),
    });
  }
  return { recordError: recordRedactedError };
}
