import { picturePathsOf } from '@/archive/layout';
import type { Photo, Run } from '@/types/job';
import type { ProblemCode } from '@/types/problem';
import type { ArchiveEntry, FinishedRecord, ImageRecord } from '@/types/record';
import type { JobServices } from '@/types/services';
import { dayOf, ownerHashOf, packPayload } from '@/watermark/payload';
import { readFile, removeQuietly } from '../disk';
import { checkSpace } from '../limits';
import { inWorkspace, problemOf, type Workspace } from '../workspace';
import { develop, meterFor } from './develop';
import { isBanded, type Plan } from './plan';
import { StepLog } from './stepLog';

type Mark = Required<Pick<ImageRecord, 'watermarkId' | 'watermarkPayload'>>;

/** These are the user's choice or a refusal, not a failure, so they leave no record. */
const TRACELESS: ProblemCode[] = ['cancelled', 'already-marked', 'too-small'];

const running = new Map<string, { signal?: AbortSignal; record: Promise<FinishedRecord> }>();

async function draftOf(services: JobServices, photo: Photo, plan: Plan): Promise<ArchiveEntry> {
  const record: ImageRecord = {
    id: services.random.uuid(),
    createdAt: new Date().toISOString(),
    originalName: photo.name,
    sourceKind: photo.source,
    format: photo.format,
    outputFormat: plan.format,
    width: photo.width,
    height: photo.height,
    originalSha256: await services.hasher.sha256(await readFile(services.files, photo.path)),
    cleaned: false,
    watermarked: false,
    ownerText: plan.ownerText,
    note: plan.note,
    status: 'processing'
  };
  return { record, removedTags: [], steps: [], verifications: [], exports: [] };
}

async function newMark(
  { archive, hasher, random }: JobServices,
  { ownerText = '', createdAt }: ImageRecord
): Promise<Mark> {
  const taken = new Set((await archive.list()).records.map(record => record.watermarkId));
  let watermarkId = random.hex(8);
  while (taken.has(watermarkId)) watermarkId = random.hex(8);
  const ownerHash = await ownerHashOf(ownerText, hasher);
  const createdDay = dayOf(new Date(createdAt));
  return { watermarkId, watermarkPayload: packPayload({ watermarkId, ownerHash, createdDay }) };
}

async function runPlan(
  workspace: Workspace,
  photo: Photo,
  plan: Plan,
  run: Run
): Promise<FinishedRecord> {
  const { archive, files, random } = workspace;
  const draft = await draftOf(workspace, photo, plan);
  const { id } = draft.record;
  const mark = plan.watermark ? await newMark(workspace, draft.record) : undefined;
  const log = new StepLog(id, random);
  const meter = meterFor(photo, plan, run);

  // The record comes before its files, so that the next launch can tell what a kill left behind.
  await archive.put(draft);
  try {
    const job = { id, workspace, photo, plan, payload: mark?.watermarkPayload, log, meter };
    const { sha256: outputSha256, inspection, ...output } = await develop(job);
    const record: FinishedRecord = {
      ...draft.record,
      ...output,
      ...(output.watermarked && mark),
      outputSha256,
      cleaned: plan.strip,
      status: 'done'
    };
    const removed = plan.strip ? photo.review.tags : [];
    const removedTags = removed.map(tag => ({ id: random.uuid(), recordId: id, ...tag }));
    await workspace.breathe();
    log.begin('hash');
    await archive.put({ ...draft, record, removedTags, steps: log.rows, inspection });
    return record;
  } catch (error) {
    const problem = problemOf(error, run.signal);
    log.fail(problem.code);
    await removeQuietly(files, picturePathsOf(id));
    const failed = { ...draft.record, status: 'failed' as const };
    // If the disk refuses this too, the record stays `processing` until the next launch fails it.
    await (
      TRACELESS.includes(problem.code)
        ? archive.delete(id)
        : archive.put({ ...draft, record: failed, steps: log.rows })
    ).catch(() => undefined);
    throw problem;
  }
}

/** Runs a plan, and archives the outcome. A second call for a photo joins the job that runs. */
export function makeRecord(
  services: JobServices,
  photo: Photo,
  plan: Plan,
  run: Run
): Promise<FinishedRecord> {
  const first = running.get(photo.id);
  if (first && !first.signal?.aborted) return first.record;

  const record = inWorkspace(services, photo, run, async workspace => {
    await checkSpace(services.files, photo, { format: plan.format, banded: isBanded(photo, plan) });
    return runPlan(workspace, photo, plan, run);
  }).finally(() => {
    if (running.get(photo.id)?.record === record) running.delete(photo.id);
  });
  running.set(photo.id, { signal: run.signal, record });
  return record;
}
