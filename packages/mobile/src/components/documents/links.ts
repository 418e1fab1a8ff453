import { router } from 'expo-router';
import type { DocumentListFilter } from '@/hooks/useDocuments';

export function openDocument(id: string): void {
  router.push({ pathname: '/documents/[id]', params: { id } });
}

export function openSelection(params: DocumentListFilter): void {
  router.push({ pathname: '/documents/list', params });
}
