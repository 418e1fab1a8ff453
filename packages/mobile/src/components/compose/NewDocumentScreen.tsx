import { draftRequestSchema, idField, LIMITS } from '@saybill/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { TypeToggle } from '@/components/editor/TypeToggle';
import { Button, LoadingState, Notice, Row, Screen } from '@/components/ui';
import { draftFromAi } from '@/draft/ai-draft';
import type { Draft } from '@/draft/draft';
import { chooseClient } from '@/draft/edit-draft';
import { blankDraft } from '@/draft/open-draft';
import { useApi } from '@/hooks/useApi';
import { useClient } from '@/hooks/useClients';
import { useDraftContext } from '@/hooks/useDraftContext';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useUnfinished, useUnfinishedStore } from '@/hooks/useUnfinished';
import { haptics } from '@/lib/haptics';
import { newId } from '@/lib/new-id';
import { space } from '@/theme';
import { PromptFields } from './PromptFields';
import { SayingTips } from './SayingTips';
import { usePrompt, type Words } from './usePrompt';

const wordsSchema = draftRequestSchema.pick({ text: true });

function DescriptionForm(): ReactElement {
  const { t } = useTranslation(['compose', 'common']);
  const params = useLocalSearchParams<{ type?: string; client_id?: string }>();
  const clientId = idField.safeParse(params.client_id).data;
  const client = useClient(clientId).data;
  const api = useApi();
  const context = useDraftContext();
  const unfinished = useUnfinishedStore();
  const [{ description: restored, keepDescription, keepDraft }] = useState(unfinished.getState);

  const askedType = draftRequestSchema.shape.type.safeParse(params.type).data;
  const [type, setType] = useState(askedType ?? restored?.type ?? 'quote');
  const prompt = usePrompt(wordsSchema, restored?.text);
  const { form, ai, canAsk } = prompt;
  const text = useWatch({ control: form.control, name: 'text' });
  const hasText = text.trim() !== '';

  useEffect(
    () => keepDescription(hasText ? { text, type } : null),
    [keepDescription, hasText, text, type],
  );
  const { leave } = useLeaveGuard(hasText, () => keepDescription(null));

  /** Without a draft, the editor starts a blank one, which there is no need to keep. */
  function openEditor(draft?: Draft): void {
    const key = newId();
    if (draft) keepDraft(key, clientId ? chooseClient(draft, clientId) : draft);
    keepDescription(null);
    const blank = draft ? {} : { type, ...(clientId && { client_id: clientId }) };
    leave(() => router.replace({ pathname: '/documents/edit', params: { draft: key, ...blank } }));
  }

  async function generate(words: Words): Promise<void> {
    Keyboard.dismiss();
    const request = { ...words, type, currency: context.profile.currency };
    const answer = await ai.run((options) => api.ai.draft(request, options));
    if (!answer) return;
    haptics.success();
    openEditor(draftFromAi(answer.reply, request, context, answer.match));
  }

  /** What was typed comes along, to copy from. */
  function startBlank(): void {
    if (!hasText) return openEditor();
    const problem = wordsSchema.safeParse({ text }).error?.issues[0]?.message;
    if (problem && problem !== 'too_short') return void form.trigger('text', { shouldFocus: true });
    openEditor({ ...blankDraft(type, context), ai_source_text: text.trim() });
  }

  return (
    <Screen
      title={t('title')}
      banner={
        client && (
          <Notice
            banner
            tone="accent"
            icon="person"
            title={t('forClient', { name: client.name })}
          />
        )
      }
      footer={
        <Row gap="sm" align="stretch">
          <Button
            variant="secondary"
            label={ai.stage ? t('common:actions.cancel') : t('startBlank')}
            onPress={ai.stage ? ai.cancel : startBlank}
            style={styles.minor}
          />
          <Button
            icon="sparkles"
            label={t('generate')}
            loading={ai.stage !== null}
            disabled={!canAsk}
            onPress={form.handleSubmit(generate)}
            style={styles.major}
          />
        </Row>
      }
    >
      {restored?.text === text && (
        <Notice
          tone="accent"
          icon="time"
          title={t('restored')}
          actions={[{ label: t('startOver'), onPress: () => form.reset({ text: '' }) }]}
        />
      )}
      <TypeToggle value={type} onChange={setType} disabled={ai.stage !== null} />
      <PromptFields
        prompt={prompt}
        label={t('describe')}
        placeholder={t('example')}
        autoFocus
        inputStyle={styles.box}
        wording={{
          tooShort: t('tooShort', { min: LIMITS.minDescriptionChars }),
          working: t('working'),
          failed: t('failed'),
        }}
        fallback={{ label: t('editManually'), onPress: startBlank }}
      />
      {ai.stage === null && <SayingTips type={type} />}
    </Screen>
  );
}

export function NewDocumentScreen(): ReactElement {
  const { t } = useTranslation('compose');
  const isLoaded = useUnfinished((state) => state.isLoaded);
  if (isLoaded) return <DescriptionForm />;
  return (
    <Screen title={t('title')}>
      <LoadingState />
    </Screen>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 148 },
  minor: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  major: { flexGrow: 2, flexShrink: 1, paddingHorizontal: space.sm },
});
