export { default } from '@/screens/job/Results';
