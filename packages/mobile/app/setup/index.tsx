export { SetupScreen as default } from '@/components/profile/SetupScreen';
