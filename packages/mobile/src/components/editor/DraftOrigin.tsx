import { relatedAs, type BillingDocument } from '@saybill/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Notice, Text, Touchable } from '@/components/ui';
import { isBlank } from '@/draft/draft';
import { useDraft } from '@/hooks/useDraft';
import { inherits } from '@/stores/draft.store';
import { makeStyles, space } from '@/theme';

const SOURCES = {
  credit: 'credited_invoice',
  correction: 'replaces',
  deposit: 'quote',
  final: 'quote',
} as const;

function kindOfLink(document: BillingDocument): keyof typeof SOURCES {
  if (document.type === 'credit_note') return 'credit';
  if (relatedAs('replaces', document)) return 'correction';
  return document.is_deposit ? 'deposit' : 'final';
}

function LinkNotice({ document }: { document: BillingDocument }): ReactElement {
  const { t } = useTranslation('editor');
  const kind = kindOfLink(document);
  const source = relatedAs(SOURCES[kind], document);
  const deposits = document.deductions.map((deposit) => deposit.number);
  return (
    <Notice
      icon="link"
      title={t(`origin.${kind}`, { number: source?.number ?? '' })}
      message={
        deposits.length > 0
          ? t('origin.deducted', { count: deposits.length, numbers: deposits.join(', ') })
          : undefined
      }
    />
  );
}

function Description({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  // With no lines yet, the user is about to type them from this.
  const [isWhole, setWhole] = useState(useDraft((state) => state.draft.lines.every(isBlank)));
  return (
    <Touchable
      label={`${t('origin.words')}, ${text}`}
      aria-expanded={isWhole}
      onPress={() => setWhole(!isWhole)}
    >
      <Column gap="none" style={styles.quotation}>
        <Text variant="badge" color="accent">
          {t('origin.words')}
        </Text>
        <Text
          variant="caption"
          color="secondary"
          numberOfLines={isWhole ? undefined : 2}
          selectable={isWhole}
        >
          {text}
        </Text>
      </Column>
    </Touchable>
  );
}

/** What the draft was made from: another document, or the user's description. */
export function DraftOrigin(): ReactElement | null {
  const linked = useDraft((state) => (inherits(state, 'type') ? state.stored : undefined));
  const text = useDraft((state) => state.draft.ai_source_text);
  if (linked) return <LinkNotice document={linked} />;
  return text ? <Description text={text} /> : null;
}

const useStyles = makeStyles(({ colors }) => ({
  quotation: { paddingLeft: space.md, borderLeftWidth: 3, borderLeftColor: colors.accent },
}));
