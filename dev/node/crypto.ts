import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Hasher, Random } from '@/types/services';

export const hasher: Hasher = {
  sha256: async bytes => createHash('sha256').update(bytes).digest('hex')
};

export const random: Random = {
  hex: digits => randomBytes(digits).toString('hex').slice(0, digits),
  uuid: () => randomUUID()
};
