import type { Photo, Run } from '@/types/job';
import type { CleanOptions } from '@/types/options';
import type { FinishedRecord } from '@/types/record';
import type { JobServices } from '@/types/services';
import { makeRecord } from './output/makeRecord';
import { turnFor, type Plan } from './output/plan';

/** Whether "Keep original quality" applies: a JPEG whose pixels need no turning. */
export function canKeepQuality(photo: Photo, keepOrientation: boolean): boolean {
  return photo.format === 'jpeg' && (photo.orientation === 1 || !keepOrientation);
}

/** Archives a copy that holds only the picture and its colour definition. */
export function clean(
  services: JobServices,
  photo: Photo,
  { keepOrientation, lossless }: CleanOptions,
  run: Run = {}
): Promise<FinishedRecord> {
  const plan: Plan = {
    format: photo.format === 'png' || photo.hasAlpha ? 'png' : 'jpeg',
    strip: true,
    lossless: lossless && canKeepQuality(photo, keepOrientation),
    turn: turnFor(photo.orientation, keepOrientation)
  };
  return makeRecord(services, photo, plan, run);
}
