import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const HERMES_FRAMES = [
  '    at saveFabric (address at main.jsbundle:1:20417)',
  '    at forEach (native)',
].join('\n');

function createHermesError(message) {
  const error = new TypeError(message, { cause: message });
  error.stack = `TypeError: ${message}\n${HERMES_FRAMES}`;
  return error;
}

/** As in the library, `getCrashlytics` installs a global handler. */
function setUpCrashReporter({ isCrashlyticsCollectionEnabled = true } = {}) {
  let globalHandler;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler(handler) {
      globalHandler = handler;
    },
  };
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  const crashlyticsHandler = jest.fn();
  getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return { isCrashlyticsCollectionEnabled };
  });
  return { crashReporter: createCrashReporter(), crashlyticsHandler };
}

function reportUnhandledRejection(error) {
  const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(0, error);
}

function serializeError(error) {
  return JSON.stringify(error, Object.getOwnPropertyNames(error));
}

test('records the name and stack frames of an error', () => {
  const { crashReporter } = setUpCrashReporter();

  crashReporter.recordError(createHermesError('Invalid name'));

  const [, { message, stack }] = recordError.mock.lastCall;
  expect({ message, stack }).toEqual({
    message: 'TypeError',
    stack: `TypeError\n${HERMES_FRAMES}`,
  });
});

test('records the stack frames of an unhandled promise rejection', () => {
  setUpCrashReporter();

  reportUnhandledRejection(createHermesError('Invalid name'));

  expect(recordError.mock.lastCall[1].stack).toBe(`TypeError\n${HERMES_FRAMES}`);
});

describe.each([
  ['a message', createHermesError('Invalid name "Wedding silk"')],
  ['a message that resembles a frame', createHermesError('Notes:\n  at Wedding silk 1:10:30')],
  ['a thrown string', 'Wedding silk'],
  ['a thrown object', { name: 'Wedding silk' }],
])('the owner’s text in %s', (description, error) => {
  test('is removed from a recorded error', () => {
    const { crashReporter } = setUpCrashReporter();

    crashReporter.recordError(error);

    expect(serializeError(recordError.mock.lastCall[1])).not.toContain('Wedding');
  });

  test('is removed from an unhandled promise rejection', () => {
    setUpCrashReporter();

    reportUnhandledRejection(error);

    expect(serializeError(recordError.mock.lastCall[1])).not.toContain('Wedding');
  });

  test('is removed from an uncaught error before the Crashlytics handler receives it', () => {
    const { crashlyticsHandler } = setUpCrashReporter();

    ErrorUtils.getGlobalHandler()(error, true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(expect.any(Error), true);
    expect(serializeError(crashlyticsHandler.mock.lastCall[0])).not.toContain('Wedding');
  });
});

test('leaves the global handler unchanged when collection is off', () => {
  const { crashlyticsHandler } = setUpCrashReporter({ isCrashlyticsCollectionEnabled: false });

  expect(ErrorUtils.getGlobalHandler()).toBe(crashlyticsHandler);
});
