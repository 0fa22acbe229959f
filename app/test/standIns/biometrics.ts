/** Android's side of react-native-biometrics, with a real RSA key. */
import { generateKeyPairSync, sign } from 'node:crypto';
import { phone } from './phone';

let privateKey;

export default class Biometrics {
  isSensorAvailable = async () => ({ available: true });
  createKeys = async () => ({ privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 }));
  deleteKeys = async () => (privateKey = undefined);

  async createSignature({ payload }) {
    if (phone.biometricPrompt === 'cancelled')
      return { success: false, error: 'User cancellation' };
    if (phone.biometricPrompt === 'enrolmentChanged') {
      throw new Error('Error generating signature: Key permanently invalidated');
    }
    return {
      success: true,
      signature: sign('sha256', Buffer.from(payload), privateKey).toString('base64'),
    };
  }
}
