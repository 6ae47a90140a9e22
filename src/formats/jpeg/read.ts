import type { Breathe } from '@/types/job';
import { turnedSize } from '@/types/picture';
import { Problem } from '@/types/problem';
import type { Contents } from '../blocks';
import { exifOrientation } from '../orientation';
import type { Frame } from './coding';
import { measureScans } from './measure';
import { type JpegWalk, walkJpeg } from './walk';

export interface Jpeg extends Contents, JpegWalk {
  format: 'jpeg';
  frame: Frame;
}

export function readJpeg(bytes: Uint8Array): Jpeg {
  const walk = walkJpeg(bytes);
  const { frame } = walk.coding;
  if (!frame || walk.ending === 'broken') throw new Problem('damaged');
  const orientation = exifOrientation(walk.blocks);
  return {
    ...walk,
    ...turnedSize(frame, orientation),
    format: 'jpeg',
    frame,
    orientation,
    exifOnlyTurn: orientation,
    hasAlpha: false,
    colourChunks: {}
  };
}

/**
 * Drops the bytes inside scans that no decoder reads. Do this before rewriting a JPEG that has not
 * been re-encoded. Null means that its data cannot be vouched for, so it must be re-encoded.
 */
export async function trimScans(jpeg: Jpeg, breathe: Breathe): Promise<Jpeg | null> {
  const steps = measureScans(jpeg.frame, jpeg.coding.scans);
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value && { ...jpeg, coding: { ...jpeg.coding, scans: step.value } };
    await breathe();
  }
}
