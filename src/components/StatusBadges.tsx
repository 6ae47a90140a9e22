import type { ReactElement } from 'react';
import { useWords } from '@/contexts/DisplayContext';
import type { Words } from '@/lang';
import type { LocationState } from '@/types/metadata';
import type { ImageRecord } from '@/types/record';
import type { Look } from './Icon';
import { Badge } from './Pills';

type RecordState = keyof Words['archive']['badges'];

export const RECORD_LOOKS: Record<RecordState, Look> = {
  cleaned: { icon: 'sparkles', tone: 'good' },
  watermarked: { icon: 'shield-checkmark', tone: 'primary' },
  fingerprinted: { icon: 'finger-print', tone: 'muted' },
  processing: { icon: 'time', tone: 'caution' },
  failed: { icon: 'alert-circle', tone: 'danger' }
};

export const LOCATION_LOOKS: Record<LocationState, Look> = {
  found: { icon: 'location', tone: 'danger' },
  blank: { icon: 'help-circle', tone: 'caution' },
  unreadable: { icon: 'help-circle', tone: 'caution' },
  none: { icon: 'checkmark-circle', tone: 'good' }
};

export const CHECK_LOOKS: Record<keyof Words['report']['checks'], Look> = {
  exact: { icon: 'checkmark-circle', tone: 'good' },
  watermark_modified: { icon: 'shield-half', tone: 'caution' },
  watermark_match: { icon: 'shield-checkmark', tone: 'primary' },
  none: { icon: 'remove-circle-outline', tone: 'muted' },
  intact: { icon: 'checkmark-circle', tone: 'good' },
  changed: { icon: 'alert-circle', tone: 'danger' },
  missing: { icon: 'help-circle', tone: 'caution' }
};

function statesOf(record: ImageRecord): RecordState[] {
  if (record.status !== 'done') return [record.status];
  const states = (['watermarked', 'cleaned'] as const).filter(state => record[state]);
  return states.length ? states : ['fingerprinted'];
}

export function RecordBadges({
  record,
  large
}: {
  record: ImageRecord;
  large?: boolean;
}): ReactElement[] {
  const { badges } = useWords().archive;
  return statesOf(record).map(state => (
    <Badge key={state} {...RECORD_LOOKS[state]} label={badges[state]} large={large} />
  ));
}

export function LocationBadge({
  state,
  large
}: {
  state: LocationState;
  large?: boolean;
}): ReactElement {
  return (
    <Badge
      {...LOCATION_LOOKS[state]}
      label={useWords().review.location[state].badge}
      large={large}
    />
  );
}
