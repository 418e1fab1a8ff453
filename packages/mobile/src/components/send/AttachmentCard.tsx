import type { BillingDocument } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useDocumentName } from '@/components/documents/useDocumentName';
import { Card, Column, IconDisc, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

/** What is about to go out, to whom, and for how much. */
export function AttachmentCard({ document }: { document: BillingDocument }): ReactElement {
  const format = useFormat();
  const { kind, client } = useDocumentName(document);
  return (
    <Card testID="attachment">
      <Row>
        <IconDisc name="document-attach-outline" />
        <Column gap="none" fill>
          <Text variant="strong" numberOfLines={2}>
            {client}
          </Text>
          <Row wrap gap="xs" justify="space-between">
            <Text
              variant="caption"
              color="secondary"
            >{`${kind} · ${document.number ?? 'PDF'}`}</Text>
            <Text variant="strong" tabular>
              {format.money(document.total_cents, document.currency)}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
