import type { BillingDocument } from '@saybill/shared';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ScrollView } from 'react-native';
import { hasCode } from '@/api/api-error';
import { Shortcuts, type Shortcut } from '@/components/documents/Shortcuts';
import { useDocumentName } from '@/components/documents/useDocumentName';
import { PaymentSheet } from '@/components/payments/PaymentSheet';
import { PaymentsSection } from '@/components/payments/PaymentsSection';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  ErrorState,
  ListRow,
  LoadingState,
  Screen,
  Section,
} from '@/components/ui';
import { useDocument } from '@/hooks/useDocuments';
import { useErrorText } from '@/hooks/useErrorText';
import { useTheme } from '@/theme';
import { FactsSection } from './FactsSection';
import { HistorySection } from './HistorySection';
import { LinesSection } from './LinesSection';
import { Notices } from './Notices';
import { PortionSheet } from './PortionSheet';
import { RelatedSection } from './RelatedSection';
import { SummaryCard } from './SummaryCard';
import type { DetailSheet } from './useActionHandlers';
import { useDetailActions } from './useDetailActions';

export function DetailScreen(): ReactElement {
  const { t } = useTranslation('detail');
  const errorText = useErrorText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: document, error, refetch } = useDocument(id);
  if (document) return <Detail key={id} document={document} />;

  function withoutDocument(): ReactElement {
    if (!error) return <LoadingState label={t('loading')} />;
    if (hasCode(error, 'not_found'))
      return (
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={t('gone.title')}
          message={t('gone.message')}
        />
      );
    return <ErrorState message={errorText(error)} onRetry={refetch} />;
  }

  return <Screen title={t('title')}>{withoutDocument()}</Screen>;
}

function Detail({ document }: { document: BillingDocument }): ReactElement {
  const { t } = useTranslation('detail');
  const scroller = useRef<ScrollView>(null);
  const { kind } = useDocumentName(document);
  const [sheet, setSheet] = useState<DetailSheet | null>(null);
  const { main, tiles, others } = useDetailActions(document, setSheet);
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <Screen
        title={document.number ?? kind}
        scrollRef={scroller}
        // They come last, which is a long way down after a hundred lines.
        headerActions={[
          {
            icon: 'ellipsis-horizontal',
            label: t('sections.more'),
            onPress: () => scroller.current?.scrollToEnd(),
          },
        ]}
        // The key drops a press in progress when the next step changes under the finger.
        footer={main && <Button key={main.label} {...main} />}
      >
        <Notices document={document} />
        <SummaryCard document={document} />
        <Shortcuts shortcuts={tiles} />
        <RelatedSection document={document} />
        <PaymentsSection invoice={document} />
        <LinesSection document={document} />
        <FactsSection document={document} />
        <HistorySection document={document} />
        {others.length > 0 && <OtherActions actions={others} />}
      </Screen>
      {sheet === 'portion' && <PortionSheet source={document} onClose={closeSheet} />}
      {sheet === 'payment' && <PaymentSheet invoice={document} onClose={closeSheet} />}
    </>
  );
}

function OtherActions({ actions }: { actions: Shortcut[] }): ReactElement {
  const { t } = useTranslation('detail');
  const { colors } = useTheme();
  return (
    <Section title={t('sections.more')}>
      <Card flush>
        {actions.map(({ label, loading, ...action }, index) => (
          <Fragment key={label}>
            {index > 0 && <Divider />}
            <ListRow
              {...action}
              title={label}
              trailing={loading ? <ActivityIndicator aria-hidden color={colors.accent} /> : null}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
