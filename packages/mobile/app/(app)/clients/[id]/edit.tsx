export { ClientFormScreen as default } from '@/components/clients/ClientFormScreen';
