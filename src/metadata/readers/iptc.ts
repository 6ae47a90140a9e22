import { sidecar } from 'exifr/src/highlevel/sidecar.mjs';
import 'exifr/src/segment-parsers/iptc.mjs';
import 'exifr/src/dicts/iptc-keys.mjs';
import type { Block, BlockKind } from '@/formats/blocks';
import { concat, lengthOf, u16 } from '@/formats/bytes';
import { LIMITS } from '@/formats/limits';
import { DATASET_MARKER, IPTC_RESOURCE, readResources } from '@/formats/photoshop';
import { type Field, type Reading, sized, unreadable } from '../reading';
import { decodeText } from '../text';
import { isBlank } from './unknown';

/** Resources that hold a block of another kind, after a header of the given length. */
const INNER = new Map<number, [BlockKind, number]>([
  [0x0409, ['thumbnail', 28]],
  [0x040c, ['thumbnail', 28]],
  [0x040f, ['profile', 0]],
  [0x0422, ['exif', 0]],
  [0x0424, ['xmp', 0]]
]);
const APPLICATION_RECORD = 2;

/** exifr stops at the first dataset of another record, so it is handed only the ones it reads. */
function applicationDatasets(bytes: Uint8Array): { datasets: Uint8Array; rest: Uint8Array } {
  const found: Uint8Array[] = [];
  let at = 0;
  while (bytes[at] === DATASET_MARKER && found.length < LIMITS.entries) {
    const length = u16(bytes, at + 3);
    // A set top bit starts a longer length, which only binary data needs.
    if (length & 0x8000 || at + 5 + length > bytes.length) break;
    if (bytes[at + 1] === APPLICATION_RECORD) found.push(bytes.subarray(at, at + 5 + length));
    at += 5 + length;
  }
  return { datasets: concat(found), rest: bytes.subarray(at) };
}

export async function readIptc(block: Block): Promise<Reading> {
  const { resources, rest } = readResources(block.data);
  const fields: Field[] = [];
  const inner: Block[] = [];
  const settings: Uint8Array[] = [];
  let isWhole = isBlank(rest);

  for (const { id, data } of resources) {
    const [kind, header] = INNER.get(id) ?? [];
    if (kind) {
      inner.push({ kind, name: block.name, data: data.subarray(header) });
    } else if (id !== IPTC_RESOURCE) {
      settings.push(data);
    } else if (fields.length < LIMITS.properties) {
      const found = applicationDatasets(data);
      isWhole &&= isBlank(found.rest);
      for (const [key, values] of Object.entries(await sidecar(found.datasets, {}, 'iptc'))) {
        // exifr reads every text as Latin-1, and most is UTF-8.
        const name = /^\d+$/.test(key) ? `IPTC ${key}` : key;
        for (const value of new Set([values].flat()))
          fields.push([name, decodeText(concat([value]))]);
      }
    } else {
      isWhole = false;
    }
  }
  const facts = settings.length ? [sized('Photoshop data', lengthOf(settings))] : [];
  return isWhole ? { fields, facts, inner } : unreadable(block, { fields, facts, inner });
}
