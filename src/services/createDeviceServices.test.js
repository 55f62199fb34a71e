import { createFakeBarcodeScanner } from '../../dev/fakes/createFakeBarcodeScanner';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakeDatePicker } from '../../dev/fakes/FakeDatePicker';
import { createApiClient } from '../api/createApiClient';
import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: () => ({}) }));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.2.3', extra: { apiUrl: 'https://api.example.com' } },
}));
jest.mock('expo-image-manipulator', () => ({ SaveFormat: {} }));
jest.mock('react-native-cloud-storage', () => ({}));
jest.mock('../api/createApiClient', () => ({ createApiClient: jest.fn() }));

test('provides every service that the tests replace with a fake', () => {
  const fakeServices = createFakeServices({
    barcodeScanner: createFakeBarcodeScanner(),
    DatePicker: FakeDatePicker,
  });

  expect(Object.keys(createDeviceServices()).sort()).toEqual(Object.keys(fakeServices).sort());
});

test("points the API client at the build's address", () => {
  createDeviceServices();

  expect(createApiClient).toHaveBeenLastCalledWith({ apiUrl: 'https://api.example.com' });
});
