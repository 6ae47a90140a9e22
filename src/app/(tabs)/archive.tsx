export { default } from '@/screens/archive/Archive';
