import type { Client } from '@saybill/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, IconDisc, Notice, Row, Section, Text } from '@/components/ui';
import { placeOfFlag } from '@/draft/draft';
import { chooseClient } from '@/draft/edit-draft';
import { useDraft } from '@/hooks/useDraft';
import { Anchor } from './Anchor';
import { ChosenClient } from './ChosenClient';
import { ClientPicker } from './ClientPicker';
import { FlagNotes } from './FlagNotes';
import { NewClientSheet, type TypedContact } from './NewClientSheet';

export function ClientSection(): ReactElement {
  const { t } = useTranslation('editor');
  const client = useDraft((state) => state.draft.client);
  const flags = useDraft((state) => state.draft.flags);
  const isNeeded = useDraft((state) => state.refused === 'send');
  const edit = useDraft((state) => state.edit);
  const [sheet, setSheet] = useState<'picker' | 'form'>();
  const [typed, setTyped] = useState<TypedContact>();
  const { said } = client;
  const create = {
    label: t(said ? 'client.fromDraft' : 'client.create'),
    onPress: () => setSheet('form'),
  };

  function choose({ id }: Client): void {
    setSheet(undefined);
    setTyped(undefined);
    edit((draft) => chooseClient(draft, id));
  }

  return (
    <Anchor name="client">
      <Section title={t('client.title')} action={client.suggested ? create : undefined}>
        {client.id ? (
          <ChosenClient onChange={() => setSheet('picker')} />
        ) : (
          <Card testID="client">
            {said && (
              <Row>
                <IconDisc name="sparkles" size={44} />
                <Column gap="none" fill>
                  <Text variant="heading">{said.name || said.email}</Text>
                  <Text variant="caption" color="secondary">
                    {t('client.unknown')}
                  </Text>
                </Column>
              </Row>
            )}
            <Row gap="sm" wrap>
              <Button
                {...create}
                variant={said ? 'primary' : 'secondary'}
                compact
                style={styles.choice}
              />
              <Button
                variant="secondary"
                compact
                label={t('client.choose')}
                onPress={() => setSheet('picker')}
                style={styles.choice}
              />
            </Row>
            {isNeeded && <Notice tone="danger" title={t('client.needed')} />}
          </Card>
        )}
        <FlagNotes flags={flags.filter((flag) => placeOfFlag(flag) === 'client')} />
      </Section>
      {sheet === 'picker' && (
        <ClientPicker
          current={client}
          onPick={choose}
          onCreate={(name) => {
            if (name) setTyped({ name });
            setSheet('form');
          }}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'form' && (
        <NewClientSheet
          initial={typed ?? said ?? { name: '' }}
          onCreated={(created) => {
            // What the user has just corrected replaces what the AI heard.
            edit((draft) => ({ ...draft, client: { ...draft.client, said: null } }));
            choose(created);
          }}
          onClose={(contact) => {
            setTyped(contact);
            setSheet(undefined);
          }}
        />
      )}
    </Anchor>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
