import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguageOptions } from '@/components/form/useOptions';
import { ChoiceField, Screen, Section } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { ArchiveExport } from './ArchiveExport';
import { PeriodExport } from './PeriodExport';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation('transfer');
  const languages = useLanguageOptions();
  const [language, setLanguage] = useState(useLanguage());

  return (
    <Screen title={t('export.title')}>
      <ChoiceField
        label={t('export.language')}
        hint={t(`export.formats.${language}`)}
        options={languages}
        value={language}
        onChange={setLanguage}
      />
      <Section title={t('export.forAccountant')}>
        <PeriodExport language={language} />
      </Section>
      <Section title={t('export.everything')}>
        <ArchiveExport language={language} />
      </Section>
    </Screen>
  );
}
