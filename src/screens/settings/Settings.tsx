import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { ProblemNotice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Choice } from '@/components/Pills';
import { ActionRow, ControlRow, RowGroup } from '@/components/Rows';
import { TextSheet } from '@/components/TextSheet';
import { useWords } from '@/contexts/DisplayContext';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useAction } from '@/contexts/useAction';
import { LANGUAGE_NAMES } from '@/lang';
import { space } from '@/theme';
import { defaultOwnerSchema, OWNER_LIMIT } from '@/types/options';
import type { Preferences } from '@/types/settings';
import { EraseSheet } from './EraseSheet';
import type { SettingsPage } from './SettingsStack';

interface PreferenceProps<Name extends keyof Preferences> {
  name: Name;
  icon: IconName;
  label: string;
  options: Record<Preferences[Name], string>;
}

function PreferenceRow<Name extends keyof Preferences>({
  name,
  icon,
  label,
  options
}: PreferenceProps<Name>): ReactElement {
  const { preferences, prefer } = usePreferences();
  const { attempt, problem } = useAction();
  return (
    <ControlRow icon={icon} label={label}>
      <Choice
        label={label}
        options={options}
        value={preferences[name]}
        onChange={value => attempt(() => prefer({ [name]: value }))}
      />
      <ProblemNotice problem={problem} />
    </ControlRow>
  );
}

function PageRow({ page, icon }: { page: SettingsPage; icon: IconName }): ReactElement {
  return (
    <ActionRow
      leadsOn
      icon={icon}
      label={useWords()[page].screen}
      onPress={() => router.navigate(`/settings/${page}`)}
    />
  );
}

export default function Settings(): ReactElement {
  const { settings, protect } = useWords();
  const { preferences, prefer } = usePreferences();
  const [sheet, setSheet] = useState<'owner' | 'erase'>();
  const close = (): void => setSheet(undefined);
  const languages = { system: settings.appearances.system, ...LANGUAGE_NAMES };
  return (
    <Page tab>
      <AppText kind="title" role="heading" style={styles.title}>
        {settings.screen}
      </AppText>
      <RowGroup title={settings.protect}>
        <ActionRow
          leadsOn
          icon="person-outline"
          label={settings.owner}
          hint={preferences.defaultOwner || settings.ownerNone}
          onPress={() => setSheet('owner')}
        />
        <PreferenceRow
          name="defaultFormat"
          icon="document-outline"
          label={settings.format}
          options={protect.formats}
        />
      </RowGroup>
      <RowGroup title={settings.display}>
        <PreferenceRow
          name="appearance"
          icon="moon-outline"
          label={settings.appearance}
          options={settings.appearances}
        />
        <PreferenceRow
          name="language"
          icon="language-outline"
          label={settings.language}
          options={languages}
        />
      </RowGroup>
      <RowGroup title={settings.data}>
        <PageRow page="move" icon="swap-horizontal-outline" />
        <ActionRow
          tone="danger"
          icon="trash-outline"
          label={settings.erase}
          onPress={() => setSheet('erase')}
        />
      </RowGroup>
      <RowGroup title={settings.help}>
        <PageRow page="faq" icon="help-circle-outline" />
        <PageRow page="privacy" icon="lock-closed-outline" />
        <PageRow page="licences" icon="code-slash-outline" />
        <PageRow page="about" icon="information-circle-outline" />
      </RowGroup>

      {sheet === 'erase' && <EraseSheet onClose={close} />}
      {sheet === 'owner' && (
        <TextSheet
          title={settings.owner}
          label={protect.owner}
          initial={preferences.defaultOwner}
          rules={defaultOwnerSchema}
          limit={OWNER_LIMIT}
          onSave={defaultOwner => prefer({ defaultOwner })}
          onClose={close}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ title: { marginTop: space.sm, marginBottom: -space.sm } });
