import { router } from 'expo-router';

export function reviewChanges(): void {
  router.push('/changes');
}
