import { router } from 'expo-router';
import type { DocumentListFilter } from '@/hooks/useDocuments';

export function openDocument(id: string): void {
  router.push({ pathname: '/documents/[id]', params: { id } });
}

export function openSelection(params: DocumentListFilter): void {
  router.push({ pathname: '/documents/list', params });
}

/** Goes back to the editor if it is underneath, and otherwise opens it in this screen's place. */
export function returnToEditor({ id }: { id: string }, field?: string): void {
  router.dismissTo({ pathname: '/documents/edit', params: { id, ...(field && { field }) } });
}
