import {
  missingDetails,
  sendBlockers,
  type BillingDocument,
  type MissingDetail,
} from '@saybill/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { returnToEditor } from '@/components/documents/links';
import { Card, Column, Disclosure, ListRow, Notice } from '@/components/ui';
import type { Addressed } from '@/pdf/document-pdfs';
import { space } from '@/theme';

function openFormFor({ holder, field }: MissingDetail, document: BillingDocument): void {
  if (holder === 'document' || document.client_id === null) returnToEditor(document, field);
  else if (holder === 'buyer') router.push(`/clients/${document.client_id}/edit?legal=1`);
  else router.push(field === 'tax_id' ? '/account/business' : '/account/legal');
}

/** What stops a draft from being sent, each with the way to put it right. */
export function SendBlockers({ subject }: { subject: Addressed }): ReactElement | null {
  const { t } = useTranslation('send');
  const { client_id, lines } = sendBlockers(subject);
  if (client_id ?? lines) {
    const edit = { label: t('blocked.edit'), onPress: () => returnToEditor(subject.document) };
    return (
      <Notice
        tone="danger"
        title={t('blocked.title')}
        message={t('blocked.incomplete')}
        actions={[edit]}
      />
    );
  }

  const actions = missingDetails(subject)
    .filter(({ blocks }) => blocks)
    .map((missing) => ({
      label: t(missing.holder === 'seller' ? 'blocked.addOwnNumber' : 'blocked.addClientNumber'),
      onPress: () => openFormFor(missing, subject.document),
    }));
  if (actions.length === 0) return null;
  return (
    <Notice
      tone="danger"
      title={t('blocked.title')}
      message={t('blocked.reverseCharge')}
      actions={actions}
    />
  );
}

/** What the law expects and the draft lacks. It is the user's call, so none of it stops Send. */
export function MissingDetails({ subject }: { subject: Addressed }): ReactElement | null {
  const { t } = useTranslation('send');
  const details = missingDetails(subject).filter(({ blocks }) => !blocks);
  if (details.length === 0) return null;
  return (
    <Card stripe="warning" style={styles.card}>
      <Disclosure
        title={t('missing.title', { count: details.length })}
        summary={t('missing.summary')}
      >
        <Column gap="none">
          {details.map((missing) => (
            <ListRow
              key={missing.detail}
              flush
              title={t(`missing.details.${missing.detail}`)}
              subtitle={t(`missing.places.${missing.holder}`)}
              onPress={() => openFormFor(missing, subject.document)}
            />
          ))}
        </Column>
      </Disclosure>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm } });
