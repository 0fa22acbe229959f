import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { requestMicrophone } from '../src/services/calls/microphonePermission';
import { settings } from '../src/services/platform/settings';

jest.mock('../src/services/platform/faults');

const bluetooth = jest.fn();

beforeEach(() => {
  settings.clearAll();
  bluetooth.mockReset().mockResolvedValue(RESULTS.BLOCKED);
  jest
    .mocked(request)
    .mockImplementation(async (permission) =>
      permission === PERMISSIONS.ANDROID.BLUETOOTH_CONNECT ? bluetooth() : RESULTS.GRANTED,
    );
});

test('a member who refused Bluetooth is not asked again at each call', async () => {
  expect(await requestMicrophone()).toBe(true);
  expect(await requestMicrophone()).toBe(true);
  expect(bluetooth).toHaveBeenCalledTimes(1);
});

test('a call is answered with no activity to ask for Bluetooth, and the next call asks', async () => {
  bluetooth.mockRejectedValueOnce(new Error('E_INVALID_ACTIVITY'));
  expect(await requestMicrophone()).toBe(true);
  await requestMicrophone();
  expect(bluetooth).toHaveBeenCalledTimes(2);
});
