import { deferredScreen } from '@/components/navigation/deferredScreen';

export default deferredScreen('NewDocumentScreen');
