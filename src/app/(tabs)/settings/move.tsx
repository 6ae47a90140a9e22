export { default } from '@/screens/settings/Move';
