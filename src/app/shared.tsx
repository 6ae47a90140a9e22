export { default } from '@/screens/job/Shared';
