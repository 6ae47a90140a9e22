export { default } from '@/screens/job/ProtectOptions';
