import type { Photo, Run } from '@/types/job';
import { protectOptionsSchema, type ProtectOptions } from '@/types/options';
import { isProblemCode, Problem, toProblem } from '@/types/problem';
import type { FinishedRecord } from '@/types/record';
import type { JobServices } from '@/types/services';
import { MIN_SIDE } from '@/watermark/write';
import { makeRecord } from './output/makeRecord';

/** Archives a fingerprinted copy, stripped and watermarked as the options ask. */
export async function protect(
  services: JobServices,
  photo: Photo,
  options: ProtectOptions,
  run: Run = {}
): Promise<FinishedRecord> {
  const { data, error } = protectOptionsSchema.safeParse(options);
  if (error) {
    const { message } = error.issues[0];
    throw new Problem(isProblemCode(message) ? message : 'unexpected', { cause: error });
  }
  if (data.watermark && Math.min(photo.width, photo.height) < MIN_SIDE) {
    throw new Problem('too-small');
  }
  return makeRecord(services, photo, { ...data, note: data.note || undefined }, run);
}

/** For when there is nobody to ask: a photo that is marked already gets the other steps. */
export const protectUnasked: typeof protect = (services, photo, options, run) =>
  protect(services, photo, options, run).catch((error: unknown) => {
    if (toProblem(error).code !== 'already-marked') throw error;
    return protect(services, photo, { ...options, watermark: false }, run);
  });
