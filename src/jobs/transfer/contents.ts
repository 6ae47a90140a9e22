import * as z from 'zod/mini';
import { parseJson } from '@/archive/json';
import { isRecordId, outputPathOf, thumbPathOf } from '@/archive/layout';
import { toEntry } from '@/archive/recordFile';
import { countCharacters, NOTE_LIMIT, OWNER_LIMIT } from '@/types/options';
import { EXTENSIONS, OUTPUT_FORMATS, type OutputFormat } from '@/types/picture';
import { Problem } from '@/types/problem';
import { hex, type ArchiveEntry } from '@/types/record';

// What an exported zip holds. docs/stored-formats.md describes it.

const KIND = 'stillseal-archive';
const VERSION = 1;

export const MANIFEST = 'stillseal.json';

export const zippedRecordOf = (id: string): string => `records/${id}.json`;

export const zippedImageOf = (id: string, format: OutputFormat): string =>
  `images/${id}.${EXTENSIONS[format]}`;

export const zippedThumbOf = (id: string, format: OutputFormat): string =>
  `thumbs/${id}.${EXTENSIONS[format]}`;

const headSchema = z.object({ kind: z.literal(KIND), version: z.int().check(z.positive()) });
const manifestSchema = z.object({ records: z.array(z.string().check(z.refine(isRecordId))) });

export const manifestText = (ids: string[]): string =>
  JSON.stringify({ kind: KIND, version: VERSION, records: ids });

/** The ids of the records that the zip has to hold. */
export function parseManifest(text: string): string[] {
  const value = parseJson(text);
  const { data: head } = headSchema.safeParse(value);
  if (head && head.version > VERSION) throw new Problem('zip-too-new');
  const { data: manifest } = manifestSchema.safeParse(value);
  if (!head || !manifest) throw new Problem('zip-damaged');
  return [...new Set(manifest.records)];
}

const enclosedSchema = z.object({
  image: z.boolean(),
  thumbnail: z.optional(z.object({ format: z.enum(OUTPUT_FORMATS), sha256: hex(64) }))
});

/** Which of a record's pictures are in the zip. */
export type Enclosed = z.infer<typeof enclosedSchema>;

/** A record as it leaves the device: no removed value, no path and no device code. */
export function packedRecordText(entry: ArchiveEntry, enclosed: Enclosed): string {
  return JSON.stringify({
    record: { ...entry.record, outputPath: undefined, thumbPath: undefined },
    removedTags: entry.removedTags.map(({ value, ...tag }) => tag),
    steps: entry.steps,
    verifications: entry.verifications,
    exports: entry.exports.map(({ deviceCode, ...exported }) => exported),
    inspection: entry.inspection,
    enclosed
  });
}

const packedSchema = z.looseObject({
  record: z.looseObject({
    status: z.enum(['done', 'failed']),
    outputFormat: z.enum(OUTPUT_FORMATS)
  }),
  removedTags: z.array(z.looseObject({})),
  exports: z.array(z.looseObject({})),
  enclosed: enclosedSchema
});

export interface ArrivingPicture {
  /** In the zip. */
  name: string;
  /** In the archive. */
  path: string;
  sha256: string;
}

export interface Arrival {
  entry: ArchiveEntry;
  pictures: ArrivingPicture[];
}

/** Every path is made from the checked id, so nothing in a zip can say where a file goes. */
export function parsePackedRecord(text: string, id: string): Arrival {
  const { data: packed } = packedSchema.safeParse(parseJson(text));
  const entry = packed && toEntry(unpack(packed, id), id);
  if (!packed || !entry || !fitsTheForms(entry)) throw new Problem('zip-damaged');

  const { record } = entry;
  const { image, thumbnail } = packed.enclosed;
  const pictures: ArrivingPicture[] = [];
  if (record.status === 'done' && image) {
    const name = zippedImageOf(id, record.outputFormat);
    pictures.push({ name, path: record.outputPath, sha256: record.outputSha256 });
  }
  if (record.status === 'done' && thumbnail) {
    const name = zippedThumbOf(id, thumbnail.format);
    pictures.push({ name, path: record.thumbPath, sha256: thumbnail.sha256 });
  }
  return { entry, pictures };
}

function unpack(packed: z.infer<typeof packedSchema>, id: string): unknown {
  return {
    ...packed,
    record: {
      ...packed.record,
      outputPath: outputPathOf(id, packed.record.outputFormat),
      thumbPath: thumbPathOf(id, packed.enclosed.thumbnail?.format ?? 'jpeg')
    },
    removedTags: packed.removedTags.map(tag => ({ ...tag, value: '' })),
    exports: packed.exports.map(({ deviceCode, ...exported }) => exported)
  };
}

function fitsTheForms({ record: { ownerText = '', note = '' } }: ArchiveEntry): boolean {
  return countCharacters(ownerText) <= OWNER_LIMIT && countCharacters(note) <= NOTE_LIMIT;
}
