import { IMPORT_KINDS } from '@saybill/shared';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, SegmentedControl, Text, toast } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { ImportPreview } from './ImportPreview';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation('transfer');
  const isOnline = useOnline();
  const asked = useLocalSearchParams<{ kind?: string }>().kind;
  const [kind, setKind] = useState(IMPORT_KINDS.find((known) => known === asked) ?? 'clients');
  const [file, setFile] = useState<DocumentPickerAsset>();

  async function chooseFile(): Promise<void> {
    try {
      // No filter by type: systems give CSV files half a dozen, and would grey out the others.
      const { assets } = await getDocumentAsync({ base64: false });
      if (assets) setFile(assets[0]);
    } catch {
      toast.error(t('import.pickFailed'));
    }
  }

  if (file)
    return <ImportPreview key={file.uri} kind={kind} file={file} onChangeFile={chooseFile} />;

  return (
    <Screen
      title={t(`import.${kind}.title`)}
      footer={
        <Button
          icon="folder-open-outline"
          label={t('import.choose')}
          disabled={!isOnline}
          onPress={chooseFile}
        />
      }
    >
      <SegmentedControl
        label={t('import.what')}
        options={IMPORT_KINDS.map((value) => ({ value, label: t(`import.${value}.name`) }))}
        value={kind}
        onChange={setKind}
      />
      <EmptyState
        icon="cloud-upload-outline"
        title={t('import.intro')}
        message={t(`import.${kind}.help`)}
      >
        <Text variant="caption" color="secondary" align="center">
          {t('import.limits')}
        </Text>
      </EmptyState>
    </Screen>
  );
}
