import { Buffer } from 'buffer';
import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';
import type { Hasher, Random } from '@/types/services';

export const hasher: Hasher = {
  async sha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return Buffer.from(hash).toString('hex');
  }
};

export const random: Random = {
  hex(digits) {
    // Not `getRandomBytes`, which can fall back to `Math.random`.
    const bytes = getRandomValues(new Uint8Array(Math.ceil(digits / 2)));
    return Buffer.from(bytes).toString('hex').slice(0, digits);
  },
  uuid: randomUUID
};
