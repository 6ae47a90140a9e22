import { Problem } from '@/types/problem';
import { selectCarried } from './carry/select';
import { describedProfile, embeddedProfile, spaceOf } from './colour/definition';
import type { Container } from './container';
import { writeJpeg } from './jpeg/write';
import { writePng } from './png/write';

export interface RewriteOptions {
  /** Whose colour definition the output takes. The default is its own, and null is none. */
  colourFrom?: Container | null;
  /** Whose EXIF, XMP and IPTC the output takes, with the orientation reset. */
  carryFrom?: Container;
}

/**
 * Writes a JPEG or PNG afresh from an allow-list: its picture data and a rebuilt colour definition.
 * Gives the output's parts in order. The large ones are views into the input.
 */
export function rewrite(container: Container, options: RewriteOptions = {}): Uint8Array[] {
  if (container.format === 'heic') throw new Problem('unsupported-format', { fact: 'HEIC' });
  const { colourFrom = container, carryFrom } = options;
  const carried = carryFrom ? selectCarried(carryFrom) : {};
  const space = spaceOf(container);
  const keepsChunks = container.format === 'png' && colourFrom?.format === 'png';
  const profile =
    colourFrom &&
    (embeddedProfile(colourFrom, space) ??
      (keepsChunks ? null : describedProfile(colourFrom, space)));
  return container.format === 'jpeg'
    ? writeJpeg(container, profile, carried)
    : writePng(container, profile, keepsChunks ? colourFrom.colourChunks : {}, carried);
}
