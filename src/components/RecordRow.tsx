import type { ReactElement } from 'react';
import { useLanguage } from '@/contexts/DisplayContext';
import { formatDate } from '@/lang/units';
import type { ImageRecord } from '@/types/record';
import { PhotoRow } from './PhotoRow';
import { RecordBadges } from './StatusBadges';
import type { TappableProps } from './Tappable';

export function RecordRow({
  record,
  ...button
}: Omit<TappableProps, 'children'> & { record: ImageRecord }): ReactElement {
  const date = formatDate(record.createdAt, useLanguage());
  return (
    <PhotoRow
      picture={record.status === 'done' ? record.thumbPath : null}
      name={record.originalName}
      detail={record.ownerText ? `${date} · ${record.ownerText}` : date}
      badges={<RecordBadges record={record} />}
      {...button}
    />
  );
}
