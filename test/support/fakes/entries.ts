import { createHash } from 'node:crypto';
import { outputPathOf, thumbPathOf } from '@/archive/layout';
import {
  STEP_NAMES,
  type ArchiveEntry,
  type FinishedRecord,
  type Verification
} from '@/types/record';
import type { JobServices } from '@/types/services';

type FinishedEntry = ArchiveEntry & { record: FinishedRecord };

const sha256 = (content: Uint8Array | string) => createHash('sha256').update(content).digest('hex');

const minute = (count: number) => new Date(Date.UTC(2026, 2, 14, 9, count)).toISOString();

/** The same well-spread id for the same number. */
export const sampleId = (n: number) =>
  sha256(`id ${n}`).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

/** Stands for a record's image where only its hash matters. It is no picture. */
export const sampleImage = (id: string) => new Uint8Array(Buffer.from(`image of ${id} `.repeat(8)));

/** A protected photo's entry. A higher number is a newer record. */
export function sampleEntry(n: number, fields: Partial<FinishedRecord> = {}): FinishedEntry {
  const { id = sampleId(n), outputFormat = 'png' } = fields;
  const watermarkId = sha256(`mark ${n}`).slice(0, 8);
  return {
    record: {
      id,
      createdAt: minute(n),
      originalName: `IMG_${String(n).padStart(4, '0')}.jpg`,
      sourceKind: 'library',
      format: 'jpeg',
      outputFormat,
      width: 3000,
      height: 2000,
      originalSha256: sha256(`original ${n}`),
      cleaned: true,
      watermarked: true,
      ownerText: 'Studio A',
      watermarkId,
      watermarkPayload: `1${watermarkId}${sha256('Studio A').slice(0, 8)}08d8000`,
      status: 'done',
      outputSha256: sha256(sampleImage(id)),
      outputPath: outputPathOf(id, outputFormat),
      thumbPath: thumbPathOf(id, 'jpeg'),
      bytes: sampleImage(id).length,
      ...fields
    },
    removedTags: [
      { id: 't1', recordId: id, group: 'location', name: 'Taken at', value: '12.3456° N, 7.89° E' },
      { id: 't2', recordId: id, group: 'camera', name: 'Camera model', value: 'Test Camera 1' }
    ],
    steps: STEP_NAMES.map(step => ({ id: step, recordId: id, step, at: minute(n), ok: true })),
    verifications: [],
    exports: [],
    inspection: { kept: ['colour'], location: 'none' }
  };
}

/** The entry of a job that has read its photo and got no further. */
export function unfinishedEntry(n: number, status: 'processing' | 'failed'): ArchiveEntry {
  const { record, steps } = sampleEntry(n);
  const { outputSha256, outputPath, thumbPath, bytes, watermarkId, watermarkPayload, ...common } =
    record;
  return {
    record: { ...common, cleaned: false, watermarked: false, status },
    removedTags: [],
    steps: steps.slice(0, 1),
    verifications: [],
    exports: []
  };
}

/** An exact match of a picked file. A higher number is a later check. */
export function sampleVerification(
  record: FinishedRecord,
  n: number,
  fields: Partial<Verification> = {}
): Verification {
  return {
    id: `v${n}`,
    recordId: record.id,
    at: minute(10_000 + n * 97),
    subject: 'picked',
    checkedSha256: record.outputSha256,
    outcome: 'exact',
    ...fields
  };
}

/** Puts the entries in the archive, each finished one with its sample image and a thumbnail. */
export async function storeEntries(
  { files, archive }: Pick<JobServices, 'files' | 'archive'>,
  entries: ArchiveEntry[]
) {
  for (const entry of entries) {
    const { record } = entry;
    if (record.status === 'done') {
      await files.write(record.outputPath, sampleImage(record.id));
      await files.write(record.thumbPath, `thumbnail of ${record.id}`);
    }
    await archive.put(entry);
  }
}
