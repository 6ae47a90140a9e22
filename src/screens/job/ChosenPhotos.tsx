import { memo, useState, type ReactElement } from 'react';
import { PhotoList, PhotoRow } from '@/components/PhotoRow';
import { Badge } from '@/components/Pills';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { LocationBadge, RECORD_LOOKS } from '@/components/StatusBadges';
import { useWords } from '@/contexts/DisplayContext';
import type { Refusal } from '@/contexts/jobBoard';
import type { Glance, Glances } from '@/contexts/useGlances';
import type { Photo } from '@/types/job';
import { LocationSection, TagSections } from './TagSections';

interface RowProps {
  photo: Photo;
  glance?: Glance;
  onOpen(photo: Photo): void;
}

const ChosenRow = memo(function ChosenRow({ photo, glance, onOpen }: RowProps): ReactElement {
  const { review } = useWords();
  return (
    <PhotoRow
      picture={glance?.preview ?? null}
      name={photo.name}
      onPress={() => onOpen(photo)}
      badges={
        <>
          <LocationBadge state={photo.review.location} />
          {glance?.marked && <Badge {...RECORD_LOOKS.watermarked} label={review.markedBadge} />}
        </>
      }
    />
  );
});

interface Props {
  photos: Photo[];
  refused: Refusal[];
  glances: Glances;
}

/** The photos of a queue. Each opens its own tags. */
export function ChosenPhotos({ photos, refused, glances }: Props): ReactElement {
  const { batch } = useWords();
  const [opened, setOpened] = useState<Photo>();
  return (
    <Section bare title={batch.photos} icon="images-outline">
      <PhotoList refused={refused}>
        {photos.map(photo => (
          <ChosenRow key={photo.id} photo={photo} glance={glances[photo.id]} onOpen={setOpened} />
        ))}
      </PhotoList>
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(undefined)}>
          <LocationSection review={opened.review} />
          <TagSections review={opened.review} />
        </Sheet>
      )}
    </Section>
  );
}
