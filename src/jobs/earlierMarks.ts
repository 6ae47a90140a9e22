import type { Run } from '@/types/job';
import type { FinishedRecord } from '@/types/record';
import type { JobServices } from '@/types/services';
import { runEach } from './batch';
import { findMark } from './findMark';
import { claim, discard, examine } from './intake';

async function isMarked(services: JobServices, record: FinishedRecord, run: Run): Promise<boolean> {
  const intake = await claim(services, {
    name: record.originalName,
    source: record.sourceKind,
    claim: path => services.files.copy(record.outputPath, path)
  });
  try {
    return (await findMark(services, await examine(services, intake), run)) !== null;
  } finally {
    await discard(services, intake);
  }
}

/** How many of these outputs carry a watermark that their own job did not put there. */
export async function countEarlierMarks(
  services: JobServices,
  records: FinishedRecord[],
  run: Run
): Promise<number> {
  const unmarked = records.filter(record => !record.watermarked);
  const answers = await runEach(unmarked, record => isMarked(services, record, run), run);
  return answers.filter(answer => 'value' in answer && answer.value).length;
}
