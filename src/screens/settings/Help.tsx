import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Hero } from '@/components/Hero';
import { Logo } from '@/components/Logo';
import { Page } from '@/components/Page';
import { Card } from '@/components/Section';
import { useWords } from '@/contexts/DisplayContext';
import { useServices } from '@/contexts/ServicesContext';
import { APP_NAME } from '@/lang';
import { space } from '@/theme';

function Topics({ topics }: { topics: { title: string; text: string }[] }): ReactElement {
  return (
    <View style={styles.topics}>
      {topics.map(({ title, text }) => (
        <Card key={title} style={styles.topic}>
          <AppText kind="strong" role="heading">
            {title}
          </AppText>
          <AppText ink="muted">{text}</AppText>
        </Card>
      ))}
    </View>
  );
}

export function Faq(): ReactElement {
  return (
    <Page>
      <Topics topics={Object.values(useWords().faq.topics)} />
    </Page>
  );
}

export function Privacy(): ReactElement {
  return (
    <Page>
      <Topics topics={Object.values(useWords().privacy.topics)} />
    </Page>
  );
}

export function About(): ReactElement {
  const { about, report } = useWords();
  const { appVersion } = useServices().shell;
  return (
    <Page>
      <Hero lead={<Logo side={80} />} title={APP_NAME} text={about.version(appVersion)} />
      <Topics
        topics={[
          { title: about.offline, text: about.offlineStatement },
          { title: about.disclaimer, text: report.disclaimer }
        ]}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ topics: { gap: space.md }, topic: { gap: space.xs } });
