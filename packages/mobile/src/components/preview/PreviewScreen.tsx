import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MissingRecordScreen } from '@/components/records/MissingRecordScreen';
import { Button, Row, Screen } from '@/components/ui';
import { useDocument } from '@/hooks/useDocuments';
import { useDraftInProgress } from '@/hooks/useDraftInProgress';
import { useOnline } from '@/hooks/useOnline';
import { useAddressed, usePdfs } from '@/hooks/usePdfs';
import { sendRoute } from '@/lib/navigation';
import { PreviewPages } from './PreviewPages';

/** Shows a saved document given its id, and otherwise the editor's draft without saving it. */
export function PreviewScreen(): ReactElement {
  const { t } = useTranslation('send');
  const { id } = useLocalSearchParams<{ id?: string }>();
  const draft = useDraftInProgress();
  const saved = useDocument(id);
  const parties = useAddressed(id ? saved.data : draft?.document);
  const pdfs = usePdfs();
  const isOnline = useOnline();
  const [isZoomed, setZoomed] = useState(false);

  if (!id && !draft) return <Redirect href="/" />;
  const subject = parties.data;
  if (!subject)
    return (
      <MissingRecordScreen title={t('preview.title')} result={saved.error ? saved : parties} />
    );

  const canGetPdf = isOnline || pdfs.printsOffline;
  const toggleZoom = (): void => setZoomed((zoomed) => !zoomed);
  const openSend = (mode?: 'share'): unknown =>
    id ? router.push(sendRoute(id, mode)) : draft?.send(mode);

  return (
    <Screen
      title={subject.document.number ?? t('preview.title')}
      scroll={false}
      headerActions={[
        {
          icon: isZoomed ? 'contract-outline' : 'expand-outline',
          label: t(isZoomed ? 'preview.zoomOut' : 'preview.zoomIn'),
          onPress: toggleZoom,
        },
      ]}
      footer={
        <Row>
          {canGetPdf ? (
            <Button
              label={t('actions.share')}
              icon="share-outline"
              variant="secondary"
              onPress={() => openSend('share')}
              style={styles.action}
            />
          ) : (
            <Button
              label={t('actions.print')}
              icon="print-outline"
              variant="secondary"
              onPress={() => pdfs.openPrintDialog(subject)}
              style={styles.action}
            />
          )}
          <Button
            label={t(subject.document.status === 'draft' ? 'actions.send' : 'actions.resend')}
            icon="paper-plane"
            disabled={!isOnline}
            onPress={() => openSend()}
            style={styles.action}
          />
        </Row>
      }
    >
      <PreviewPages
        subject={subject}
        canGetPdf={canGetPdf}
        isZoomed={isZoomed}
        onToggleZoom={toggleZoom}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
