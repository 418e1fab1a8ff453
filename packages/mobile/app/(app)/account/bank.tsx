export { BankScreen as default } from '@/components/profile/BankScreen';
