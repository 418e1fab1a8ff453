import { countryName } from '@saybill/shared/countries';
import type { Client } from '@saybill/shared';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  Chip,
  Column,
  Icon,
  Row,
  Text,
  toast,
  Touchable,
  type IconName,
} from '@/components/ui';
import { useLanguage } from '@/i18n';
import { space } from '@/theme';

interface FactProps {
  icon: IconName;
  text: string;
  link?: { label: string; url: string };
}

function Fact({ icon, text, link }: FactProps): ReactElement {
  const { t } = useTranslation('clients');
  const content = (
    <Row align="flex-start" style={styles.fact}>
      <Icon name={icon} color="secondary" />
      <Text color={link ? 'accent' : 'text'} selectable={!link} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
  if (!link) return content;
  return (
    <Touchable
      label={link.label}
      onPress={() => void openURL(link.url).catch(() => toast.error(t('cannotOpen')))}
    >
      {content}
    </Touchable>
  );
}

export function ClientSummary({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const language = useLanguage();
  const { name, email, phone } = client;
  const place = [client.address, client.country && countryName(client.country, language)]
    .filter(Boolean)
    .join('\n');
  const numbers = [client.tax_id, client.registration_number].filter(Boolean).join('\n');

  return (
    <Card>
      <Row gap="lg">
        <Avatar large name={name} />
        <Column gap="xs" fill>
          <Text variant="section" role="heading" aria-level={2}>
            {name}
          </Text>
          <Row gap="xs" wrap>
            <Chip label={t(`kinds.${client.kind}`)} />
            {client.language && (
              <Chip icon="language" label={t(`common:languages.${client.language}`)} />
            )}
          </Row>
        </Column>
      </Row>
      {[email, phone, place, numbers].some(Boolean) && (
        <Column gap="none">
          {email ? (
            <Fact
              icon="mail-outline"
              text={email}
              link={{ label: t('writeTo', { email }), url: `mailto:${email}` }}
            />
          ) : null}
          {phone ? (
            <Fact
              icon="call-outline"
              text={phone}
              link={{
                label: t('call', { phone }),
                url: `tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`,
              }}
            />
          ) : null}
          {place ? <Fact icon="location-outline" text={place} /> : null}
          {numbers ? <Fact icon="business-outline" text={numbers} /> : null}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ fact: { paddingVertical: space.sm }, text: { flex: 1 } });
