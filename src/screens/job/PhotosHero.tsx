import type { ReactElement } from 'react';
import { Hero } from '@/components/Hero';
import { RoundIcon } from '@/components/Icon';
import { Picture, type PictureVariant } from '@/components/Picture';
import { Badge } from '@/components/Pills';
import { LOCATION_LOOKS, LocationBadge } from '@/components/StatusBadges';
import { useLanguage, useWords } from '@/contexts/DisplayContext';
import { formatBytes, formatSize } from '@/lang/units';
import type { Photo } from '@/types/job';
import type { LocationState } from '@/types/metadata';
import type { Size } from '@/types/picture';

interface Props {
  photo: Photo;
  preview: string | null | undefined;
  /** The size that will come out, if it is not the upright one. */
  size?: Size;
  pictureVariant?: PictureVariant;
}

export function PhotoHero({ photo, preview, size = photo, pictureVariant }: Props): ReactElement {
  const facts = [
    formatSize(size),
    photo.format.toUpperCase(),
    formatBytes(photo.bytes, useLanguage())
  ];
  return (
    <Hero
      titleIsName
      lead={<Picture path={preview} size={size} variant={pictureVariant} />}
      title={photo.name}
      text={facts.join(' · ')}
      badges={<LocationBadge large state={photo.review.location} />}
    />
  );
}

export function ManyPhotosHero({
  photos,
  refused
}: {
  photos: Photo[];
  refused: number;
}): ReactElement {
  const { batch } = useWords();
  const having = (...states: LocationState[]): number =>
    photos.filter(photo => states.includes(photo.review.location)).length;
  const located = having('found');
  const unsure = having('blank', 'unreadable');
  return (
    <Hero
      lead={<RoundIcon {...LOCATION_LOOKS[located ? 'found' : unsure ? 'unreadable' : 'none']} />}
      title={batch.located(located, photos.length)}
      badges={
        unsure + refused > 0 && (
          <>
            {unsure > 0 && (
              <Badge large {...LOCATION_LOOKS.unreadable} label={batch.unsure(unsure)} />
            )}
            {refused > 0 && (
              <Badge large icon="alert-circle" tone="danger" label={batch.refused(refused)} />
            )}
          </>
        )
      }
    />
  );
}
