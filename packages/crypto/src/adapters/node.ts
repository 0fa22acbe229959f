import crypto from 'node:crypto';
import type { Primitives } from '../primitives.ts';
import { createNodeStylePrimitives, type NodeStyleCrypto } from './nodeStyle.ts';

// Node's published types lag behind its raw key formats.
export const nodePrimitives: Primitives = createNodeStylePrimitives(
  crypto as unknown as NodeStyleCrypto,
);
