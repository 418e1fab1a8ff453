export { NumberingScreen as default } from '@/components/profile/NumberingScreen';
