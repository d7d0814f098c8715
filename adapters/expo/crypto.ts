import { toHex } from '@exodus/bytes/hex.js';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import type { Ports } from '../../src/ports';

export const cryptoPorts: Pick<Ports, 'newId' | 'sha256'> = {
  newId: randomUUID,
  sha256: async (bytes) => toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))),
};
