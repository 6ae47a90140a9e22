import type { Block } from '../blocks';
import { u16 } from '../bytes';
import { LIMITS } from '../limits';
import { type Applications, readApplications, type Segment } from './applications';
import { addSegment, type Coding, isCoding, isComplete } from './coding';
import { COM, EOI, isApplication, RST, SOI, SOS } from './markers';
import { measureScans } from './measure';

export interface JpegWalk extends Applications {
  coding: Coding;
  /** `unmarked` is a whole picture that lacks only its end marker. */
  ending: 'marked' | 'unmarked' | 'broken';
}

/** The next marker that is not part of scan data, after any fill bytes; or the end. */
function nextMarker(bytes: Uint8Array, from: number): number {
  const restart = RST;
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const code = bytes[at + 1];
    if (code && code !== 0xff && (code & 0xf8) !== restart) return at;
  }
  return bytes.length;
}

function withoutFill(bytes: Uint8Array, start: number, end: number): Uint8Array {
  while (end > start && bytes[end - 1] === 0xff) end--;
  return bytes.subarray(start, end);
}

/** Cuts the last scan at its true end, and gives its length in the file. Null if it is short. */
function closeLastScan({ frame, scans }: Coding): number | null {
  const steps = frame && measureScans(frame, scans);
  let step = steps?.next();
  while (step && !step.done) step = steps?.next();
  if (!step?.value) return null;
  const last = scans[scans.length - 1];
  const { data, end } = step.value[scans.length - 1];
  // Zeros read as blocks too, and they are what fills the rest of an unfinished download.
  const around = last.data.subarray(Math.max(0, end - 32), end + 32);
  if (around.length === 64 && !around.some(Boolean)) return null;
  last.data = data;
  return end;
}

/** Goes as far as the bytes allow, so it also serves for a preview that was cut short. */
export function walkJpeg(bytes: Uint8Array): JpegWalk {
  const coding: Coding = { segments: [], scans: [], tables: new Map() };
  const applications: Segment[] = [];
  const strays: Block[] = [];
  let ending: JpegWalk['ending'] = 'broken';
  let at = 2;

  function stray(kind: Block['kind'], name: string, data: Uint8Array): void {
    if (data.length) strays.push({ kind, name, data });
  }

  for (let count = 0; count < LIMITS.blocks; count++) {
    const start = nextMarker(bytes, at);
    const marker = bytes[start + 1];
    const gap = withoutFill(bytes, at, start);
    const end = start + 2 + u16(bytes, start + 2);
    if (marker === EOI) {
      stray('unknown', 'JPEG', gap);
      if (coding.scans.length) ending = 'marked';
      at = start + 2;
      break;
    }
    if (marker === SOI || end < start + 4 || end > bytes.length) break;
    // After a whole picture, anything but a segment of metadata is the start of a trailer.
    if (ending === 'unmarked' && (gap.length || !(isApplication(marker) || marker === COM))) break;

    stray('unknown', 'JPEG', gap);
    const body = bytes.subarray(start + 4, end);
    at = end;
    if (!isCoding(marker)) {
      applications.push({ marker, body });
      continue;
    }
    const dataEnd = marker === SOS ? nextMarker(bytes, end) : end;
    const data = withoutFill(bytes, end, dataEnd);
    const excess = addSegment(coding, marker, body, data);
    if (!excess) break;
    stray('unknown', 'JPEG', excess);
    const isOpenEnded = marker === SOS && bytes[dataEnd + 1] !== EOI && isComplete(coding);
    const length = isOpenEnded ? closeLastScan(coding) : data.length;
    if (length === null) break;
    if (isOpenEnded) ending = 'unmarked';
    at += length;
  }

  for (const { parts } of coding.segments) {
    for (const part of parts) if (!part.used) stray('hint', 'JPEG', part.bytes);
  }
  if (ending !== 'broken') stray('trailer', 'trailer', bytes.subarray(at));
  const found = readApplications(applications);
  return { ...found, blocks: [...found.blocks, ...strays], coding, ending };
}
