import type { ReactElement } from 'react';
import { Chip, Column, Text } from '@/components/ui';
import { useChangeStatus } from './useChangeStatus';
import { useVisibleChange } from './useVisibleChange';

/** The badge in words, for the accessible label of a row, which hides the row's own text. */
export function useSyncLabel(id: string): string | undefined {
  const change = useVisibleChange(id);
  const statusOf = useChangeStatus();
  return change && statusOf(change).label;
}

/** For the row of a document, client or service. It shows nothing once the record has synced. */
export function SyncBadge({ id }: { id: string }): ReactElement | null {
  const change = useVisibleChange(id);
  const statusOf = useChangeStatus();
  if (!change) return null;

  const { explanation, ...chip } = statusOf(change);
  return (
    <Column gap="xs" align="flex-start">
      <Chip {...chip} />
      {change.refusal && (
        <Text variant="caption" color="danger">
          {explanation}
        </Text>
      )}
    </Column>
  );
}
