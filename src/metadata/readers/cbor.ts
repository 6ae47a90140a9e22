import { viewOf } from '@/formats/bytes';
import { LIMITS } from '@/formats/limits';
import { decodeText } from '../text';

const [UNSIGNED, NEGATIVE, BYTES, TEXT, ARRAY, MAP, TAGGED] = [0, 1, 2, 3, 4, 5, 6];
const OPEN_ENDED = 31;
const BREAK = 0xff;

function halfFloat(bits: number): number {
  const exponent = (bits >> 10) & 31;
  const size = exponent ? (1024 + (bits & 1023)) * 2 ** (exponent - 25) : (bits & 1023) * 2 ** -24;
  return bits & 0x8000 ? -size : size;
}

/**
 * The texts and numbers of a CBOR item (RFC 8949), shaped like JSON. Byte strings, which in C2PA
 * are hashes and certificates, come out as null. Throws if it is cut short or past the limits.
 */
export function decodeCbor(bytes: Uint8Array): unknown {
  const view = viewOf(bytes);
  let at = 0;
  let room: number = LIMITS.properties;

  function several<Value>(count: number, next: () => Value): Value[] {
    const values: Value[] = [];
    while (values.length < count && !(count === Infinity && bytes[at] === BREAK))
      values.push(next());
    if (count === Infinity) at++;
    return values;
  }

  function item(depth: number): unknown {
    if (depth > LIMITS.depth || room-- <= 0) throw new RangeError('CBOR past the limits');
    const first = view.getUint8(at++);
    const info = first & 31;
    const width = info >= 24 && info <= 27 ? 2 ** (info - 24) : 0;
    let argument = info === OPEN_ENDED ? Infinity : width ? 0 : info;
    for (let i = 0; i < width; i++) argument = argument * 256 + view.getUint8(at++);
    const next = (): unknown => item(depth + 1);

    switch (first >> 5) {
      case UNSIGNED:
        return argument;
      case NEGATIVE:
        return -1 - argument;
      case BYTES:
      case TEXT: {
        if (argument === Infinity) return several(argument, next).join('');
        const body = bytes.subarray(at, (at += argument));
        if (body.length < argument) throw new RangeError('CBOR cut short');
        return first >> 5 === TEXT ? decodeText(body) : null;
      }
      case ARRAY:
        return several(argument, next);
      case MAP:
        return Object.fromEntries(several(argument, () => [String(next()), next()]));
      case TAGGED:
        return next();
      default:
        if (width === 2) return halfFloat(argument);
        if (width > 2) return width === 4 ? view.getFloat32(at - 4) : view.getFloat64(at - 8);
        return [false, true][argument - 20] ?? null;
    }
  }

  return item(0);
}
