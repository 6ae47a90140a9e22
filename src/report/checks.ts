import type { CheckKind } from '@/lang/en/report';
import type { Verification } from '@/types/record';

/** What a verification found: its outcome for a picked file, the copy's state for Re-verify. */
export function checkKind({ subject, outcome, checkedSha256 }: Verification): CheckKind {
  if (subject === 'picked') return outcome;
  if (checkedSha256 === '') return 'missing';
  return outcome === 'exact' ? 'intact' : 'changed';
}
