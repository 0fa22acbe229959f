/** Apart from the other primitives, so that a worker can load it alone. */
import { scrypt } from 'hash-wasm';
import { KEY_BYTES, PASSCODE_SCRYPT, type Primitives } from '../primitives.ts';

export const derivePasscodeKey: Primitives['derivePasscodeKey'] = (passcode, salt) =>
  scrypt({
    password: passcode.normalize('NFKC'),
    salt,
    costFactor: PASSCODE_SCRYPT.N,
    blockSize: PASSCODE_SCRYPT.r,
    parallelism: PASSCODE_SCRYPT.p,
    hashLength: KEY_BYTES,
    outputType: 'binary',
  });
