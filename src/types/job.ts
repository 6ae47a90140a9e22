import type { Review } from './metadata';
import type { InputFormat, Orientation, Size } from './picture';
import type { Problem } from './problem';
import type { FinishedRecord, Outcome, SourceKind, StepName } from './record';
import type { Changes, MarkReading } from './watermark';

export const JOB_KINDS = ['clean', 'protect', 'verify'] as const;
export type JobKind = (typeof JOB_KINDS)[number];

/**
 * Awaited between pieces of long work. It lets the screen draw when that is due, costs next to
 * nothing otherwise, and rejects with the `cancelled` problem once the job is cancelled.
 */
export type Breathe = () => Promise<void>;

export interface Progress {
  /** From 0 to 1, and never falling. */
  fraction: number;
  stage: StepName | 'search' | 'compare' | 'pack' | 'check' | 'merge';
}

export interface Run {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

/** A picked file, now in its job's own folder. Nothing has read it yet. */
export interface Intake {
  id: string;
  name: string;
  source: SourceKind;
  path: string;
}

/** An intake that passed the limits. It holds no file bytes. Its size is the upright one. */
export interface Photo extends Intake, Size {
  format: InputFormat;
  bytes: number;
  orientation: Orientation;
  hasAlpha: boolean;
  review: Review;
}

/** What Verify found. Its size is the checked file's, upright. */
export interface Verdict extends Size {
  outcome: Outcome;
  sha256: string;
  /** For `exact` and `watermark_modified`. */
  record?: FinishedRecord;
  /** For `none`, when the file is the original that this record was made from. */
  originalOf?: FinishedRecord;
  mark?: MarkReading;
  /** For `watermark_match`: the archive's owner text that has the mark's owner hash. */
  owner?: string;
  /** For `watermark_modified`. */
  changes?: Changes;
  /** Why the check could not be added to the record's history. The verdict stands. */
  unsaved?: Problem;
}
