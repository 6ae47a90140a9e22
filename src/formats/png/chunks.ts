import { buf as crc32 } from 'crc-32';
import { be32, concat, lengthOf, type Piece } from '../bytes';

export const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
export const XMP_KEYWORD = 'XML:com.adobe.xmp';

/** The bytes of a chunk's length, type and CRC fields. */
export const CHUNK_OVERHEAD = 12;

/** The bits of the header's colour type (PNG, section 11.2.1). */
export const COLOUR_TYPE = { palette: 1, colour: 2, alpha: 4 } as const;

/** A length, a type, the body, and a CRC of type and body (PNG, section 5.3). */
export function chunk(type: string, body: Piece[] = []): Uint8Array {
  const bytes = concat([be32(lengthOf(body)), type, ...body, be32(0)]);
  bytes.set(be32(crc32(bytes.subarray(4, -4))), bytes.length - 4);
  return bytes;
}
