import { isEditable, sendBlockers } from '@saybill/shared';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { SyncNotice } from '@/components/sync/SyncNotice';
import {
  Button,
  EmptyState,
  Notice,
  Screen,
  SegmentedControl,
  type ButtonProps,
} from '@/components/ui';
import { useClient, useSaveClient } from '@/hooks/useClients';
import { useErrorText } from '@/hooks/useErrorText';
import { useOnline } from '@/hooks/useOnline';
import { usePdfs } from '@/hooks/usePdfs';
import type { Addressed } from '@/pdf/document-pdfs';
import { AttachmentCard } from './AttachmentCard';
import { MailFields } from './MailFields';
import { MissingDetails, SendBlockers } from './MissingDetails';
import { SendProgress } from './SendProgress';
import { useMailForm } from './useMailForm';
import { useSending, type Channel, type MailAction } from './useSending';
import { useSendOutcomes } from './useSendOutcomes';

const CHANNELS: Channel[] = ['email', 'share'];

interface SendFormProps {
  subject: Addressed;
  action: MailAction;
  initialChannel: Channel;
}

/** What sharing will do in this state, which the screen says before the user taps. */
function useShareEffect(isDraft: boolean): 'deliver' | 'copy' | 'draftCopy' | 'print' {
  const isOnline = useOnline();
  if (!usePdfs().printsOffline && !isOnline) return 'print';
  if (!isDraft) return 'copy';
  return isOnline ? 'deliver' : 'draftCopy';
}

export function SendForm({ subject, action, initialChannel }: SendFormProps): ReactElement {
  const { document } = subject;
  const { t } = useTranslation(['send', 'common']);
  const errorText = useErrorText();
  const isOnline = useOnline();
  const shareEffect = useShareEffect(action === 'send');
  const client = useClient(document.client_id).data;
  const saveClient = useSaveClient();
  const scrollRef = useRef<ScrollView>(null);
  const [channel, setChannel] = useState(initialChannel);
  const [keepsAddress, setKeepsAddress] = useState(true);
  const { form, hasTyped } = useMailForm(subject, action, client?.email);
  const outcomes = useSendOutcomes(hasTyped);

  const { step, failure, mail, share } = useSending(subject, {
    onSent: (sent, request) => {
      const recipient = request?.recipient;
      // Only now, so that an address that the mail server refuses is not kept.
      if (recipient && keepsAddress && client?.email === null)
        saveClient.mutate({ ...client, email: recipient });
      outcomes.succeed(
        sent,
        t(`done.${request ? action : 'share'}`, { number: sent.number, recipient }),
      );
    },
    onFailure: (error) => {
      outcomes.fail(error);
      scrollRef.current?.scrollTo({ y: 0 });
    },
  });

  const isUnnumbered = isEditable(document);
  const isBlocked = isUnnumbered && Object.keys(sendBlockers(subject)).length > 0;
  const buttons = {
    email: {
      label: t(`actions.${action}`),
      icon: 'paper-plane',
      disabled: isBlocked || !isOnline,
      onPress: form.handleSubmit((request) => mail(action, request)),
    },
    share: {
      label: t(shareEffect === 'print' ? 'actions.print' : 'actions.sharePdf'),
      icon: shareEffect === 'print' ? 'print-outline' : 'share-outline',
      disabled: isBlocked && shareEffect === 'deliver',
      onPress: share,
    },
  } satisfies Record<Channel, ButtonProps>;
  const retry = { label: t('common:actions.retry'), onPress: buttons[channel].onPress };
  const shareInstead = { label: t('actions.shareInstead'), onPress: () => setChannel('share') };

  return (
    <Screen
      title={t(`titles.${action === 'send' ? document.type : action}`)}
      scrollRef={scrollRef}
      footer={<Button {...buttons[channel]} loading={step !== null} />}
    >
      <AttachmentCard document={document} />
      {step && shareEffect === 'deliver' ? (
        <SendProgress channel={channel} step={step} />
      ) : (
        <>
          {failure?.channel === channel && (
            <Notice
              tone="danger"
              message={errorText(failure.error)}
              actions={channel === 'email' ? [retry, shareInstead] : [retry]}
            />
          )}
          {!isOnline && channel === 'email' && (
            <Notice message={t('mail.needsConnection')} actions={[shareInstead]} />
          )}
          {failure && <SyncNotice id={document.id} />}
          {action === 'send' && !isUnnumbered && (
            <Notice
              tone="warning"
              title={t('undelivered.title')}
              message={t('undelivered.message', { number: document.number })}
            />
          )}
          {isUnnumbered && <SendBlockers subject={subject} />}
          {isUnnumbered && <MissingDetails subject={subject} />}
          <SegmentedControl
            label={t('channels.label')}
            options={CHANNELS.map((value) => ({ value, label: t(`channels.${value}`) }))}
            value={channel}
            onChange={setChannel}
            disabled={step !== null}
          />
          {channel === 'email' ? (
            <MailFields
              form={form}
              isNumbered={!isUnnumbered}
              newAddress={
                client?.email === null
                  ? { isKept: keepsAddress, onKeep: setKeepsAddress }
                  : undefined
              }
            />
          ) : (
            <EmptyState
              icon={buttons.share.icon}
              title={t(`sharing.${shareEffect}.title`)}
              message={t(`sharing.${shareEffect}.message`)}
            />
          )}
        </>
      )}
    </Screen>
  );
}
