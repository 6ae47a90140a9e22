import { Buffer } from 'buffer';

// Integers are big-endian. Bytes past the end read as zero, so no reader here throws.

export const u16 = (bytes: Uint8Array, at: number): number => (bytes[at] << 8) | bytes[at + 1];

export const u32 = (bytes: Uint8Array, at: number): number =>
  ((bytes[at] << 24) | (bytes[at + 1] << 16) | (bytes[at + 2] << 8) | bytes[at + 3]) >>> 0;

export const be16 = (value: number): number[] => [(value >> 8) & 255, value & 255];

export const be32 = (value: number): number[] => [...be16(value >> 16), ...be16(value)];

/** The four-letter code that names a chunk, a box or a profile tag. */
export const fourCc = (bytes: Uint8Array, at: number): string =>
  String.fromCharCode(bytes[at], bytes[at + 1], bytes[at + 2], bytes[at + 3]);

/** The same memory, with Buffer's text conversions. */
export const bufferOf = (bytes: Uint8Array): Buffer =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const latin1 = (bytes: Uint8Array): string => bufferOf(bytes).toString('latin1');

/** The bytes before the first zero, or all of them. */
export function untilZero(bytes: Uint8Array): Uint8Array {
  const end = bytes.indexOf(0);
  return end < 0 ? bytes : bytes.subarray(0, end);
}

export function hasText(bytes: Uint8Array, text: string, at = 0): boolean {
  for (let i = 0; i < text.length; i++) if (bytes[at + i] !== text.charCodeAt(i)) return false;
  return true;
}

/** Gives -1 if it is absent. Hops with the native `indexOf`, which an interpreter cannot match. */
export function findText(bytes: Uint8Array, text: string, from = 0): number {
  const first = text.charCodeAt(0);
  let at = bytes.indexOf(first, from);
  while (at >= 0 && !hasText(bytes, text, at)) at = bytes.indexOf(first, at + 1);
  return at;
}

/** Bytes, or Latin-1 text that stands for them. */
export type Piece = ArrayLike<number> | string;

export const lengthOf = (pieces: Piece[]): number =>
  pieces.reduce((sum, piece) => sum + piece.length, 0);

/** Always a copy. */
export function concat(pieces: Piece[]): Uint8Array {
  const joined = new Uint8Array(lengthOf(pieces));
  let at = 0;
  for (const piece of pieces) {
    joined.set(typeof piece === 'string' ? Buffer.from(piece, 'latin1') : piece, at);
    at += piece.length;
  }
  return joined;
}

export function split(bytes: Uint8Array, size: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_, i) =>
    bytes.subarray(i * size, (i + 1) * size)
  );
}
