import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguageOptions } from '@/components/form/useOptions';
import { Card, Column, Section, SegmentedControl, Text } from '@/components/ui';
import { usePreferences, type Preferences } from '@/stores/preferences.store';

const THEMES = ['system', 'light', 'dark'] as const;

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation('account');
  const languages = useLanguageOptions();
  const preferences = usePreferences();
  return (
    <Section title={t('app')}>
      <Card>
        <Column gap="sm">
          <Text variant="label" color="secondary">
            {t('theme')}
          </Text>
          <SegmentedControl
            label={t('theme')}
            options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
            value={preferences.theme}
            onChange={(theme) => usePreferences.setState({ theme })}
          />
        </Column>
        <Column gap="sm">
          <Text variant="label" color="secondary">
            {t('language')}
          </Text>
          <SegmentedControl<Preferences['language']>
            label={t('language')}
            options={[{ value: 'system', label: t('deviceLanguage') }, ...languages]}
            value={preferences.language}
            onChange={(language) => usePreferences.setState({ language })}
          />
        </Column>
      </Card>
    </Section>
  );
}
