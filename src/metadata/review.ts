import type { Block } from '@/formats/blocks';
import type { Container } from '@/formats/container';
import { LIMITS } from '@/formats/limits';
import { unpack } from '@/formats/unpack';
import type { TagChoice, TagName } from '@/lang/en/tags';
import type { LocationState, Review } from '@/types/metadata';
import { arrange } from './arrange';
import { interpret, type Interpretation } from './interpret';
import { readBlock } from './readers';
import { type Reading, sized, unreadable } from './reading';
import { tidy } from './text';
import { PLACES } from './vocabulary';

/** A tag that cannot be parsed never stops a clean. */
async function tryReading(block: Block): Promise<Reading> {
  try {
    return await readBlock(block);
  } catch {
    return unreadable(block);
  }
}

interface Visit extends Reading {
  block: Block;
  isEmbedded: boolean;
}

/** Blocks inside blocks join the end of the queue, so the file's own come before any limit. */
async function visitAll(blocks: Block[]): Promise<Visit[]> {
  const queue = blocks.map(block => ({ block, depth: 0, isEmbedded: false }));
  const visits: Visit[] = [];
  let room: number = LIMITS.properties;
  for (let i = 0; i < queue.length; i++) {
    const { block, depth, isEmbedded } = queue[i];
    const canRead = !block.deflated && i < LIMITS.entries && depth < LIMITS.depth && room > 0;
    const reading = canRead ? await tryReading(block) : unreadable(block);
    const { fields = [], facts = [], inner = [], embedded = [] } = reading;
    visits.push({ ...reading, block, isEmbedded });
    room -= fields.length + facts.length + inner.length + embedded.length;
    for (const next of inner) queue.push({ block: next, depth: depth + 1, isEmbedded });
    for (const next of embedded) queue.push({ block: next, depth: depth + 1, isEmbedded: true });
  }
  return visits;
}

/** A PNG has a chunk for each field, so a latitude and its longitude lie in different blocks. */
function joinTexts(visits: Visit[]): Visit[] {
  const isText = ({ block, fields }: Visit): boolean => block.kind === 'text' && !!fields;
  const texts = visits.filter(isText);
  if (!texts.length) return visits;
  const joined = { ...texts[0], fields: texts.flatMap(({ fields = [] }) => fields) };
  return [...visits.filter(visit => !isText(visit)), joined];
}

function meaningOf({ block, isEmbedded, fields, facts = [], inner = [] }: Visit): Interpretation {
  const meaning = interpret(fields ?? []);
  const stated = [...facts, ...meaning.facts].filter(([, value]) => tidy(value) !== '');
  if (isEmbedded) return { ...meaning, facts: stated, rare: [] };
  const isEmpty = fields && !stated.length && !meaning.rare.length && !inner.length;
  return {
    ...meaning,
    facts: isEmpty ? [sized('Empty block', block.data.length, block.name)] : stated
  };
}

/** Everything that a file holds besides its picture. Never throws. */
export async function reviewContainer(container: Container): Promise<Review> {
  const visits = joinTexts(await visitAll(unpack(container.blocks)));
  const meanings = visits.map(meaningOf);
  const facts = meanings.flatMap(meaning => meaning.facts);
  const lists = (...names: TagName[]): boolean => facts.some(([name]) => names.includes(name));

  let location: LocationState = visits.some(visit => visit.opaque) ? 'unreadable' : 'none';
  if (lists('Taken at', 'Destination', ...PLACES)) {
    location = 'found';
  } else if (meanings.some(meaning => meaning.hasGpsFields) && !lists('Unreadable data')) {
    location = 'blank';
    facts.push(['Empty GPS fields', 'No usable position' satisfies TagChoice]);
  }
  return {
    location,
    tags: arrange(
      facts,
      meanings.flatMap(meaning => meaning.rare)
    )
  };
}
