import { KEPT_BLOCKS, type KeptBlock } from '@/types/metadata';
import type { Block } from './blocks';
import { isAnonymous } from './colour/profile';
import type { Container } from './container';
import { isCommon } from './jpeg/coding';
import { IPTC_RESOURCE, readResources } from './photoshop';
import { unpack } from './unpack';

function keptAs(block: Block): KeptBlock | null {
  if (block.deflated) return null;
  switch (block.kind) {
    case 'profile':
      return isAnonymous(block) ? 'colour' : null;
    case 'exif':
      return 'exif';
    case 'xmp':
    case 'extendedXmp':
      return 'xmp';
    case 'iptc': {
      const { resources, rest } = readResources(block.data);
      return !rest.length && resources.every(({ id }) => id === IPTC_RESOURCE) ? 'iptc' : null;
    }
    default:
      return null;
  }
}

/**
 * Says what a finished file holds besides its picture. `leftovers` names what no output may hold;
 * whether `kept` is in order depends on the job. No name repeats the file's own words.
 */
export function inspect(container: Container): { kept: KeptBlock[]; leftovers: string[] } {
  const kept = new Set<KeptBlock>();
  const leftovers = new Set<string>();
  if (Object.keys(container.colourChunks).length) kept.add('colour');
  for (const block of unpack(container.blocks)) {
    const allowed = keptAs(block);
    if (allowed) kept.add(allowed);
    else leftovers.add(block.kind);
  }
  if (container.format === 'heic') leftovers.add('HEIC');
  if (container.format === 'jpeg') {
    if (container.ending !== 'marked') leftovers.add('no end marker');
    if (!isCommon(container.frame)) leftovers.add('unusual coding');
  }
  return { kept: KEPT_BLOCKS.filter(name => kept.has(name)), leftovers: [...leftovers] };
}
