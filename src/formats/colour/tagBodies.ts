import { be32, concat, fourCc, lengthOf, type Piece, u16, u32 } from '../bytes';
import { firstMatch } from '../rules';

// Copies of a profile's numeric tags (ICC.1:2022, section 10) that hold the numbers which their
// type calls for and nothing else: no reserved bytes, padding or excess.

const PARAMETER_COUNTS = [1, 3, 4, 5, 7];

export const paddingFor = (length: number): Piece => new Uint8Array(-length & 3);

/** The first `length` bytes, with the given ranges zeroed. Null if there are too few. */
function cut(body: Uint8Array, length: number, ...reserved: [number, number][]): Uint8Array | null {
  if (!(length <= body.length)) return null;
  const copy = concat([body.subarray(0, length)]);
  for (const [from, to] of reserved) copy.fill(0, from, to);
  return copy;
}

function curve(body: Uint8Array): Uint8Array | null {
  const type = fourCc(body, 0);
  if (type === 'curv') return cut(body, 12 + 2 * u32(body, 8), [4, 8]);
  if (type !== 'para') return null;
  return cut(body, 12 + 4 * PARAMETER_COUNTS[u16(body, 8)], [4, 8], [10, 12]);
}

function curves(body: Uint8Array, count: number): Uint8Array | null {
  const pieces: Piece[] = [];
  for (let i = 0; i < count; i++) {
    const next = curve(body.subarray(lengthOf(pieces)));
    if (!next) return null;
    pieces.push(next, paddingFor(next.length));
  }
  return concat(pieces);
}

function grid(body: Uint8Array, inputs: number, outputs: number): Uint8Array | null {
  const points = body.subarray(0, inputs).reduce((product, side) => product * side, 1);
  return cut(body, 20 + points * outputs * body[16], [inputs, 16], [17, 20]);
}

/** `mAB ` and `mBA `: five optional stages, each at an offset of its own. */
function stagedTable(body: Uint8Array, type: string): Uint8Array | null {
  const [inputs, outputs] = [body[8], body[9]];
  const [deviceSide, connectionSide] = type === 'mAB ' ? [inputs, outputs] : [outputs, inputs];
  const stages: ((from: Uint8Array) => Uint8Array | null)[] = [
    from => curves(from, connectionSide),
    from => cut(from, 48),
    from => curves(from, connectionSide),
    from => grid(from, inputs, outputs),
    from => curves(from, deviceSide)
  ];
  const offsets: number[] = [];
  const pieces: Piece[] = [];
  for (const [i, copy] of stages.entries()) {
    const start = u32(body, 12 + 4 * i);
    offsets.push(start && 32 + lengthOf(pieces));
    if (!start) continue;
    const stage = copy(body.subarray(start));
    if (!stage) return null;
    pieces.push(stage, paddingFor(stage.length));
  }
  return concat([type, be32(0), [inputs, outputs, 0, 0], ...offsets.map(be32), ...pieces]);
}

function table(body: Uint8Array): Uint8Array | null {
  const type = fourCc(body, 0);
  const [inputs, outputs, side] = [body[8], body[9], body[10]];
  if (inputs > 4 || outputs > 4) return null;
  if (type === 'mAB ' || type === 'mBA ') return stagedTable(body, type);
  const points = side ** inputs * outputs;
  if (type === 'mft1') return cut(body, 48 + 256 * (inputs + outputs) + points, [4, 8], [11, 12]);
  if (type !== 'mft2') return null;
  const entries = u16(body, 48) * inputs + points + u16(body, 50) * outputs;
  return cut(body, 52 + 2 * entries, [4, 8], [11, 12]);
}

const fixed = (type: string, length: number) => (body: Uint8Array) =>
  fourCc(body, 0) === type ? cut(body, length, [4, 8]) : null;

/** The tags that take part in converting colour. */
const COLOUR_TAGS: [RegExp, (body: Uint8Array) => Uint8Array | null][] = [
  [/wtpt|[rgb]XYZ/, fixed('XYZ ', 20)],
  [/chad/, fixed('sf32', 44)],
  [/cicp/, fixed('cicp', 12)],
  [/[rgbk]TRC/, curve],
  [/(A2B|B2A)[012]/, table]
];

/** Null for any other tag, and for one that is malformed. */
export function copyColourTag(signature: string, body: Uint8Array): Uint8Array | null {
  return firstMatch(COLOUR_TAGS, signature)?.(body) ?? null;
}
