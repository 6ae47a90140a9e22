import type { Size } from '@/types/picture';
import { u16 } from '../bytes';
import { LIMITS } from '../limits';
import { DAC, DHT, DQT, DRI, isFrame, SOF_PROGRESSIVE, SOS } from './markers';

// The segments that a decoder needs (ITU-T T.81, annex B), each cut to the length that its
// fields call for.

export interface Component {
  id: number;
  /** Blocks across and down in each coding unit. */
  across: number;
  down: number;
  quantiser: number;
  hasScan: boolean;
  /** How many of its 64 coefficients have had their last scan. */
  finished: number;
}

export interface Frame extends Size {
  marker: number;
  components: Component[];
}

export interface Scan {
  /** Each with the Huffman tables in force, which Motion JPEG frames leave out. */
  channels: { component: Component; dc?: Uint8Array; ac?: Uint8Array }[];
  /** The range of coefficients, and whether an earlier scan gave their high bits. */
  first: number;
  last: number;
  refines: boolean;
  restartInterval: number;
  data: Uint8Array;
}

/** A header, or one of the tables in a segment. A table that no scan uses can hold anything. */
interface Part {
  bytes: Uint8Array;
  used: boolean;
}

export interface Coding {
  frame?: Frame;
  segments: { marker: number; parts: Part[] }[];
  /** One for each SOS in `segments`, in the same order. */
  scans: Scan[];
  /** The table in force for each marker and slot. */
  tables: Map<number, Part>;
}

export const isCoding = (marker: number): boolean =>
  isFrame(marker) || [DHT, DQT, DRI, DAC, SOS].includes(marker);

/** Huffman coding, sequential or progressive: the processes that every viewer decodes. */
export const isCommon = (frame: Frame): boolean => frame.marker <= SOF_PROGRESSIVE;

export const isComplete = ({ frame }: Coding): boolean =>
  !!frame?.components.every(component => component.finished >= 64);

const slotOf = (marker: number, slot: number): number => (marker << 8) | slot;

/** NaN if no table starts here. */
function tableLength(marker: number, body: Uint8Array, at: number): number {
  if (marker === DRI) return at === 0 ? 2 : NaN;
  if (body[at] & 0xec) return NaN;
  if (marker === DQT) return body[at] >> 4 ? 129 : 65;
  return body.subarray(at + 1, at + 17).reduce((sum, count) => sum + count, 17);
}

function readTables(coding: Coding, marker: number, body: Uint8Array): Part[] {
  const parts: Part[] = [];
  let at = 0;
  // Eight Huffman slots exist, so a longer list could only overwrite itself.
  while (parts.length < 8) {
    const end = at + tableLength(marker, body, at);
    if (!(end <= body.length)) break;
    const part = { bytes: body.subarray(at, end), used: false };
    const slot = marker === DHT ? body[at] : marker === DQT ? body[at] & 3 : 0;
    coding.tables.set(slotOf(marker, slot), part);
    parts.push(part);
    at = end;
  }
  return parts;
}

function readFrame(coding: Coding, marker: number, body: Uint8Array): Uint8Array | null {
  const count = body[5];
  if (coding.frame || !(count >= 1 && count <= 4) || body.length < 6 + 3 * count) return null;
  const components = Array.from({ length: count }, (_, i): Component => {
    const [id, sampling, quantiser] = body.subarray(6 + 3 * i, 9 + 3 * i);
    return {
      id,
      across: sampling >> 4,
      down: sampling & 15,
      quantiser,
      hasScan: false,
      finished: 0
    };
  });
  const factors = components.flatMap(({ across, down }) => [across, down]);
  const frame = { marker, components, height: u16(body, 1), width: u16(body, 3) };
  if (!frame.width || !frame.height || factors.some(factor => factor < 1 || factor > 4))
    return null;
  coding.frame = frame;
  return body.subarray(0, 6 + 3 * count);
}

function readScan(coding: Coding, body: Uint8Array, data: Uint8Array): Uint8Array | null {
  const { frame, scans } = coding;
  const length = 4 + 2 * body[0];
  if (!frame || !body[0] || body.length < length || scans.length >= LIMITS.scans) return null;
  const progressive = (frame.marker & 3) === (SOF_PROGRESSIVE & 3);
  const [first, last, bits] = progressive ? body.subarray(length - 3, length) : [0, 63, 0];
  const refines = bits >> 4 > 0;
  if (first > last || last > 63 || (first > 0 && body[0] > 1)) return null;

  function take(marker: number, slot: number): Uint8Array | undefined {
    const part = coding.tables.get(slotOf(marker, slot));
    if (part) part.used = true;
    return part?.bytes;
  }

  const channels: Scan['channels'] = [];
  for (let at = 1; at < length - 3; at += 2) {
    // A few encoders give every component the same id.
    const component = frame.components.find(
      each => each.id === body[at] && !channels.some(channel => channel.component === each)
    );
    if (!component) return null;
    if ((bits & 15) === 0) component.finished += last - first + 1;
    // A decoder fixes a component's quantiser at its first scan, and ignores later ones.
    if (!component.hasScan) take(DQT, component.quantiser);
    component.hasScan = true;
    channels.push({
      component,
      dc: first === 0 && !refines ? take(DHT, body[at + 1] >> 4) : undefined,
      ac: last > 0 ? take(DHT, 16 | (body[at + 1] & 15)) : undefined
    });
  }
  const restart = take(DRI, 0);
  scans.push({
    channels,
    first,
    last,
    refines,
    restartInterval: restart ? u16(restart, 0) : 0,
    data
  });
  return body.subarray(0, length);
}

/**
 * Adds a segment, and for a scan its `data`. Gives the end of the body that no field calls for,
 * or null if no decoder could go on.
 */
export function addSegment(
  coding: Coding,
  marker: number,
  body: Uint8Array,
  data: Uint8Array
): Uint8Array | null {
  let parts: Part[];
  if (marker === SOS || isFrame(marker)) {
    const bytes = marker === SOS ? readScan(coding, body, data) : readFrame(coding, marker, body);
    if (!bytes) return null;
    parts = [{ bytes, used: true }];
  } else if (marker === DAC) {
    parts = [{ bytes: body, used: !!coding.frame && !isCommon(coding.frame) }];
  } else {
    parts = readTables(coding, marker, body);
  }
  coding.segments.push({ marker, parts });
  return body.subarray(parts.reduce((sum, part) => sum + part.bytes.length, 0));
}
