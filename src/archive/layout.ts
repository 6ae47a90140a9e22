import { EXTENSIONS, OUTPUT_FORMATS, type OutputFormat } from '@/types/picture';

// Every path in the private folder. docs/stored-formats.md describes the files.

export const ARCHIVE = 'archive';
export const RECORDS = `${ARCHIVE}/records`;
export const INDEX = `${ARCHIVE}/index`;
export const IMAGES = `${ARCHIVE}/images`;
export const THUMBS = `${ARCHIVE}/thumbs`;
export const WORK = 'work';
export const OUTBOX = 'outbox';
export const ZIP_OUTBOX = `${OUTBOX}/zip`;
export const IMPORT_UNDO = 'undo';
export const ERASING = 'erasing';

const RECORD_ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** An id becomes part of a path, so one from a link or a zip has to pass this first. */
export const isRecordId = (text: string): boolean => RECORD_ID.test(text);

export const idOfFile = (name: string): string => name.split('.')[0];

export const recordNameOf = (id: string): string => `${id}.json`;

export const recordPathOf = (id: string): string => `${RECORDS}/${recordNameOf(id)}`;

export const outputPathOf = (id: string, format: OutputFormat): string =>
  `${IMAGES}/${id}.${EXTENSIONS[format]}`;

export const thumbPathOf = (id: string, format: OutputFormat): string =>
  `${THUMBS}/${id}.${EXTENSIONS[format]}`;

/** Wherever a record's image and thumbnail can be. */
export const picturePathsOf = (id: string): string[] =>
  OUTPUT_FORMATS.flatMap(format => [outputPathOf(id, format), thumbPathOf(id, format)]);

export const formatOfPath = (path: string): OutputFormat =>
  path.endsWith(EXTENSIONS.png) ? 'png' : 'jpeg';

export const workFolderOf = (id: string): string => `${WORK}/${id}`;

export const outboxOf = (id: string): string => `${OUTBOX}/${id}`;
