import { phone } from './phone';

export * from '../../../node_modules/react-native-keychain/src/enums';

export async function setGenericPassword(username, password, { service, accessControl }) {
  phone.keychain.set(service, { username, password, accessControl });
  return { service, storage: 'keychain' };
}

export async function getGenericPassword({ service }) {
  const entry = phone.keychain.get(service);
  if (entry?.accessControl && phone.biometricPrompt === 'cancelled') {
    throw Object.assign(new Error('User canceled the operation.'), { code: 'E_AUTH_CANCELED' });
  }
  if (entry?.accessControl && phone.biometricPrompt === 'enrolmentChanged') return false;
  return entry ?? false;
}

export const resetGenericPassword = async ({ service }) => phone.keychain.delete(service);

export const getAllGenericPasswordServices = async () => [...phone.keychain.keys()];
