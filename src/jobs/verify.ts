import { formatOfPath } from '@/archive/layout';
import { readContainer } from '@/formats/container';
import type { Intake, Run, Verdict } from '@/types/job';
import type { InputFormat, PixelSource } from '@/types/picture';
import { Problem, toProblem } from '@/types/problem';
import type { FinishedRecord, ImageRecord, Verification } from '@/types/record';
import type { Hasher, JobServices } from '@/types/services';
import type { Changes } from '@/types/watermark';
import { findChanges } from '@/watermark/changes';
import { ownerHashOf, unpackPayload } from '@/watermark/payload';
import type { Reading } from '@/watermark/read';
import { readFile } from './disk';
import { readMark } from './findMark';
import { readIntake } from './intake';
import { checkPixels, MAX_BYTES } from './limits';
import { withPicture, type OpenPicture } from './pixels/picture';
import { jpegSourceOf, pixelSourceOf } from './pixels/pieces';
import { createMeter, type Meter } from './progress';
import { inWorkspace, problemOf, type Workspace } from './workspace';

type Finding = Omit<Verdict, 'sha256' | 'width' | 'height'>;

interface Check {
  file: { path: string; format: InputFormat };
  sha256: string;
  records: FinishedRecord[];
  meter: Meter<'hash' | 'decode' | 'search' | 'compare'>;
}

const isFinished = (record: ImageRecord): record is FinishedRecord => record.status === 'done';

async function addVerification(
  { archive, random }: JobServices,
  fields: Omit<Verification, 'id' | 'at'>
): Promise<Verification> {
  const verification = { id: random.uuid(), at: new Date().toISOString(), ...fields };
  await archive.update(fields.recordId, entry => ({
    ...entry,
    verifications: [...entry.verifications, verification]
  }));
  return verification;
}

async function ownerOf(
  payload: string,
  records: FinishedRecord[],
  hasher: Hasher
): Promise<string | undefined> {
  const ownerHash = unpackPayload(payload)?.ownerHash;
  for (const text of new Set(records.map(record => record.ownerText))) {
    if (text && (await ownerHashOf(text, hasher)) === ownerHash) return text;
  }
  return undefined;
}

/** The thumbnail stands in for an image that is absent or damaged. No failure costs the verdict. */
function compare(
  workspace: Workspace,
  record: FinishedRecord,
  copy: OpenPicture,
  reading: Reading
): Promise<Changes> {
  const exactly = (picture: OpenPicture): PixelSource => pixelSourceOf(workspace, picture);
  const against = (path: string, sourceOf: typeof exactly): Promise<Changes> =>
    withPicture(workspace, path, stored =>
      findChanges(sourceOf(stored), exactly(copy), reading, record, workspace.breathe)
    );
  const { outputPath, thumbPath } = record;
  return against(outputPath, exactly)
    .catch(() => against(thumbPath, formatOfPath(thumbPath) === 'jpeg' ? jpegSourceOf : exactly))
    .catch(() => ({ linedUp: false }));
}

async function search(workspace: Workspace, check: Check, picture: OpenPicture): Promise<Finding> {
  const { file, sha256, records, meter } = check;
  meter('search');
  const reading = await readMark(workspace, file, picture);
  if (!reading) {
    return { outcome: 'none', originalOf: records.find(each => each.originalSha256 === sha256) };
  }
  const mark = { payload: reading.payload, layer: reading.layer };
  const record = records.find(each => each.watermarkPayload === mark.payload);
  if (!record) {
    const owner = await ownerOf(mark.payload, records, workspace.hasher);
    return { outcome: 'watermark_match', mark, owner };
  }
  meter('compare');
  const changes = await compare(workspace, record, picture, reading);
  return { outcome: 'watermark_modified', mark, record, changes };
}

async function judge(services: JobServices, intake: Intake, run: Run): Promise<Verdict> {
  const meter = createMeter(run, {
    hash: ['hash', 1],
    decode: ['decode', 2],
    search: ['search', 4],
    compare: ['compare', 4]
  });
  meter('hash');
  const records = (await services.archive.list()).records.filter(isFinished);
  // The app's own PNG can pass the usual limit, and grows further when an editor saves it.
  const maxBytes = records.reduce((most, { bytes }) => Math.max(most, 2 * bytes), MAX_BYTES);
  const bytes = await readIntake(services.files, intake, maxBytes);
  const sha256 = await services.hasher.sha256(bytes);

  const record = records.find(each => each.outputSha256 === sha256);
  if (record) {
    return { outcome: 'exact', sha256, record, width: record.width, height: record.height };
  }

  const { format, width, height } = readContainer(bytes);
  checkPixels({ width, height });
  meter('decode');
  const check = { file: { path: intake.path, format }, sha256, records, meter };
  const finding = await inWorkspace(services, intake, run, workspace =>
    withPicture(workspace, intake.path, picture => search(workspace, check, picture))
  );
  return { ...finding, sha256, width, height };
}

/** Checks a file against the archive, and adds the check to the history of a record that matches. */
export async function verify(
  services: JobServices,
  intake: Intake,
  run: Run = {}
): Promise<Verdict> {
  const verdict = await judge(services, intake, run).catch((error: unknown) => {
    throw problemOf(error, run.signal);
  });
  if (run.signal?.aborted) throw new Problem('cancelled');
  if (!verdict.record) return verdict;
  try {
    await addVerification(services, {
      recordId: verdict.record.id,
      subject: 'picked',
      checkedSha256: verdict.sha256,
      outcome: verdict.outcome,
      extractedPayload: verdict.mark?.payload
    });
    return verdict;
  } catch (error) {
    return { ...verdict, unsaved: toProblem(error, 'not-enough-storage') };
  }
}

/** Hashes the archive's own copy again, and adds the result to the record's history. */
export async function reverify(services: JobServices, id: string): Promise<Verification> {
  const { archive, files, hasher } = services;
  const record = (await archive.get(id))?.record;
  if (!record) throw new Problem('record-missing');
  if (!isFinished(record)) throw new Problem('image-missing');

  const missing = (await files.size(record.outputPath)) === null;
  const checkedSha256 = missing
    ? ''
    : await hasher.sha256(await readFile(files, record.outputPath));
  const outcome = checkedSha256 === record.outputSha256 ? 'exact' : 'none';
  return addVerification(services, { recordId: id, subject: 'stored', checkedSha256, outcome });
}
