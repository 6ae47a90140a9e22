export { default } from '@/screens/settings/SettingsStack';

export const unstable_settings = { anchor: 'index' };
