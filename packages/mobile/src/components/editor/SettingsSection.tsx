import { daysBetween, plusDays } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, DateField, Divider, Section } from '@/components/ui';
import { chargesVat } from '@/draft/draft';
import { useDraft } from '@/hooks/useDraft';
import { useFormat } from '@/hooks/useFormat';
import { inherits, selectReading } from '@/stores/draft.store';
import { space } from '@/theme';
import { MoreOptions } from './MoreOptions';
import { Setting, TextSetting, useSetting } from './Setting';
import { TypeToggle } from './TypeToggle';

function Validity(): ReactElement {
  const { t } = useTranslation('editor');
  const format = useFormat();
  const issued = useDraft((state) => state.draft.issue_date);
  const days = useDraft((state) => selectReading(state).input.validity_days);
  const hint = days
    ? t('settings.validUntil', { day: format.day(plusDays(issued, days)) })
    : undefined;
  return (
    <TextSetting name="validity_days" kind="integer" suffix={t('settings.days')} hint={hint} />
  );
}

function DueDate(): ReactElement {
  const { t } = useTranslation('editor');
  const issued = useDraft((state) => state.draft.issue_date);
  const due = useSetting('due_date');
  return (
    <Setting name="due_date">
      <DateField
        {...due}
        min={issued}
        hint={t('settings.dueIn', { count: daysBetween(issued, due.value) })}
      />
    </Setting>
  );
}

export function SettingsSection(): ReactElement {
  const { t } = useTranslation('editor');
  const { value: type, onChange: setType } = useSetting('type');
  const issueDate = useSetting('issue_date');
  const withVat = useDraft((state) => chargesVat(state.draft));
  const isTypeFixed = useDraft((state) => inherits(state, 'type'));

  return (
    <Section title={t('settings.title')}>
      <Card style={styles.card}>
        {type !== 'credit_note' && !isTypeFixed && <TypeToggle value={type} onChange={setType} />}
        {withVat && <TextSetting name="vat_rate" kind="decimal" suffix="%" />}
        <Setting name="issue_date">
          <DateField {...issueDate} />
        </Setting>
        {type === 'quote' && <Validity />}
        {type === 'invoice' && <DueDate />}
        <TextSetting name="notes" multiline optional placeholder={t('settings.notesHint')} />
        <Divider />
        <MoreOptions />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: space.lg } });
