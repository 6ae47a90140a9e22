import * as z from 'zod/mini';
import { KEPT_BLOCKS, LOCATION_STATES, TAG_GROUPS } from './metadata';
import { INPUT_FORMATS, OUTPUT_FORMATS } from './picture';

export const SOURCE_KINDS = ['library', 'files'] as const;
export const STEP_NAMES = ['decode', 'strip', 'watermark', 'encode', 'hash'] as const;
export const OUTCOMES = ['exact', 'watermark_match', 'watermark_modified', 'none'] as const;
export const REPORT_FORMATS = ['pdf', 'json'] as const;

export const hex = (digits: number): z.ZodMiniString<string> =>
  z.string().check(z.regex(new RegExp(`^[0-9a-f]{${digits}}$`)));

const sha256 = hex(64);
const payload = hex(24);
const moment = z.iso.datetime();
const count = z.int().check(z.nonnegative());
const child = { id: z.string(), recordId: z.uuid() };

const common = {
  id: z.uuid(),
  createdAt: moment,
  originalName: z.string(),
  sourceKind: z.enum(SOURCE_KINDS),
  format: z.enum(INPUT_FORMATS),
  outputFormat: z.enum(OUTPUT_FORMATS),
  width: count,
  height: count,
  originalSha256: sha256,
  cleaned: z.boolean(),
  watermarked: z.boolean(),
  ownerText: z.optional(z.string()),
  watermarkId: z.optional(hex(8)),
  /** The 96 bits that were read back from the output. */
  watermarkPayload: z.optional(payload),
  note: z.optional(z.string())
};

const finishedRecordSchema = z.object({
  ...common,
  status: z.literal('done'),
  outputSha256: sha256,
  outputPath: z.string(),
  thumbPath: z.string(),
  bytes: count
});

const imageRecordSchema = z.discriminatedUnion('status', [
  finishedRecordSchema,
  z.object({ ...common, status: z.enum(['processing', 'failed']) })
]);

const removedTagSchema = z.object({
  ...child,
  group: z.enum(TAG_GROUPS),
  name: z.string(),
  /** Empty in a record that came from another phone: values never leave a device. */
  value: z.string()
});

const stepSchema = z.object({
  ...child,
  step: z.enum(STEP_NAMES),
  at: moment,
  ok: z.boolean(),
  /** A fact that reads the same in every language, or the problem's code when `ok` is false. */
  detail: z.optional(z.string())
});

const verificationSchema = z.object({
  ...child,
  at: moment,
  /** `stored` is Re-verify, which checks the archive's own copy. */
  subject: z.enum(['picked', 'stored']),
  /** Empty when the stored copy was missing. */
  checkedSha256: z.union([sha256, z.literal('')]),
  outcome: z.enum(OUTCOMES),
  extractedPayload: z.optional(payload)
});

const reportExportSchema = z.object({
  ...child,
  at: moment,
  format: z.enum(REPORT_FORMATS),
  includedDeviceCode: z.boolean(),
  deviceCode: z.optional(z.string())
});

/** What the final inspection found in the output's bytes. */
const inspectionSchema = z.object({
  kept: z.array(z.enum(KEPT_BLOCKS)),
  location: z.enum(LOCATION_STATES)
});

/** A record with every row that belongs to it: the unit that is stored and deleted. */
export const archiveEntrySchema = z.object({
  record: imageRecordSchema,
  removedTags: z.array(removedTagSchema),
  steps: z.array(stepSchema),
  verifications: z.array(verificationSchema),
  exports: z.array(reportExportSchema),
  inspection: z.optional(inspectionSchema)
});

export type SourceKind = (typeof SOURCE_KINDS)[number];
export type StepName = (typeof STEP_NAMES)[number];
export type Outcome = (typeof OUTCOMES)[number];
export type ReportFormat = (typeof REPORT_FORMATS)[number];
export type ImageRecord = z.infer<typeof imageRecordSchema>;
export type FinishedRecord = z.infer<typeof finishedRecordSchema>;
export type RemovedTag = z.infer<typeof removedTagSchema>;
export type ProcessingStep = z.infer<typeof stepSchema>;
export type Verification = z.infer<typeof verificationSchema>;
export type ReportExport = z.infer<typeof reportExportSchema>;
export type Inspection = z.infer<typeof inspectionSchema>;
export type ArchiveEntry = z.infer<typeof archiveEntrySchema>;
