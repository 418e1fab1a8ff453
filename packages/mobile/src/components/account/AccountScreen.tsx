import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Column, Divider, ListRow, Row, Screen, Text } from '@/components/ui';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { LinkGroup, type AccountLink } from './LinkGroup';
import { PreferencesSection } from './PreferencesSection';
import { useSignOut } from './useSignOut';

const PROFILE_PARTS = [
  { part: 'business', icon: 'storefront-outline' },
  { part: 'defaults', icon: 'document-text-outline' },
  { part: 'legal', icon: 'shield-checkmark-outline' },
  { part: 'bank', icon: 'card-outline' },
  { part: 'branding', icon: 'color-palette-outline' },
  { part: 'numbering', icon: 'list-outline' },
] as const;

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'profile', 'common']);
  const { business_name, iban } = useProfile();
  const { email } = useSession();
  const signOut = useSignOut();

  const profileLinks = PROFILE_PARTS.map(({ part, icon }): AccountLink => ({
    href: `/account/${part}`,
    icon,
    title: t(`profile:${part}.title`),
    subtitle:
      part === 'bank' && iban
        ? t('profile:bank.ending', { digits: iban.slice(-4) })
        : t(`profile:${part}.summary`),
  }));
  const dataLinks: AccountLink[] = [
    {
      href: '/account/import?kind=clients',
      icon: 'people-outline',
      title: t('importClients'),
      subtitle: t('fromSpreadsheet'),
    },
    {
      href: '/account/import?kind=services',
      icon: 'pricetags-outline',
      title: t('importServices'),
      subtitle: t('fromSpreadsheet'),
    },
    {
      href: '/account/export',
      icon: 'share-outline',
      title: t('export'),
      subtitle: t('exportSummary'),
    },
  ];

  return (
    <Screen tab title={t('common:tabs.account')}>
      <Card>
        <Row gap="lg">
          <Avatar large name={business_name} />
          <Column gap="none" fill>
            <Text variant="section" numberOfLines={3}>
              {business_name}
            </Text>
            <Text variant="caption" color="secondary">
              {t('signedInAs', { email })}
            </Text>
          </Column>
        </Row>
      </Card>
      <LinkGroup title={t('business')} links={profileLinks} />
      <PreferencesSection />
      <LinkGroup title={t('data')} links={dataLinks} />
      <Card flush>
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title={t('signOut.action')}
          trailing={null}
          onPress={signOut}
        />
        <Divider />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('deletion.title')}
          onPress={() => router.navigate('/account/delete')}
        />
      </Card>
      <Text variant="caption" color="secondary" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
