import * as z from 'zod/mini';
import type { ImageRecord } from '@/types/record';
import type { ArchiveListing, Files } from '@/types/services';
import { parseJson, sameJson } from './json';
import { INDEX, RECORDS, recordNameOf, recordPathOf } from './layout';
import { parseRecordFile } from './recordFile';

// The index repeats each record without its rows, so that a launch opens no record file. It is cut
// into 16 pages by the id's last digit, so that a write costs a sixteenth of the archive.

const VERSION = 1;
const PAGES = [...'0123456789abcdef'];
const READS_BETWEEN_YIELDS = 25;

/** The records were validated on their way in, and doing it again would be most of a launch. */
const pageSchema = z.object({
  version: z.literal(VERSION),
  records: z.custom<(ImageRecord | null)[]>(Array.isArray)
});

const pagePath = (page: string): string => `${INDEX}/${page}.json`;

export const pagePathOf = (id: string): string => pagePath(id.slice(-1));

function newestFirst(one: ImageRecord, other: ImageRecord): number {
  if (one.createdAt === other.createdAt) return one.id < other.id ? 1 : -1;
  return one.createdAt < other.createdAt ? 1 : -1;
}

export class RecordIndex {
  private readonly files: Files;
  private readonly records = new Map<string, ImageRecord>();
  private readonly unreadable = new Set<string>();
  private readonly unsavedPages = new Set<string>();
  private listing: ArchiveListing | null = null;

  constructor(files: Files) {
    this.files = files;
  }

  /** The names in the records folder say what exists. Pages only save reading those files. */
  async load(): Promise<void> {
    const [names, ...pages] = await Promise.all([
      this.files.list(RECORDS),
      ...PAGES.map(page => this.readPage(page))
    ]);
    const unindexed = new Set(names);
    pages.forEach((records, at) => {
      for (const record of records) {
        if (record && unindexed.delete(recordNameOf(record.id)))
          this.records.set(record.id, record);
        else this.unsavedPages.add(PAGES[at]);
      }
    });
    await this.rebuild([...unindexed].flatMap(name => /^(.+)\.json$/.exec(name)?.[1] ?? []));
  }

  list(): ArchiveListing {
    this.listing ??= {
      records: Array.from(this.records.values()).sort(newestFirst),
      unreadable: Array.from(this.unreadable, recordNameOf).sort()
    };
    return this.listing;
  }

  holds(record: ImageRecord): boolean {
    return sameJson(this.records.get(record.id), record);
  }

  /** Notes what the file of record `id` now holds: null if there is none. */
  set(id: string, content: ImageRecord | 'unreadable' | null): void {
    const known = this.unreadable.has(id) ? 'unreadable' : (this.records.get(id) ?? null);
    if (sameJson(known, content)) return;
    this.records.delete(id);
    this.unreadable.delete(id);
    if (content === 'unreadable') this.unreadable.add(id);
    else if (content) this.records.set(id, content);
    if (isPaged(known) || isPaged(content)) this.unsavedPages.add(id.slice(-1));
    this.listing = null;
  }

  clear(): void {
    this.records.clear();
    this.unreadable.clear();
    this.unsavedPages.clear();
    this.listing = null;
  }

  /** Never fails: a page that is missing or cut short is rebuilt at the next launch. */
  async save(): Promise<void> {
    for (const page of this.unsavedPages) await this.writePage(page).catch(() => undefined);
    this.unsavedPages.clear();
  }

  private async rebuild(ids: string[]): Promise<void> {
    let reads = 0;
    for (const id of ids) {
      const text = await this.files.readText(recordPathOf(id)).catch(() => '');
      this.set(id, parseRecordFile(text, id)?.record ?? 'unreadable');
      if (++reads % READS_BETWEEN_YIELDS === 0) await new Promise(next => setTimeout(next, 0));
    }
  }

  private async readPage(page: string): Promise<(ImageRecord | null)[]> {
    const text = await this.files.readText(pagePath(page)).catch(() => '');
    return pageSchema.safeParse(parseJson(text)).data?.records ?? [];
  }

  private writePage(page: string): Promise<void> {
    const records: ImageRecord[] = [];
    this.records.forEach((record, id) => {
      if (id.endsWith(page) && isPaged(record)) records.push(record);
    });
    return records.length > 0
      ? this.files.write(pagePath(page), JSON.stringify({ version: VERSION, records }))
      : this.files.remove(pagePath(page));
  }
}

/** Recovery deletes a processing record's images, so it takes that status from the file alone. */
function isPaged(content: ImageRecord | 'unreadable' | null): boolean {
  return content !== null && content !== 'unreadable' && content.status !== 'processing';
}
