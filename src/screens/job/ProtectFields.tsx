import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { Choice } from '@/components/Pills';
import { RowGroup, ToggleRow } from '@/components/Rows';
import { Section } from '@/components/Section';
import { useWords } from '@/contexts/DisplayContext';
import type { ProtectOptions } from '@/types/options';

interface Props {
  control: Control<ProtectOptions>;
  disabled: boolean;
}

interface StepProps extends Props {
  /** The photo already carries a watermark, so it cannot take one. */
  marked: boolean;
  located: boolean;
}

export function StepFields({ control, disabled, marked, located }: StepProps): ReactElement {
  const { protect, problems } = useWords();
  const { value: strip, onChange: setStrip } = useController({ control, name: 'strip' }).field;
  const { value: watermark, onChange: setWatermark } = useController({
    control,
    name: 'watermark'
  }).field;
  return (
    <Section bare title={protect.steps} icon="options-outline">
      <RowGroup>
        <ToggleRow
          icon="sparkles-outline"
          label={protect.strip}
          hint={protect.stripHint}
          value={strip}
          onChange={setStrip}
          disabled={disabled}
        />
        {!strip && (
          <Notice
            flush
            tone={located ? 'danger' : 'caution'}
            title={located ? protect.keepsLocation : protect.keeps}
            advice={protect.keepsAdvice}
          />
        )}
        <ToggleRow
          icon="shield-checkmark-outline"
          label={protect.watermark}
          hint={protect.watermarkHint}
          value={watermark && !marked}
          onChange={setWatermark}
          disabled={disabled || marked}
        />
        {marked && <Notice flush tone="caution" {...problems['already-marked']} />}
        <ToggleRow
          icon="finger-print-outline"
          label={protect.fingerprint}
          hint={protect.fingerprintHint}
          value
          disabled
        />
      </RowGroup>
    </Section>
  );
}

export function FormatField({ control, disabled }: Props): ReactElement {
  const { protect } = useWords();
  const { value, onChange } = useController({ control, name: 'format' }).field;
  return (
    <Section bare title={protect.format} icon="document-outline">
      <Choice
        label={protect.format}
        options={protect.formats}
        value={value}
        onChange={onChange}
        disabled={disabled}
      />
      {value === 'jpeg' ? (
        <Notice tone="caution" title={protect.jpegWarning} advice={protect.jpegAdvice} />
      ) : (
        <AppText kind="small" ink="muted">
          {protect.pngHint}
        </AppText>
      )}
    </Section>
  );
}
