import { LANGUAGES } from '@saybill/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Section, SegmentedControl, Text } from '@/components/ui';
import { usePreferences, type Preferences } from '@/stores/preferences.store';

const THEMES = ['system', 'light', 'dark'] as const;

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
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
            options={[
              { value: 'system', label: t('deviceLanguage') },
              ...LANGUAGES.map((value) => ({ value, label: t(`common:languages.${value}`) })),
            ]}
            value={preferences.language}
            onChange={(language) => usePreferences.setState({ language })}
          />
        </Column>
      </Card>
    </Section>
  );
}
