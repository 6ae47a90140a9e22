export { Faq as default } from '@/screens/settings/Help';
