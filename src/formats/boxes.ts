import { fourCc, u32 } from './bytes';
import { LIMITS } from './limits';

/** The unit of HEIC, of MP4 video and of C2PA's JUMBF (ISO/IEC 14496-12, section 4.2). */
export interface Box {
  type: string;
  body: Uint8Array;
}

/** One level of boxes, and the bytes from the first thing that is not a whole box. */
export function readBoxes(bytes: Uint8Array): { boxes: Box[]; rest: Uint8Array } {
  const boxes: Box[] = [];
  let at = 0;
  while (at + 8 <= bytes.length && boxes.length < LIMITS.blocks) {
    const stated = u32(bytes, at);
    const header = stated === 1 ? 16 : 8;
    const wide = u32(bytes, at + 8) * 2 ** 32 + u32(bytes, at + 12);
    const size = stated === 1 ? wide : stated || bytes.length - at;
    if (size < header || at + size > bytes.length || !u32(bytes, at + 4)) break;
    boxes.push({ type: fourCc(bytes, at + 4), body: bytes.subarray(at + header, at + size) });
    at += size;
  }
  return { boxes, rest: bytes.subarray(at) };
}

/** The body of the first box of a type. A missing box reads as an empty one. */
export const bodyOf = (boxes: Box[], type: string): Uint8Array =>
  boxes.find(box => box.type === type)?.body ?? new Uint8Array(0);

/** The boxes in a body, after `skip` bytes of its own fields. */
export const boxesIn = (body: Uint8Array, skip = 0): Box[] => readBoxes(body.subarray(skip)).boxes;
