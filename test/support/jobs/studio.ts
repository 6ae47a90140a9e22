import assert from 'node:assert/strict';
import { INDEX } from '@/archive/layout';
import { clean } from '@/jobs/clean';
import { claim, discard, examine } from '@/jobs/intake';
import { protect } from '@/jobs/protect';
import { verify } from '@/jobs/verify';
import type { Intake, Run } from '@/types/job';
import type { CleanOptions, ProtectOptions } from '@/types/options';
import type { FinishedRecord } from '@/types/record';
import { createFakeServices, fakePick } from '../fakes/services';

export const CLEAN: CleanOptions = { keepOrientation: true, lossless: false };
export const PROTECT: ProtectOptions = {
  ownerText: 'Studio A',
  strip: true,
  watermark: true,
  format: 'png',
  note: ''
};

export type Studio = ReturnType<typeof createStudio>;

/** Runs jobs on bytes as the screens do: claim, examine, work, discard. */
export function createStudio(services = createFakeServices()) {
  const { files, archive } = services;
  const take = (bytes: Uint8Array) => claim(services, fakePick(files, 'IMG_0001.jpg', bytes));

  async function withIntake<T>(bytes: Uint8Array, work: (intake: Intake) => Promise<T>) {
    const intake = await take(bytes);
    return work(intake).finally(() => discard(services, intake));
  }

  async function resultOf(record: FinishedRecord) {
    const entry = await archive.get(record.id);
    assert.ok(entry);
    const read = async (path: string) => Buffer.from(await files.read(path));
    return {
      ...entry,
      record,
      output: await read(record.outputPath),
      thumbnail: await read(record.thumbPath)
    };
  }

  return {
    services,
    files,
    take,
    examine: async (bytes: Uint8Array) => examine(services, await take(bytes)),
    clean: (bytes: Uint8Array, options?: Partial<CleanOptions>, run?: Run) =>
      withIntake(bytes, async intake =>
        clean(services, await examine(services, intake), { ...CLEAN, ...options }, run)
      ).then(resultOf),
    protect: (bytes: Uint8Array, options?: Partial<ProtectOptions>, run?: Run) =>
      withIntake(bytes, async intake =>
        protect(services, await examine(services, intake), { ...PROTECT, ...options }, run)
      ).then(resultOf),
    verify: (bytes: Uint8Array, run?: Run) =>
      withIntake(bytes, intake => verify(services, intake, run)),

    /** Newest first. */
    async entries() {
      const { records } = await archive.list();
      return (await Promise.all(records.map(({ id }) => archive.get(id)))).filter(entry => !!entry);
    },

    async assertNoTrace(message?: string) {
      assert.deepEqual((await archive.list()).records, [], message);
      assert.deepEqual(
        files.paths().filter(path => !path.startsWith(INDEX)),
        [],
        message
      );
    }
  };
}
