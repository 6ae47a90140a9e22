import type { Block, BlockKind } from '../blocks';
import { latin1, untilZero } from '../bytes';
import { firstMatch } from '../rules';
import { bareTiff } from '../tiff';
import { XMP_KEYWORD } from './chunks';

const LONGEST_KEYWORD = 79;

const KINDS: [RegExp, BlockKind][] = [
  [/tIME/, 'time'],
  [/caBX/, 'c2pa'],
  [/acTL|fcTL|fdAT/, 'animation'],
  [/gdAT/, 'gainMap'],
  [/pHYs|bKGD|sBIT|hIST|oFFs|sCAL|sTER|vpAg|caNv|orNT|iDOT|cLL[Ii]|mDC[Vv]|gmAP/, 'hint']
];

/** ImageMagick and Exiv2 keep whole blocks as hex dumps, under these keywords. */
const RAW_PROFILES: [RegExp, BlockKind][] = [
  [/^Raw profile type (exif|app1)$/i, 'exif'],
  [/^Raw profile type xmp$/i, 'xmp'],
  [/^Raw profile type (iptc|8bim|app13)$/i, 'iptc'],
  [/^Raw profile type /i, 'unknown']
];

/** The chunks that start with a keyword (PNG, sections 11.3.2.3 and 11.3.3). */
function keywordBlock(type: string, body: Uint8Array): Block {
  const name = latin1(untilZero(body.subarray(0, LONGEST_KEYWORD)));
  let data = body.subarray(name.length + 1);
  let deflated = type === 'zTXt' || type === 'iCCP';
  if (deflated) data = data.subarray(1);
  if (type === 'iTXt') {
    deflated = data[0] === 1;
    // A language and a translated keyword come before the text.
    data = data.subarray(data.indexOf(0, data.indexOf(0, 2) + 1) + 1);
  }
  if (type === 'iCCP') return { kind: 'profile', name: type, label: name, data, deflated };
  const dumpKind = firstMatch(RAW_PROFILES, name);
  if (dumpKind) return { kind: dumpKind, name, data, deflated, dumped: true };
  return { kind: name === XMP_KEYWORD ? 'xmp' : 'text', name, data, deflated };
}

export function ancillaryBlock(type: string, body: Uint8Array): Block {
  if (/tEXt|zTXt|iTXt|iCCP/.test(type)) return keywordBlock(type, body);
  if (/e[Xx]If/.test(type)) return { kind: 'exif', name: type, data: bareTiff(body) };
  return { kind: firstMatch(KINDS, type) ?? 'unknown', name: type, data: body };
}
