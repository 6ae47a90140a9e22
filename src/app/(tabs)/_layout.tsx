export { default } from '@/screens/MainTabs';
