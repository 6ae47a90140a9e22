import { useState, type ReactElement, type ReactNode } from 'react';
import { useWords } from '@/contexts/DisplayContext';
import { Choice } from './Pills';

/** The two-pill switch of a result screen. Its children are the summary. */
export function TwoViews({
  children,
  details
}: {
  children: ReactNode;
  details: ReactNode;
}): ReactElement {
  const { common } = useWords();
  const [view, setView] = useState<'summary' | 'details'>('summary');
  const options = { summary: common.summary, details: common.details };
  return (
    <>
      <Choice kind="tabs" label={common.view} options={options} value={view} onChange={setView} />
      {view === 'summary' ? children : details}
    </>
  );
}
