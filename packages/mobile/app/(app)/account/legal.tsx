export { LegalScreen as default } from '@/components/profile/LegalScreen';
