export { default } from '@/screens/verify/VerifyResult';
