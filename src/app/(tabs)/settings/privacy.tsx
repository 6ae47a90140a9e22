export { Privacy as default } from '@/screens/settings/Help';
