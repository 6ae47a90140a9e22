import { join, resolve } from 'node:path';
import { idOfFile, IMAGES, IMPORT_UNDO, isRecordId, OUTBOX, THUMBS, WORK } from '@/archive/layout';
import { createSettingsStore } from '@/archive/settingsStore';
import { clean } from '@/jobs/clean';
import { findMark } from '@/jobs/findMark';
import { recover } from '@/jobs/housekeeping';
import { claim, discard, examine } from '@/jobs/intake';
import { protectUnasked } from '@/jobs/protect';
import { verify } from '@/jobs/verify';
import { problems } from '@/lang/en/problems';
import type { Intake } from '@/types/job';
import { toProblem, type Problem } from '@/types/problem';
import type { FinishedRecord } from '@/types/record';
import type { Files, JobServices, KeyValueStorage } from '@/types/services';
import { UsageError, type Command } from './command';
import { createNodeServices, pickFile } from './services';

type Job = (services: JobServices, intake: Intake, command: Command) => Promise<object>;

const outputOf = (record: FinishedRecord, { archive }: Command): object => ({
  output: join(archive, record.outputPath),
  record
});

const JOBS: Record<Command['kind'], Job> = {
  review: async (services, intake) => (await examine(services, intake)).review,

  async clean(services, intake, command) {
    const options = { keepOrientation: true, lossless: command.lossless };
    return outputOf(await clean(services, await examine(services, intake), options), command);
  },

  async protect(services, intake, command) {
    const photo = await examine(services, intake);
    const { owner: ownerText, format } = command;
    const options = { ownerText, format, strip: true, watermark: true, note: '' };
    const record = await protectUnasked(services, photo, options);
    return { ...outputOf(record, command), alreadyMarked: !!(await findMark(services, photo)) };
  },

  async verify(services, intake) {
    const { outcome, sha256, record, originalOf, mark, owner, changes, unsaved } = await verify(
      services,
      intake
    );
    return {
      outcome,
      recordId: record?.id ?? null,
      changes: changes?.linedUp ? changes.areas : [],
      edits: changes?.linedUp ? changes.edits : [],
      linedUp: changes?.linedUp ?? null,
      payload: mark?.payload ?? record?.watermarkPayload ?? null,
      layer: mark?.layer ?? null,
      owner: owner ?? record?.ownerText ?? null,
      originalOf: originalOf?.id ?? null,
      sha256,
      unsaved: unsaved && messageOf(unsaved)
    };
  }
};

function messageOf({ code, fact }: Problem): string {
  const { title, advice } = problems[code];
  return `${title}${fact ? ` (${fact})` : ''}. ${advice}`;
}

/** Recovery empties these folders, so they must not be somebody else's. */
async function checkFolder(files: Files, root: string): Promise<void> {
  for (const folder of [WORK, OUTBOX, IMPORT_UNDO, IMAGES, THUMBS]) {
    const names = await files.list(folder).catch(() => null);
    if (!names?.every(name => name === '.DS_Store' || isRecordId(idOfFile(name)))) {
      throw new UsageError(`${root} is not a Stillseal archive. Name a new or empty folder.`);
    }
  }
}

/** Gives one line for each file, in order. Relative paths start from `base`. */
export async function* runCommand(
  given: Command,
  base: string
): AsyncGenerator<{ file: string; ok: boolean; ms: number }> {
  const command = { ...given, archive: resolve(base, given.archive) };
  const services = createNodeServices(command.archive);
  await checkFolder(services.files, command.archive);
  const noStorage: KeyValueStorage = { getItem: async () => null, setItem: async () => {} };
  await recover({ ...services, settings: createSettingsStore(noStorage, services.random) }, []);

  async function runJob(file: string): Promise<object> {
    const intake = await claim(services, pickFile(command.archive, resolve(base, file)));
    return JOBS[command.kind](services, intake, command).finally(() => discard(services, intake));
  }

  for (const file of command.files) {
    const start = performance.now();
    const { ok, ...fields } = await runJob(file).then(
      result => ({ ok: true, ...result }),
      (error: unknown) => {
        const problem = toProblem(error);
        if (problem.code === 'unexpected') console.error(problem.cause);
        return { ok: false, error: messageOf(problem), code: problem.code };
      }
    );
    yield { file, ok, ms: Math.round(10 * (performance.now() - start)) / 10, ...fields };
  }
}
