export { BusinessScreen as default } from '@/components/profile/BusinessScreen';
