import type { Block } from '@/formats/blocks';
import { boxesIn } from '@/formats/boxes';
import { LIMITS } from '@/formats/limits';
import { type Field, type Reading, sized, unreadable } from '../reading';
import { LONGEST_TEXT } from '../text';
import { decodeCbor } from './cbor';

/** The fields that only hold a manifest together. */
const PLUMBING =
  /(^|\/)(@\w+|alg|hash|pad\d?|url|signature|exclusions|\w*assertions|sigTst\d?)(\/|$)/;

const decodeJson = (bytes: Uint8Array): unknown => JSON.parse(new TextDecoder().decode(bytes));

function flatten(value: unknown, path: string[], fields: Field[]): void {
  if (value === null || path.length > LIMITS.depth || fields.length >= LIMITS.properties) return;
  if (Array.isArray(value)) {
    for (const item of value) flatten(item, path, fields);
  } else if (typeof value === 'object') {
    for (const [key, item] of Object.entries(value))
      flatten(item, [...path, key.slice(0, 200)], fields);
  } else {
    fields.push([path.join('/'), String(value).slice(0, LONGEST_TEXT)]);
  }
}

/** A manifest is nested JUMBF boxes, with each assertion as JSON, CBOR or a picture. */
export function readC2pa(block: Block): Reading {
  const fields: Field[] = [];
  const inner: Block[] = [];
  let room: number = LIMITS.entries;
  let isWhole = true;

  function visit(bytes: Uint8Array, depth: number): void {
    for (const { type, body } of boxesIn(bytes)) {
      if (room-- <= 0 || depth > LIMITS.depth) return;
      if (type === 'jumb') visit(body, depth + 1);
      if (type === 'bidb') inner.push({ kind: 'thumbnail', name: 'C2PA', data: body });
      if (type !== 'cbor' && type !== 'json') continue;
      try {
        const head = body.subarray(0, LIMITS.searchedBytes);
        flatten(type === 'cbor' ? decodeCbor(head) : decodeJson(head), ['c2pa'], fields);
      } catch {
        isWhole = false;
      }
    }
  }

  visit(block.data, 0);
  const reading: Reading = {
    fields: fields.filter(([key]) => key !== 'c2pa' && !PLUMBING.test(key)),
    facts: [sized('Content Credentials (C2PA)', block.data.length)],
    inner,
    // Manifests can be compressed, and their certificates and private assertions are not read.
    opaque: true
  };
  return isWhole ? reading : unreadable(block, reading);
}
