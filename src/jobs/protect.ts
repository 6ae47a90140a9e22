import type { Photo, Run } from '@/types/job';
import { protectOptionsSchema, type ProtectOptions } from '@/types/options';
import { Problem, PROBLEM_CODES } from '@/types/problem';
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
    const code = PROBLEM_CODES.find(known => known === error.issues[0].message);
    throw new Problem(code ?? 'unexpected', { cause: error });
  }
  if (data.watermark && Math.min(photo.width, photo.height) < MIN_SIDE) {
    throw new Problem('too-small');
  }
  return makeRecord(services, photo, { ...data, note: data.note || undefined }, run);
}
