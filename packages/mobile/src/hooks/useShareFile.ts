import { useMemo } from 'react';
import { createShareSheet } from '@/lib/share-sheet';
import type { ShareSheet } from '@/lib/share-sheet.types';
import { useProfile } from './useProfile';

export function useShareFile(): ShareSheet {
  const { id } = useProfile();
  return useMemo(() => createShareSheet(id), [id]);
}
