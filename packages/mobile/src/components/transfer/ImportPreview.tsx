import type { ImportKind, ImportOptions } from '@saybill/shared';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  confirm,
  EmptyState,
  ErrorState,
  ListRow,
  LoadingState,
  Notice,
  Screen,
} from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { ImportColumns } from './ImportColumns';
import { ImportRows } from './ImportRows';
import { useImport } from './useImport';

interface ImportPreviewProps {
  kind: ImportKind;
  file: DocumentPickerAsset;
  onChangeFile: () => unknown;
}

export function ImportPreview({ kind, file, onChangeFile }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation('transfer');
  const isOnline = useOnline();
  const [options, setOptions] = useState<ImportOptions>({});
  const { preview, isReading, readAgain, failure, save, isSaving, saved } = useImport(
    kind,
    file,
    options,
  );
  const title = t(`import.${kind}.title`);
  const count = preview?.added.count ?? 0;

  async function confirmAndSave(badRows: number): Promise<void> {
    const question = {
      title: t('import.skip.title', { count: badRows }),
      message: t('import.skip.message'),
      confirmLabel: t('import.skip.action'),
    };
    if (badRows === 0 || (await confirm(question))) save();
  }

  if (saved) {
    const leftOut = saved.bad.count + saved.duplicates.count;
    return (
      <Screen title={title}>
        <EmptyState
          icon="checkmark"
          tone="success"
          title={t(`import.${kind}.done`, { count: saved.added.count })}
          message={leftOut > 0 ? t('import.leftOut', { count: leftOut }) : undefined}
          action={{ label: t(`import.${kind}.see`), onPress: () => router.dismissTo(`/${kind}`) }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      footer={
        preview && (
          <>
            {failure ? <Notice tone="danger" message={failure} /> : null}
            <Button
              label={count === 0 ? t('import.nothing') : t(`import.${kind}.submit`, { count })}
              loading={isReading || isSaving}
              disabled={!isOnline || count === 0}
              onPress={() => confirmAndSave(preview.bad.count)}
            />
          </>
        )
      }
    >
      <Card flush>
        <ListRow
          icon="document-attach-outline"
          title={file.name}
          subtitle={t('import.chooseAnother')}
          disabled={isSaving}
          onPress={onChangeFile}
        />
      </Card>
      {!preview &&
        (failure ? (
          <ErrorState title={t('import.unreadable')} message={failure} onRetry={readAgain} />
        ) : (
          <LoadingState label={t('import.reading')} />
        ))}
      {preview && (
        <>
          {preview.missing.length > 0 ? (
            <Notice
              tone="warning"
              message={t('import.missing', {
                fields: preview.missing.map((field) => t(`import.fields.${field}`)).join(', '),
              })}
            />
          ) : (
            <ImportRows report={preview} />
          )}
          <ImportColumns kind={kind} report={preview} options={options} onChange={setOptions} />
        </>
      )}
    </Screen>
  );
}
