export { default } from '@/screens/record/RecordDetail';
