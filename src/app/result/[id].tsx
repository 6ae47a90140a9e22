export { default } from '@/screens/job/Result';
