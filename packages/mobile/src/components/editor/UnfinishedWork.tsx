import { router, useIsFocused, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, confirm, IconButton, ListRow, Row } from '@/components/ui';
import type { Draft } from '@/draft/draft';
import { useUnfinished } from '@/hooks/useUnfinished';
import { space } from '@/theme';

interface UnfinishedCardProps {
  title: string;
  excerpt: string | null;
  href: Href;
  onDiscard: () => void;
}

function UnfinishedCard({ title, excerpt, href, onDiscard }: UnfinishedCardProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: t('unfinished.discardTitle'),
      message: t('unfinished.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      destructive: true,
    });
    if (agreed) onDiscard();
  }

  return (
    <Card flush stripe="accent" testID="unfinished">
      <Row gap="none" style={styles.row}>
        <Column fill>
          <ListRow
            icon="create-outline"
            title={title}
            subtitle={excerpt}
            trailing={null}
            onPress={() => router.push(href)}
          />
        </Column>
        <IconButton icon="close" label={t('common:actions.discard')} onPress={discard} />
      </Row>
    </Card>
  );
}

function excerptOf(draft: Draft): string | null {
  const descriptions = draft.lines.map((line) => line.description.trim()).filter(Boolean);
  return descriptions.slice(0, 3).join(', ') || draft.ai_source_text;
}

function UnfinishedCards(): ReactElement | null {
  const { t } = useTranslation('editor');
  const { description, drafts, keepDescription, keepDraft } = useUnfinished((state) => state);
  if (!description && Object.keys(drafts).length === 0) return null;

  return (
    <Column>
      {description && (
        <UnfinishedCard
          title={t('unfinished.description')}
          excerpt={description.text}
          href="/documents/new"
          onDiscard={() => keepDescription(null)}
        />
      )}
      {Object.entries(drafts).map(([key, draft]) => (
        <UnfinishedCard
          key={key}
          title={t(`unfinished.${draft.type}`)}
          excerpt={excerptOf(draft)}
          href={{ pathname: '/documents/edit', params: draft.saved ? { id: key } : { draft: key } }}
          onDiscard={() => keepDraft(key, null)}
        />
      ))}
    </Column>
  );
}

/** Offers back what was being typed when the app was closed. */
export function UnfinishedWork(): ReactElement | null {
  // Under another screen, the unfinished work is simply what is being typed there.
  return useIsFocused() ? <UnfinishedCards /> : null;
}

const styles = StyleSheet.create({ row: { paddingRight: space.xs } });
