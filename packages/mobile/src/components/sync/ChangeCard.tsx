import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Chip, Column, Row, Text, type ButtonVariant } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useRecord, useServerCopy } from '@/hooks/useRecord';
import { isChangeOf, type Change } from '@/offline/outbox/entries';
import { conflictOf } from '@/offline/pending-view';
import { remediesFor, type Remedy } from '@/offline/remedies';
import { Comparison } from './Comparison';
import { useChangeStatus } from './useChangeStatus';
import { useFacts } from './useFacts';
import { useRemedy } from './useRemedy';

function Heading({ change: { kind, record } }: { change: Change }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const format = useFormat();
  const [title, subtitle] =
    'lines' in record
      ? [
          record.client_name ?? t('noClient'),
          `${t(`common:types.${record.type}`)} · ${format.money(record.total_cents, record.currency)}`,
        ]
      : [record.name, t(kind === 'client' ? 'kinds.client' : 'kinds.service')];

  return (
    <Column gap="none">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text variant="caption" color="secondary">
        {subtitle}
      </Text>
    </Column>
  );
}

function variantOf(remedy: Remedy, index: number): ButtonVariant {
  if (remedy === 'discard' || remedy === 'delete_anyway') return 'dangerGhost';
  return index === 0 ? 'primary' : 'secondary';
}

function Resolution({ change }: { change: Change }): ReactElement {
  const { t } = useTranslation(['sync', 'validation']);
  const { kind, record, refusal } = change;
  const factsOf = useFacts();
  const remedy = useRemedy(change);
  // Asks for the record again, so that the choice is made on the latest copy.
  useRecord(kind, record.id);
  const serverCopy = useServerCopy(kind, record.id);

  const facts = factsOf(kind, record);
  const remedies = remediesFor(change);
  const isLinked = isChangeOf('document', change) && change.record.source_quote_id !== null;

  return (
    <>
      {Object.entries(refusal?.fields ?? {}).map(([path, problem]) => {
        const field = facts.find((fact) => `${path}.`.startsWith(`${fact.path}.`));
        return (
          <Text key={path} variant="caption" color="danger">
            {[field?.label, t(`validation:${problem}`)].filter(Boolean).join(' · ')}
          </Text>
        );
      })}
      {conflictOf(change) && serverCopy && (
        <Comparison mine={facts} theirs={factsOf(kind, serverCopy)} />
      )}
      {isLinked && remedies.includes('keep_as_new') && (
        <Text variant="caption" color="secondary">
          {t('unlinked')}
        </Text>
      )}
      <Column gap="sm">
        {remedies.map((choice, index) => (
          <Button
            key={choice}
            label={t(`remedies.${choice}`)}
            variant={variantOf(choice, index)}
            compact
            disabled={remedy.isPending}
            onPress={() => remedy.mutate(choice)}
          />
        ))}
      </Column>
    </>
  );
}

export function ChangeCard({ change }: { change: Change }): ReactElement {
  const { explanation, ...chip } = useChangeStatus()(change);
  return (
    <Card stripe={chip.tone} testID="change">
      <Row>
        <Chip {...chip} />
      </Row>
      <Heading change={change} />
      <Text>{explanation}</Text>
      {change.refusal && <Resolution change={change} />}
    </Card>
  );
}
