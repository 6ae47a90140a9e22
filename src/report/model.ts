import type { CheckKind } from '@/lang/en/report';
import { TAG_GROUPS, type TagGroup } from '@/types/metadata';
import type { InputFormat, OutputFormat, Size } from '@/types/picture';
import type {
  ArchiveEntry,
  ImageRecord,
  Inspection,
  Outcome,
  StepName,
  Verification
} from '@/types/record';
import type { Language } from '@/types/settings';
import { checkKind } from './checks';
import { WORDS } from './words';

/** All that a report says. The JSON report is this object; docs/reports.md describes its fields. */
export interface Report {
  kind: 'stillseal-report';
  version: 1;
  exportedAt: string;
  appVersion: string;
  language: Language;
  record: {
    id: string;
    createdAt: string;
    status: ImageRecord['status'];
    ownerText: string | null;
    originalName?: string;
    note?: string;
  };
  image: Size;
  original: { format: InputFormat; sha256: string };
  output: { format: OutputFormat; bytes: number; sha256: string } | null;
  watermark: { id: string | null; payload: string | null } | null;
  metadata: {
    cleaned: boolean;
    removed: { group: TagGroup; count: number }[];
    inspection: Inspection | null;
  };
  steps: { step: StepName; at: string; ok: boolean; detail: string | null }[];
  verifications: {
    at: string;
    subject: Verification['subject'];
    outcome: Outcome;
    result: CheckKind;
    checkedSha256: string | null;
    extractedPayload: string | null;
  }[];
  deviceCode?: string;
  disclaimer: string;
}

interface Occasion {
  exportedAt: string;
  appVersion: string;
  language: Language;
  withNameAndNote: boolean;
  deviceCode?: string;
}

/** Names each field that goes in, so that one added to the archive never leaves by accident. */
export function buildReport(entry: ArchiveEntry, occasion: Occasion): Report {
  const { record } = entry;
  const { exportedAt, appVersion, language, withNameAndNote, deviceCode } = occasion;
  return {
    kind: 'stillseal-report',
    version: 1,
    exportedAt,
    appVersion,
    language,
    record: {
      id: record.id,
      createdAt: record.createdAt,
      status: record.status,
      ownerText: record.ownerText ?? null,
      ...(withNameAndNote && { originalName: record.originalName, note: record.note })
    },
    image: { width: record.width, height: record.height },
    original: { format: record.format, sha256: record.originalSha256 },
    output:
      record.status === 'done'
        ? { format: record.outputFormat, bytes: record.bytes, sha256: record.outputSha256 }
        : null,
    watermark: record.watermarked
      ? { id: record.watermarkId ?? null, payload: record.watermarkPayload ?? null }
      : null,
    metadata: {
      cleaned: record.cleaned,
      removed: countRemoved(entry),
      inspection: entry.inspection ?? null
    },
    steps: entry.steps.map(({ step, at, ok, detail }) => ({
      step,
      at,
      ok,
      detail: detail ?? null
    })),
    verifications: entry.verifications.map(check => ({
      at: check.at,
      subject: check.subject,
      outcome: check.outcome,
      result: checkKind(check),
      checkedSha256: check.checkedSha256 || null,
      extractedPayload: check.extractedPayload ?? null
    })),
    deviceCode,
    disclaimer: WORDS[language].disclaimer
  };
}

function countRemoved({ removedTags }: ArchiveEntry): Report['metadata']['removed'] {
  return TAG_GROUPS.map(group => ({
    group,
    count: removedTags.filter(tag => tag.group === group).length
  })).filter(({ count }) => count > 0);
}

export const reportJson = (report: Report): string => `${JSON.stringify(report, null, 2)}\n`;
