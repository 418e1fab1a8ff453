export { DefaultsScreen as default } from '@/components/profile/DefaultsScreen';
