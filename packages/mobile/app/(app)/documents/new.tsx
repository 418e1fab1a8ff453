export { NewDocumentScreen as default } from '@/components/compose/NewDocumentScreen';
