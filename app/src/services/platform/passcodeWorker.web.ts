import { derivePasscodeKey } from '@bulkhead/crypto/adapters/wasmScrypt';

// Only a reported error reaches the page. A rejection would leave it waiting.
onmessage = ({ data }: MessageEvent<Parameters<typeof derivePasscodeKey>>) =>
  derivePasscodeKey(...data).then((key) => postMessage(key), reportError);
