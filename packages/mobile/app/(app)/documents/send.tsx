export { SendScreen as default } from '@/components/send/SendScreen';
