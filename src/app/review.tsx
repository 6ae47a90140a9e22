export { default } from '@/screens/job/MetadataReview';
