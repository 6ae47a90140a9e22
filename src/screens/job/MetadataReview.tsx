import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { RowGroup, ToggleRow } from '@/components/Rows';
import { Section } from '@/components/Section';
import { useWords } from '@/contexts/DisplayContext';
import { isQueue, type Chosen } from '@/contexts/jobBoard';
import { useJobStep } from '@/contexts/JobContext';
import { useServices } from '@/contexts/ServicesContext';
import { useGlances } from '@/contexts/useGlances';
import { useLoaded } from '@/contexts/useLoaded';
import { usePhotoJob } from '@/contexts/usePhotoJob';
import { canKeepQuality, clean } from '@/jobs/clean';
import { makePreview } from '@/jobs/preview';
import type { Photo } from '@/types/job';
import { turnedSize } from '@/types/picture';
import { ChosenPhotos } from './ChosenPhotos';
import { NothingChosen } from './Import';
import { JOB_ICONS } from './JobCards';
import { JobFooter } from './JobFooter';
import { MarkedNotice } from './MarkedNotice';
import { ManyPhotosHero, PhotoHero } from './PhotosHero';
import { LocationSection, TagSections } from './TagSections';

export default function MetadataReview(): ReactElement {
  const chosen = useJobStep('review');
  return chosen ? <Review chosen={chosen} /> : <NothingChosen kind="clean" />;
}

/** The photo in its stored pixel order, as it comes out with Keep orientation off. */
function UnturnedHero({ photo }: { photo: Photo }): ReactElement {
  const services = useServices();
  const { value, problem } = useLoaded(
    useCallback(
      signal => makePreview(services, photo, { keepOrientation: false }, { signal }),
      [photo, services]
    )
  );
  return (
    <PhotoHero
      photo={photo}
      preview={problem ? null : value}
      size={turnedSize(photo, photo.orientation)}
    />
  );
}

function Review({ chosen }: { chosen: Chosen<Photo> }): ReactElement {
  const services = useServices();
  const { review } = useWords();
  const { intakes: photos, refused } = chosen;
  const job = usePhotoJob('clean', chosen);
  const glances = useGlances(photos, job.busy);
  const [keepOrientation, setKeepOrientation] = useState(true);
  const [lossless, setLossless] = useState(false);

  const lone = isQueue(chosen) ? undefined : photos[0];
  const marked = photos.filter(photo => glances[photo.id]?.marked).length;
  const keepable = photos.filter(photo => canKeepQuality(photo, keepOrientation)).length;
  const partly = keepable ? review.losslessSome(keepable, photos.length) : review.losslessNone;
  const start = (): void =>
    job.start((photo, run) => clean(services, photo, { keepOrientation, lossless }, run));

  return (
    <Page
      footer={
        <JobFooter job={job}>
          <Button icon={JOB_ICONS.clean} label={review.clean(photos.length)} onPress={start} />
        </JobFooter>
      }
    >
      {!lone ? (
        <ManyPhotosHero photos={photos} refused={refused.length} />
      ) : keepOrientation || lone.orientation === 1 ? (
        <PhotoHero photo={lone} preview={glances[lone.id]?.preview} />
      ) : (
        <UnturnedHero photo={lone} />
      )}
      {lone && <LocationSection review={lone.review} />}
      <MarkedNotice marked={marked} total={photos.length} />
      <Section bare title={review.options} icon="options-outline">
        <RowGroup>
          <ToggleRow
            icon="phone-portrait-outline"
            label={review.keepOrientation}
            hint={review.keepOrientationHint}
            value={keepOrientation}
            onChange={setKeepOrientation}
            disabled={job.busy}
          />
          <ToggleRow
            icon="diamond-outline"
            label={review.lossless}
            hint={keepable === photos.length ? review.losslessHint : partly}
            value={lossless && keepable > 0}
            onChange={setLossless}
            disabled={job.busy || !keepable}
          />
        </RowGroup>
      </Section>
      {lone ? (
        <TagSections review={lone.review} />
      ) : (
        <ChosenPhotos photos={photos} refused={refused} glances={glances} />
      )}
    </Page>
  );
}
