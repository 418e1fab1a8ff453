import { router, type Href } from 'expo-router';

/** A screen opened by a link or a reload may have nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export type SendMode = 'resend' | 'remind' | 'share';

export function sendRoute(id: string, mode?: SendMode): Href {
  return { pathname: '/documents/send', params: mode ? { id, mode } : { id } };
}
