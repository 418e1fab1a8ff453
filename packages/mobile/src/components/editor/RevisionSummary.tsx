import type { AiDraft } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, IconDisc, Row, Text } from '@/components/ui';
import type { Draft, DraftLine } from '@/draft/draft';
import { readLine } from '@/draft/read-draft';
import type { Change, RevisedLineField, RevisedSetting, Revision } from '@/draft/revision';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDraft } from '@/hooks/useDraft';
import { useFormat } from '@/hooks/useFormat';
import { Anchor } from './Anchor';

const NOTHING = '—';
const MARKS = {
  added: { name: 'add', tone: 'success' },
  removed: { name: 'remove', tone: 'danger' },
  edited: { name: 'pencil', tone: 'accent' },
  setting: { name: 'options', tone: 'accent' },
  client: { name: 'person', tone: 'accent' },
} as const;

function contact({ name, email }: AiDraft['client']): string {
  return [name, email].filter(Boolean).join(', ') || NOTHING;
}

function ChangeRow({ change, revision }: { change: Change; revision: Revision }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const format = useFormat();
  const { before, after } = revision;

  function lineValue(line: DraftLine, field: RevisedLineField): string {
    const { input } = readLine(line, after.currency, true);
    if (field === 'unit') return t(`common:units.${line.unit}`);
    if (field === 'unit_price') return format.money(input.unit_price_cents, after.currency);
    if (field === 'vat_rate')
      return input.vat_bp === null ? t('lines.documentRate') : format.percent(input.vat_bp);
    return line[field];
  }

  function settingValue(draft: Draft, field: RevisedSetting): string {
    if (field === 'due_date') return format.day(draft.due_date);
    if (field === 'notes') return draft.notes || NOTHING;
    return `${draft[field]}\u00a0${field === 'vat_rate' ? '%' : t('settings.days')}`;
  }

  function describe(): [title: string, ...details: string[]] {
    switch (change.kind) {
      case 'added':
      case 'removed': {
        const { input } = readLine(change.line, after.currency, true);
        return [
          t(`change.${change.kind}`, { description: input.description }),
          format.pricing(input, after.currency),
        ];
      }
      case 'edited':
        return [
          change.line.description,
          ...change.fields.map((field) =>
            t('change.field', {
              field: t(`fields.${field}`),
              from: lineValue(change.before, field),
              to: lineValue(change.line, field),
            }),
          ),
        ];
      case 'setting':
        return [
          t(`fields.${change.field}`),
          `${settingValue(before, change.field)} → ${settingValue(after, change.field)}`,
        ];
      case 'client':
        return [t('client.title'), `${contact(change.from)} → ${contact(change.to)}`];
    }
  }

  const [title, ...details] = describe();
  return (
    <Row align="flex-start">
      <IconDisc {...MARKS[change.kind]} size={32} />
      <Column gap="none" fill>
        <Text variant="label">{title}</Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="secondary">
            {detail}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

/** Everything that the last spoken or typed request changed. */
export function RevisionSummary(): ReactElement | null {
  const { t } = useTranslation(['editor', 'common']);
  const revision = useDraft((state) => state.revision);
  const settle = useDraft((state) => state.settleRevision);
  const title = revision ? t('change.count', { count: revision.changes.length }) : undefined;
  useAnnouncement(title);
  if (!revision) return null;

  return (
    <Anchor name="revision">
      <Card stripe="accent" testID="revision">
        <Text variant="heading" role="status">
          {title}
        </Text>
        {revision.changes.map((change, index) => (
          <ChangeRow key={index} change={change} revision={revision} />
        ))}
        <Row gap="sm">
          <Button
            variant="secondary"
            compact
            icon="arrow-undo"
            label={t('common:actions.undo')}
            onPress={() => settle('undo')}
            style={styles.answer}
          />
          <Button
            compact
            icon="checkmark"
            label={t('change.keep')}
            onPress={() => settle('keep')}
            style={styles.answer}
          />
        </Row>
      </Card>
    </Anchor>
  );
}

const styles = StyleSheet.create({ answer: { flex: 1 } });
