import { zlibSync } from 'fflate';
import type { ColourChunks } from '../blocks';
import { bufferOf, concat, split } from '../bytes';
import type { Carried } from '../carry/select';
import { mergeXmp } from '../carry/xmp';
import { ANONYMOUS } from '../colour/profile';
import { chunk, PNG_SIGNATURE, XMP_KEYWORD } from './chunks';
import type { Png } from './read';

/** PNG has no chunk for IPTC. This hex dump is where ExifTool, Exiv2 and ImageMagick look. */
function rawProfile(type: string, data: Uint8Array): Uint8Array {
  const lines = split(data, 36).map(line => bufferOf(line).toString('hex'));
  const dump = ['', type, String(data.length).padStart(8), ...lines, ''].join('\n');
  return chunk('zTXt', [`Raw profile type ${type}\0\0`, zlibSync(concat([dump]))]);
}

export function writePng(
  png: Png,
  profile: Uint8Array | null,
  colourChunks: ColourChunks,
  { exif, xmp, iptc }: Carried
): Uint8Array[] {
  const bodies = {
    IHDR: png.header,
    // A profile overrides all the others but cICP.
    ...(profile
      ? { cICP: colourChunks.cICP, iCCP: concat([`${ANONYMOUS}\0\0`, zlibSync(profile)]) }
      : colourChunks),
    PLTE: png.palette,
    tRNS: png.transparency,
    eXIf: exif,
    iTXt: xmp && concat([`${XMP_KEYWORD}\0\0\0\0\0`, mergeXmp(xmp)])
  };
  const chunks = Object.entries(bodies).map(([type, body]) => (body ? chunk(type, [body]) : ''));
  const head = concat([PNG_SIGNATURE, ...chunks, iptc ? rawProfile('iptc', iptc) : '']);
  return [head, ...png.runs, chunk('IEND')];
}
