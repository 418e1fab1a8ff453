import type { DraftContext } from '@/draft/open-draft';
import { useLanguage } from '@/i18n';
import { useProfile } from './useProfile';
import { useToday } from './useToday';

export function useDraftContext(): DraftContext {
  return { profile: useProfile(), today: useToday(), language: useLanguage() };
}
