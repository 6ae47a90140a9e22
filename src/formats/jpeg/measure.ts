import { concat } from '../bytes';
import { LIMITS } from '../limits';
import { type Component, type Frame, isCommon, type Scan } from './coding';
import { type Progression, type SkipBlock, skipperFor } from './huffman';
import { RST } from './markers';

// Nothing in a JPEG states where a scan's data ends: a decoder stops when it has every block, and
// skips what is left. So the only way to find the true end is to count the blocks.

/** A pause comes after every 256 coding units, which take a phone a few milliseconds. */
const STRIDE_MASK = 255;
const BYTES_PER_YIELD = 100_000;
/** Ten blocks of 64 coefficients, in bytes. */
const LARGEST_UNIT = 2500;

interface MeasuredScan extends Scan {
  /** The offset, in the data as it was, after the last byte that holds picture. */
  end: number;
}

/** Long work in steps. It gives null if the data is short, or of a kind that we cannot count. */
type Steps<Result> = Generator<void, Result | null>;

/**
 * Copies `data` from `start` up to the next marker into `output`, without the zero after each 0xFF.
 * Returns the number of bytes written and the marker's offset. Yields every `BYTES_PER_YIELD`.
 */
function* removeByteStuffing(
  data: Uint8Array,
  start: number,
  output: Uint8Array
): Generator<void, { length: number; end: number }> {
  let length = 0;
  let offset = start;
  let lastYieldOffset = start;
  for (;;) {
    const ffIndex = data.indexOf(0xff, offset);
    const isStuffed = ffIndex >= 0 && data[ffIndex + 1] === 0;
    const end = ffIndex < 0 ? data.length : isStuffed ? ffIndex + 1 : ffIndex;
    output.set(data.subarray(offset, end), length);
    length += end - offset;
    if (!isStuffed) return { length, end };
    offset = end + 1;
    if (offset - lastYieldOffset >= BYTES_PER_YIELD) {
      lastYieldOffset = offset;
      yield;
    }
  }
}

/** A scan of one component has a block in each unit, and no padding (T.81, A.2). */
function countUnits(frame: Frame, alone?: Component): number {
  const across = Math.max(...frame.components.map(component => component.across));
  const down = Math.max(...frame.components.map(component => component.down));
  return (
    Math.ceil((frame.width * (alone?.across ?? 1)) / (8 * across)) *
    Math.ceil((frame.height * (alone?.down ?? 1)) / (8 * down))
  );
}

function skipUnits(
  blocks: SkipBlock[],
  plain: Uint8Array,
  bit: number,
  from: number,
  to: number
): number {
  for (let unit = from; unit < to; unit++) {
    for (let i = 0; i < blocks.length; i++) bit = blocks[i](plain, bit, unit);
  }
  return bit;
}

function* measureScan(frame: Frame, scan: Scan, seen: Int32Array): Steps<MeasuredScan> {
  const { channels, data } = scan;
  const alone = channels.length === 1 ? channels[0].component : undefined;
  const state: Progression = { emptyRun: 0, seen };
  const blocks: SkipBlock[] = [];
  for (const channel of channels) {
    const skip = skipperFor(scan, channel, state);
    if (!skip) return null;
    const { across, down } = channel.component;
    blocks.push(...Array<SkipBlock>(alone ? 1 : across * down).fill(skip));
  }

  const units = countUnits(frame, alone);
  // Some phones stop writing within a photo's very last unit. Decoders read zeros in place of the
  // missing bits, so those are added here, and the pixels stay what they were.
  const required = units > 1000 ? units - 1 : units;
  const plain = new Uint8Array(data.length + LARGEST_UNIT);
  const kept: Uint8Array[] = [];
  let keptFrom = 0;
  for (let unit = 0, at = 0, interval = 0; ; interval++) {
    const { length, end: dataEnd } = yield* removeByteStuffing(data, at, plain);
    const lastUnit = Math.min(units, unit + (scan.restartInterval || units));
    let bit = 0;
    state.emptyRun = 0;
    plain.fill(0, length, length + LARGEST_UNIT);
    while (unit < lastUnit) {
      const pause = Math.min(
        unit < required ? required : units,
        lastUnit,
        (unit | STRIDE_MASK) + 1
      );
      bit = skipUnits(blocks, plain, bit, unit, pause);
      if (bit > 8 * (unit < required ? length : length + LARGEST_UNIT)) return null;
      unit = pause;
      if (!(unit & STRIDE_MASK)) yield;
    }

    const used = Math.ceil(bit / 8);
    let end = dataEnd;
    for (let i = used; i < length; i++) end -= plain[i] === 0xff ? 2 : 1;
    if (unit === units) {
      kept.push(data.subarray(keptFrom, end));
      if (used > length) kept.push(new Uint8Array(used - length));
      return { ...scan, data: kept.length > 1 ? concat(kept) : kept[0], end };
    }

    let restart = dataEnd;
    while (data[restart + 1] === 0xff) restart++;
    if (data[restart + 1] !== RST + (interval % 8)) return null;
    if (restart > end) {
      kept.push(data.subarray(keptFrom, end));
      keptFrom = restart;
    }
    at = restart + 2;
  }
}

/** The scans with only the bytes that hold picture. */
export function* measureScans(frame: Frame, scans: Scan[]): Steps<MeasuredScan[]> {
  const blocks = scans
    .flatMap(scan => scan.channels)
    .reduce((sum, { component }) => sum + countUnits(frame, component), 0);
  if (!isCommon(frame) || blocks > LIMITS.codedBlocks) return null;
  const seen = new Map<Component, Int32Array>();
  const measured: MeasuredScan[] = [];
  for (const scan of scans) {
    const { component } = scan.channels[0];
    if (scan.first > 0 && !seen.has(component)) {
      seen.set(component, new Int32Array(2 * countUnits(frame, component)));
    }
    const exact = yield* measureScan(frame, scan, seen.get(component) ?? new Int32Array(0));
    if (!exact) return null;
    measured.push(exact);
  }
  return measured;
}
