import type { Language } from '@saybill/shared';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/api-error';
import { Button, Card, Notice, ProgressBar, Text } from '@/components/ui';
import { useAbortable } from '@/hooks/useAbortable';
import { useApi } from '@/hooks/useApi';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';
import { downloadAndShare } from '@/lib/download';

const MEGABYTE = 1_000_000;
/** The size is an estimate, so the bar stops short of its end until the file is whole. */
const ALMOST_DONE = 0.99;
const NOT_BEGUN = { bytes: 0, share: 0 };

export function ArchiveExport({ language }: { language: Language }): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const api = useApi();
  const format = useFormat();
  const errorText = useErrorText();
  const isOnline = useOnline();
  const profile = useProfile();
  const today = useToday();
  const { nextSignal, abort } = useAbortable();
  const [received, setReceived] = useState(NOT_BEGUN);

  const {
    mutate: start,
    isPending,
    error,
  } = useMutation({
    mutationFn: async (signal: AbortSignal) => {
      setReceived(NOT_BEGUN);
      try {
        const { url, headers, estimated_bytes } = await api.transfer.prepareArchive(language, {
          signal,
        });
        await downloadAndShare({
          url,
          headers,
          signal,
          name: `saybill_${today}.zip`,
          mimeType: 'application/zip',
          profileId: profile.id,
          onProgress: (bytes) =>
            setReceived({
              bytes,
              share: Math.min(bytes / Math.max(estimated_bytes, 1), ALMOST_DONE),
            }),
        });
      } catch (failure) {
        if (!signal.aborted) throw failure;
      }
    },
  });

  return (
    <Card>
      <Text color="secondary">{t('export.archiveHelp')}</Text>
      {error && (
        <Notice
          tone="danger"
          message={error instanceof ApiError ? errorText(error) : t('export.interrupted')}
        />
      )}
      {isPending ? (
        <>
          <ProgressBar label={t('export.progress')} share={received.share} />
          <Text variant="label" tabular>
            {t('export.received', { megabytes: format.quantity(received.bytes / MEGABYTE) })}
          </Text>
          <Button variant="secondary" label={t('common:actions.cancel')} onPress={abort} />
        </>
      ) : (
        <Button
          icon="archive-outline"
          label={t('export.archive')}
          disabled={!isOnline}
          onPress={() => start(nextSignal())}
        />
      )}
    </Card>
  );
}
