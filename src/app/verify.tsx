export { default } from '@/screens/verify/Verify';
