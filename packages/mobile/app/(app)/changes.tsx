export { ChangesScreen as default } from '@/components/sync/ChangesScreen';
