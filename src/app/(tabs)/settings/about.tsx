export { About as default } from '@/screens/settings/Help';
