export { SelectionScreen as default } from '@/components/documents/SelectionScreen';
