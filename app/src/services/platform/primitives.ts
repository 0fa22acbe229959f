import {
  createNodeStylePrimitives,
  type NodeStyleCrypto,
} from '@bulkhead/crypto/adapters/nodeStyle';
import QuickCrypto from 'react-native-quick-crypto';

export const primitives = createNodeStylePrimitives(QuickCrypto as unknown as NodeStyleCrypto);
