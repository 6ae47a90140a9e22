import type { Block } from '@/formats/blocks';
import type { Container } from '@/formats/container';
import { LIMITS } from '@/formats/limits';
import { unpack } from '@/formats/unpack';
import type { TagChoice, TagName } from '@/lang/en/tags';
import type { LocationState, Review, Tag } from '@/types/metadata';
import { arrange } from './arrange';
import { interpret } from './interpret';
import { readBlock } from './readers';
import { type Fact, type Reading, sized, unreadable } from './reading';

const PLACES: TagName[] = ['Taken at', 'Destination', 'Place', 'City', 'Region', 'Country'];

/** A tag that cannot be parsed never stops a clean. */
async function tryReading(block: Block): Promise<Reading> {
  try {
    return await readBlock(block);
  } catch {
    return unreadable(block);
  }
}

/** Everything that a file holds besides its picture. Never throws. */
export async function reviewContainer(container: Container): Promise<Review> {
  const facts: Fact[] = [];
  const rare: Tag[] = [];
  let hasGpsFields = false;
  let isOpaque = false;
  let fieldCount = 0;

  // Blocks inside blocks join the end of the queue, so the file's own come before any limit.
  const queue = unpack(container.blocks).map(block => ({ block, depth: 0, isEmbedded: false }));
  for (let i = 0; i < queue.length; i++) {
    const { block, depth, isEmbedded } = queue[i];
    const isWithinLimits =
      !block.deflated &&
      i < LIMITS.entries &&
      depth < LIMITS.depth &&
      fieldCount < LIMITS.properties;
    const reading = isWithinLimits ? await tryReading(block) : unreadable(block);
    const { fields = [], inner = [], embedded = [], opaque = false } = reading;
    const meaning = interpret(fields);
    const found = [...(reading.facts ?? []), ...meaning.facts].filter(([, value]) => value);
    if (!found.length && !meaning.rare.length && !inner.length && reading.fields && !isEmbedded) {
      found.push(sized('Empty block', block.data.length, block.name));
    }

    found.forEach(fact => facts.push(fact));
    if (!isEmbedded) meaning.rare.forEach(tag => rare.push(tag));
    fieldCount += fields.length;
    hasGpsFields ||= meaning.hasGpsFields;
    isOpaque ||= opaque;
    for (const next of inner) queue.push({ block: next, depth: depth + 1, isEmbedded });
    for (const next of embedded) queue.push({ block: next, depth: depth + 1, isEmbedded: true });
  }

  let location: LocationState = isOpaque ? 'unreadable' : 'none';
  if (facts.some(([name]) => PLACES.includes(name))) {
    location = 'found';
  } else if (hasGpsFields && !facts.some(([name]) => name === 'Unreadable data')) {
    location = 'blank';
    facts.push(['Empty GPS fields', 'No usable position' satisfies TagChoice]);
  }
  return { location, tags: arrange(facts, rare) };
}
