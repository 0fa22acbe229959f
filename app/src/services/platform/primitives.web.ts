import { webPrimitives } from '@bulkhead/crypto/adapters/webCrypto';
import type { Primitives } from '@bulkhead/crypto/primitives';

/** Off the page's thread, as on a phone. Ending the worker frees scrypt's memory and the passcode. */
async function derivePasscodeKey(passcode: string, salt: Uint8Array): Promise<Uint8Array> {
  const worker = new Worker(new URL('./passcodeWorker.web.ts', import.meta.url));
  try {
    return await new Promise((resolve, reject) => {
      worker.onmessage = ({ data }: MessageEvent<Uint8Array>) => resolve(data);
      worker.onerror = () => reject(new Error('The passcode’s key could not be derived'));
      worker.postMessage([passcode, salt]);
    });
  } finally {
    worker.terminate();
  }
}

export const primitives: Primitives = { ...webPrimitives, derivePasscodeKey };
