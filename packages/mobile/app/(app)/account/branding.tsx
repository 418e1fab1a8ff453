export { BrandingScreen as default } from '@/components/profile/BrandingScreen';
