export { SignedInStack as default } from '@/components/navigation/SignedInStack';

// A screen opened by a link still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };
