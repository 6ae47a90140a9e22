import type { ReactElement } from 'react';
import { Page } from '@/components/Page';
import { EmptyState, HomeButton } from '@/components/States';
import { useWords } from '@/contexts/DisplayContext';

export default function NotFound(): ReactElement {
  const { common } = useWords();
  return (
    <Page>
      <EmptyState icon="compass-outline" title={common.lost} advice={common.lostAdvice}>
        <HomeButton />
      </EmptyState>
    </Page>
  );
}
