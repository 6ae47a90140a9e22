import { Buffer } from 'buffer';
import { Unzlib } from 'fflate';
import type { Block } from './blocks';
import { concat, latin1 } from './bytes';
import { LIMITS } from './limits';
import { bareTiff } from './tiff';

/** Deflate expands about a thousandfold at most, so one step overshoots the limit by 2 MB. */
const STEP = 2048;

/** The layout is a line with a name, a line with the length, and then lines of hex. */
function undump(dump: Uint8Array): Uint8Array {
  const text = latin1(dump.subarray(0, LIMITS.inflatedBytes));
  const digits = text.replace(/^\n?[^\n]{0,80}\n\s{0,16}\d{1,12}\n/, '');
  return Buffer.from(digits.replace(/\s+/g, ''), 'hex');
}

/** Undoes PNG's packings. A block that is broken, or past the limit, stays `deflated`. */
export function unpack(blocks: Block[]): Block[] {
  let room: number = LIMITS.inflatedBytes;

  function inflate(stream: Uint8Array): Uint8Array | null {
    const pieces: Uint8Array[] = [];
    const inflater = new Unzlib(piece => {
      room -= piece.length;
      pieces.push(piece);
    });
    try {
      for (let at = 0; at < stream.length && room >= 0; at += STEP) {
        // What goes in counts too, or a long stream of empty blocks would be free.
        room -= Math.min(STEP, stream.length);
        inflater.push(stream.subarray(at, at + STEP), at + STEP >= stream.length);
      }
    } catch {
      // A stream can inflate a whole step before it breaks, and that work counts too.
      room -= Math.min(stream.length, STEP) * 1000;
      return null;
    }
    return room < 0 ? null : concat(pieces);
  }

  return blocks.map(block => {
    const { kind, name } = block;
    const plain = block.deflated ? inflate(block.data) : block.data;
    if (!plain) return block;
    const data = block.dumped ? undump(plain) : plain;
    return { kind, name, data: kind === 'exif' ? bareTiff(data) : data };
  });
}
