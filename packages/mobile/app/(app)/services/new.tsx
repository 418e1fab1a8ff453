export { ServiceFormScreen as default } from '@/components/services/ServiceFormScreen';
