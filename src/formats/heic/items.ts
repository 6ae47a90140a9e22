import { Problem } from '@/types/problem';
import { type Box, bodyOf, boxesIn } from '../boxes';
import { fourCc, latin1 } from '../bytes';
import { LIMITS } from '../limits';

// The tables of a `meta` box (ISO/IEC 14496-12, section 8.11, and ISO/IEC 23008-12, section 9.3).

export interface Item {
  id: number;
  type: string;
  /** The MIME type or URI, for items that have one. */
  contentType: string;
  /** Views into the file. Null if they lie outside it. */
  extents: Uint8Array[] | null;
  /** In the order in which they apply. */
  properties: Box[];
  references: { type: string; to: number[] }[];
}

type Items = Map<number, Item>;

/** Reads fields of any width one after another, and refuses to run off the end. */
function fieldsOf(body: Uint8Array, at: number): (width: number) => number {
  return width => {
    if (at + width > body.length) throw new Problem('damaged');
    let value = 0;
    for (let i = 0; i < width; i++) value = value * 256 + body[at++];
    return value;
  };
}

function readInfo(iinf: Uint8Array): Items {
  const items: Items = new Map();
  for (const { type, body } of boxesIn(iinf, iinf[0] ? 8 : 6)) {
    if (type !== 'infe' || body[0] < 2) continue;
    const idWidth = body[0] === 2 ? 2 : 4;
    const id = fieldsOf(body, 4)(idWidth);
    const [, contentType = ''] = latin1(body.subarray(idWidth + 10, 300)).split('\0');
    const item = { id, type: fourCc(body, idWidth + 6), contentType };
    items.set(id, { ...item, extents: [], properties: [], references: [] });
  }
  return items;
}

function readLocations(items: Items, iloc: Uint8Array, sources: Uint8Array[]): void {
  const version = iloc[0];
  const next = fieldsOf(iloc, 6);
  const [offsetWidth, lengthWidth] = [iloc[4] >> 4, iloc[4] & 15];
  const [baseWidth, indexWidth] = [iloc[5] >> 4, version ? iloc[5] & 15 : 0];
  const idWidth = version < 2 ? 2 : 4;
  let total = 0;
  for (let left = next(idWidth); left > 0; left--) {
    const item = items.get(next(idWidth));
    const source: Uint8Array | undefined = sources[version ? next(2) & 15 : 0];
    const isElsewhere = next(2) !== 0;
    const base = next(baseWidth);
    const count = next(2);
    if ((total += count) > LIMITS.blocks) throw new Problem('damaged');
    const extents: Uint8Array[] = [];
    for (let i = 0; i < count; i++) {
      next(indexWidth);
      const start = base + next(offsetWidth);
      const length = next(lengthWidth);
      if (!source || isElsewhere || start + length > source.length) continue;
      extents.push(source.subarray(start, length ? start + length : undefined));
    }
    if (item) item.extents = extents.length === count ? extents : null;
  }
}

function readProperties(items: Items, iprp: Box[]): void {
  const properties = boxesIn(bodyOf(iprp, 'ipco'));
  for (const { body } of iprp.filter(({ type }) => type === 'ipma')) {
    const next = fieldsOf(body, 4);
    for (let left = next(4); left > 0; left--) {
      const item = items.get(next(body[0] ? 4 : 2));
      // The top bit of an index says whether the property is essential.
      const indices = Array.from({ length: next(1) }, () =>
        body[3] & 1 ? next(2) & 0x7fff : next(1) & 0x7f
      );
      if (item) item.properties = indices.flatMap(index => properties[index - 1] ?? []);
    }
  }
}

function readReferences(items: Items, iref: Uint8Array): void {
  const idWidth = iref[0] ? 4 : 2;
  let total = 0;
  for (const { type, body } of boxesIn(iref, 4)) {
    const next = fieldsOf(body, 0);
    const from = items.get(next(idWidth));
    const length = next(2);
    if ((total += length) > LIMITS.blocks) throw new Problem('damaged');
    from?.references.push({ type, to: Array.from({ length }, () => next(idWidth)) });
  }
}

export const targetsOf = (item: Item, type: string): number[] =>
  item.references.flatMap(reference => (reference.type === type ? reference.to : []));

export function readItems(file: Uint8Array, meta: Box[]): { items: Items; primary: Item } {
  const items = readInfo(bodyOf(meta, 'iinf'));
  const pitm = bodyOf(meta, 'pitm');
  const primary = items.get(fieldsOf(pitm, 4)(pitm[0] ? 4 : 2));
  if (!primary) throw new Problem('damaged');
  readLocations(items, bodyOf(meta, 'iloc'), [file, bodyOf(meta, 'idat')]);
  readProperties(items, boxesIn(bodyOf(meta, 'iprp')));
  readReferences(items, bodyOf(meta, 'iref'));
  return { items, primary };
}
