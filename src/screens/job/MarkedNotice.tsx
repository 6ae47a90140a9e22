import { useCallback, useState, type ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { useWords } from '@/contexts/DisplayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLoaded } from '@/contexts/useLoaded';
import { countEarlierMarks } from '@/jobs/earlierMarks';
import type { FinishedRecord } from '@/types/record';

export function MarkedNotice({
  marked,
  total
}: {
  marked: number;
  total: number;
}): ReactElement | null {
  const { review } = useWords();
  const title = total > 1 ? review.markedMany(marked) : review.marked;
  return marked ? <Notice tone="caution" title={title} advice={review.markedAdvice} /> : null;
}

/** A quick tap on Clean comes before the review's search ends, so the result looks again. */
export function EarlierMarksNotice({ records }: { records: FinishedRecord[] }): ReactElement {
  const services = useServices();
  // A record's output never changes, so the records of the first render are searched, once.
  const [searched] = useState(records);
  const { value = 0 } = useLoaded(
    useCallback(signal => countEarlierMarks(services, searched, { signal }), [searched, services])
  );
  return <MarkedNotice marked={value} total={searched.length} />;
}
