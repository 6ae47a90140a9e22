import { be16, be32, concat, fourCc, u16, u32 } from './bytes';
import { LIMITS } from './limits';

export const PHOTOSHOP_HEADER = 'Photoshop 3.0\0';
export const IPTC_RESOURCE = 0x0404;
const SIGNATURES = ['8BIM', 'PHUT', 'DCSR', 'AgHg', 'MeSa'];
export const DATASET_MARKER = 0x1c;

interface Resource {
  id: number;
  data: Uint8Array;
}

/** Photoshop's image resources, and the bytes after the last whole one. */
export function readResources(bytes: Uint8Array): { resources: Resource[]; rest: Uint8Array } {
  if (bytes[0] === DATASET_MARKER) {
    return { resources: [{ id: IPTC_RESOURCE, data: bytes }], rest: new Uint8Array(0) };
  }
  const resources: Resource[] = [];
  let at = fourCc(bytes, 0) === 'Phot' ? PHOTOSHOP_HEADER.length : 0;
  while (SIGNATURES.includes(fourCc(bytes, at)) && resources.length < LIMITS.entries) {
    // The name and the data are each padded to an even length.
    const start = at + 6 + ((bytes[at + 6] + 2) & ~1) + 4;
    const size = u32(bytes, start - 4);
    if (start + size > bytes.length) break;
    resources.push({ id: u16(bytes, at + 4), data: bytes.subarray(start, start + size) });
    at = start + size + (size % 2);
  }
  return { resources, rest: bytes.subarray(at) };
}

export function writeResource({ id, data }: Resource): Uint8Array {
  return concat(['8BIM', be16(id), '\0\0', be32(data.length), data, data.length % 2 ? '\0' : '']);
}
