import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Folded } from '@/components/Folded';
import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Fact, Section } from '@/components/Section';
import { LOCATION_LOOKS } from '@/components/StatusBadges';
import { useLanguage, useWords } from '@/contexts/DisplayContext';
import { tagWords } from '@/metadata/words';
import { TAG_GROUPS, type Review, type Tag, type TagGroup } from '@/types/metadata';

const GROUP_ICONS: Record<TagGroup, IconName> = {
  location: 'location-outline',
  camera: 'camera-outline',
  date: 'calendar-outline',
  software: 'color-wand-outline',
  other: 'layers-outline'
};

function TagFacts({ tags }: { tags: Tag[] }): ReactElement {
  const language = useLanguage();
  return (
    <Folded items={tags}>
      {(tag, place) => {
        const { name, value } = tagWords(tag, language);
        return <Fact key={place} label={name} value={value || '–'} />;
      }}
    </Folded>
  );
}

export function LocationSection({ review: { location, tags } }: { review: Review }): ReactElement {
  const words = useWords();
  return (
    <Section
      title={words.report.groups.location}
      icon={GROUP_ICONS.location}
      tone={location === 'none' ? undefined : LOCATION_LOOKS[location].tone}
    >
      <TagFacts tags={tags.filter(tag => tag.group === 'location')} />
      <AppText kind="small">{words.review.location[location].advice}</AppText>
    </Section>
  );
}

/** Every group but Location. */
export function TagSections({
  review: { tags }
}: {
  review: Review;
}): ReactElement | (ReactElement | null)[] {
  const { review, report } = useWords();
  if (!tags.length)
    return <Notice tone="good" title={review.noTags} advice={review.noTagsAdvice} />;
  return TAG_GROUPS.filter(group => group !== 'location').map(group => {
    const members = tags.filter(tag => tag.group === group);
    return members.length ? (
      <Section key={group} title={report.groups[group]} icon={GROUP_ICONS[group]}>
        <TagFacts tags={members} />
      </Section>
    ) : null;
  });
}
