import { outputPathOf, thumbPathOf } from '@/archive/layout';
import { readContainer, type Container } from '@/formats/container';
import { trimScans } from '@/formats/jpeg/read';
import { formatSize } from '@/lang/units';
import type { Photo, Run } from '@/types/job';
import type { InputFormat, Size } from '@/types/picture';
import { Problem } from '@/types/problem';
import { containerAt, removeQuietly } from '../disk';
import { markOf, readMark } from '../findMark';
import { redraw, type Redrawn } from '../pixels/redraw';
import { withPicture, type OpenPicture } from '../pixels/picture';
import { createMeter, type Meter } from '../progress';
import type { Workspace } from '../workspace';
import { isBanded, type Plan } from './plan';
import { seal, sealThumbnail, type Sealed } from './seal';
import type { StepLog } from './stepLog';

const JPEG_QUALITY = 95;

type Phase = 'decode' | 'search' | 'redraw' | 'encode' | 'seal' | 'readBack';

export interface Job {
  /** The record's id. */
  id: string;
  workspace: Workspace;
  photo: Photo;
  plan: Plan;
  payload?: string;
  log: StepLog;
  meter: Meter<Phase>;
}

interface Stored extends Sealed {
  outputPath: string;
  thumbPath: string;
}

export function meterFor(photo: Photo, plan: Plan, run: Run): Meter<Phase> {
  const marking = plan.watermark ? 1 : 0;
  return createMeter(run, {
    decode: ['decode', 1],
    search: ['search', marking],
    redraw: [marking ? 'watermark' : 'strip', isBanded(photo, plan) ? 14 : 0],
    encode: ['encode', plan.format === 'png' ? 4 : 1],
    seal: ['hash', 0.5],
    readBack: ['hash', marking]
  });
}

const describe = (format: InputFormat, size: Size): string =>
  `${format.toUpperCase()}, ${formatSize(size)}`;

function withOriginal<T>(job: Job, work: (picture: OpenPicture) => Promise<T>): Promise<T> {
  const { workspace, photo, log, meter } = job;
  meter('decode');
  return withPicture(workspace, photo.path, picture => {
    log.succeed(describe(photo.format, picture));
    return work(picture);
  });
}

async function redrawOriginal(job: Job, picture: OpenPicture): Promise<Redrawn> {
  const { workspace, photo, plan, payload, log, meter } = job;
  log.begin(payload ? 'watermark' : 'encode');
  if (payload) {
    meter('search');
    if (await markOf(workspace, photo, picture)) throw new Problem('already-marked');
  }
  meter('redraw');
  const redrawn = await redraw(workspace, picture, {
    channels: photo.hasAlpha && plan.format === 'png' ? 4 : 3,
    sourceHasAlpha: photo.hasAlpha,
    payload,
    onProgress: part => meter('redraw', part)
  });
  if (payload) log.succeed();
  return redrawn;
}

/** Null for data that could hold more than picture, and so has to be re-encoded. */
async function originalCoding({ workspace, photo }: Job): Promise<Container | null> {
  const original = await containerAt(workspace.files, photo.path);
  return original.format === 'jpeg' ? trimScans(original, workspace.breathe) : null;
}

async function encode(job: Job, picture: OpenPicture): Promise<Container> {
  const { plan, log, meter } = job;
  const { format, turn } = plan;
  let encoded = plan.lossless ? await originalCoding(job) : null;
  if (!encoded) {
    encoded = readContainer(await picture.render({ format, turn, quality: JPEG_QUALITY }));
    log.succeed(format === 'png' ? 'PNG' : `JPEG ${JPEG_QUALITY}`);
  }
  if (plan.strip) log.begin('strip');
  meter('seal');
  return encoded;
}

async function store(job: Job, picture: OpenPicture, redrawn?: Redrawn): Promise<Stored> {
  const { id, workspace, photo, plan, log, meter } = job;
  const { format, turn } = plan;
  const colourFrom = redrawn?.colourFrom;
  log.begin('encode');
  meter('encode');
  const carryFrom = plan.strip ? undefined : await containerAt(workspace.files, photo.path);
  const thumbFormat = redrawn?.transparent ? 'png' : 'jpeg';
  const [outputPath, thumbPath] = [outputPathOf(id, format), thumbPathOf(id, thumbFormat)];
  const output = seal(workspace, outputPath, () => encode(job, picture), { colourFrom, carryFrom });
  const thumbnail = sealThumbnail(workspace, thumbPath, picture, {
    format: thumbFormat,
    turn,
    colourFrom
  });
  // A failure waits for the other, so that nothing is written after the job has tidied up.
  await Promise.allSettled([output, thumbnail]);
  const [sealed] = await Promise.all([output, thumbnail]);
  if (plan.strip) log.succeed();
  log.begin('hash');
  log.succeed('SHA-256');
  return { ...sealed, outputPath, thumbPath };
}

async function writeFiles(job: Job): Promise<Stored> {
  if (!isBanded(job.photo, job.plan)) return withOriginal(job, picture => store(job, picture));
  const redrawn = await withOriginal(job, picture => redrawOriginal(job, picture));
  job.log.begin('encode');
  const stored = await withPicture(job.workspace, redrawn.path, copy => store(job, copy, redrawn));
  await removeQuietly(job.workspace.files, [redrawn.path]);
  return stored;
}

/** Compression can erase a mark, so a JPEG without one is kept, and says so. A PNG must hold it. */
async function readsBack(
  { workspace, plan, payload, log, meter }: Job,
  path: string
): Promise<boolean> {
  log.begin('watermark');
  meter('readBack');
  const reading = await withPicture(workspace, path, picture =>
    readMark(workspace, { path, format: plan.format }, picture)
  );
  const held = reading?.payload === payload;
  if (!held && plan.format === 'png') throw new Problem('mark-unreadable');
  if (!held) log.fail('mark-unreadable');
  return held;
}

/** Makes a record's image and thumbnail. */
export async function develop(job: Job): Promise<Stored & { watermarked: boolean }> {
  const stored = await writeFiles(job);
  const watermarked = job.payload !== undefined && (await readsBack(job, stored.outputPath));
  job.meter('readBack', 1);
  return { ...stored, watermarked };
}
