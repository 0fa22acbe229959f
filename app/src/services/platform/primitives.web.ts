export { webPrimitives as primitives } from '@bulkhead/crypto/adapters/webCrypto';
