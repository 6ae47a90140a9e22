import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { DiscardQuestion } from '@/components/DiscardQuestion';
import { Page } from '@/components/Page';
import { TextField } from '@/components/TextField';
import { useWords } from '@/contexts/DisplayContext';
import { isQueue, type Chosen } from '@/contexts/jobBoard';
import { useJobStep } from '@/contexts/JobContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useServices } from '@/contexts/ServicesContext';
import { useGlances } from '@/contexts/useGlances';
import { usePhotoJob } from '@/contexts/usePhotoJob';
import { protect, protectUnasked } from '@/jobs/protect';
import type { Photo } from '@/types/job';
import { NOTE_LIMIT, OWNER_LIMIT, protectOptionsSchema } from '@/types/options';
import { ChosenPhotos } from './ChosenPhotos';
import { NothingChosen } from './Import';
import { JOB_ICONS } from './JobCards';
import { JobFooter } from './JobFooter';
import { ManyPhotosHero, PhotoHero } from './PhotosHero';
import { FormatField, StepFields } from './ProtectFields';

export default function ProtectOptions(): ReactElement {
  const chosen = useJobStep('protect');
  return chosen ? <Form chosen={chosen} /> : <NothingChosen kind="protect" />;
}

function Form({ chosen }: { chosen: Chosen<Photo> }): ReactElement {
  const services = useServices();
  const words = useWords().protect;
  const { defaultOwner, defaultFormat } = usePreferences().preferences;
  const { intakes: photos, refused } = chosen;
  const job = usePhotoJob('protect', chosen);
  const glances = useGlances(photos, job.busy);
  const {
    control,
    handleSubmit,
    formState: { dirtyFields }
  } = useForm({
    mode: 'onChange',
    resolver: zodResolver(protectOptionsSchema),
    defaultValues: {
      ownerText: defaultOwner,
      strip: true,
      watermark: true,
      format: defaultFormat,
      note: ''
    }
  });

  const lone = isQueue(chosen) ? undefined : photos[0];
  const marked =
    job.problem?.code === 'already-marked' || photos.every(photo => glances[photo.id]?.marked);
  const submit = handleSubmit(options => {
    Keyboard.dismiss();
    const settled = { ...options, watermark: options.watermark && !marked };
    job.start((photo, run) => (lone ? protect : protectUnasked)(services, photo, settled, run));
  });

  return (
    <Page
      footer={
        <JobFooter job={job}>
          <Button
            icon={JOB_ICONS.protect}
            label={words.run(photos.length)}
            onPress={() => void submit()}
          />
        </JobFooter>
      }
    >
      {lone ? (
        <PhotoHero photo={lone} preview={glances[lone.id]?.preview} pictureVariant="small" />
      ) : (
        <ManyPhotosHero photos={photos} refused={refused.length} />
      )}
      <TextField
        control={control}
        name="ownerText"
        label={words.owner}
        hint={words.ownerHint}
        limit={OWNER_LIMIT}
        readOnly={job.busy}
        autoCorrect={false}
        returnKeyType="done"
      />
      <StepFields
        control={control}
        disabled={job.busy}
        marked={marked}
        located={photos.some(photo => photo.review.location === 'found')}
      />
      <FormatField control={control} disabled={job.busy} />
      <TextField
        control={control}
        name="note"
        label={words.note}
        limit={NOTE_LIMIT}
        readOnly={job.busy}
        multiline
      />
      {!lone && <ChosenPhotos photos={photos} refused={refused} glances={glances} />}
      <DiscardQuestion typed={!job.outcome && !!(dirtyFields.ownerText || dirtyFields.note)} />
    </Page>
  );
}
