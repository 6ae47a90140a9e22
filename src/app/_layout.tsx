export { default, ErrorBoundary } from '@/screens/Launch';

// A screen that is opened by a link still has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };
