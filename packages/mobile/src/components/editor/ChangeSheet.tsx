import { reviseRequestSchema } from '@saybill/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PromptFields } from '@/components/compose/PromptFields';
import { usePrompt, type Words } from '@/components/compose/usePrompt';
import { Button, Sheet } from '@/components/ui';
import { draftToAi } from '@/draft/ai-draft';
import { reviseDraft } from '@/draft/revision';
import { useApi } from '@/hooks/useApi';
import { useClient } from '@/hooks/useClients';
import { useDraft, useDraftStore } from '@/hooks/useDraft';
import { useLanguage } from '@/i18n';
import { haptics } from '@/lib/haptics';
import { inherits } from '@/stores/draft.store';

const wordsSchema = reviseRequestSchema.pick({ text: true });

interface ChangeSheetProps {
  initialText: string;
  /** Given the words that have not been acted on, to offer them again next time. */
  onClose: (text: string) => void;
}

export function ChangeSheet({ initialText, onClose }: ChangeSheetProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const api = useApi();
  const language = useLanguage();
  const store = useDraftStore();
  const client = useClient(useDraft((state) => state.draft.client.id)).data;
  const prompt = usePrompt(wordsSchema, initialText);
  const { form, ai, canAsk } = prompt;
  const [changedNothing, setChangedNothing] = useState(false);

  async function apply({ text }: Words): Promise<void> {
    Keyboard.dismiss();
    setChangedNothing(false);
    const { draft, revise } = store.getState();
    const sent = draftToAi(draft, client);
    const type = draft.type === 'quote' ? 'quote' : 'invoice';
    const request = { text, type, currency: draft.currency, draft: sent } as const;
    const answer = await ai.run((options) => api.ai.revise(request, options));
    if (!answer) return;

    const revision = reviseDraft(draft, {
      ...answer,
      sent,
      language,
      keepsClient: inherits(store.getState(), 'client_id'),
    });
    if (revision.changes.length === 0) return setChangedNothing(true);
    haptics.success();
    revise(revision);
    onClose('');
  }

  return (
    <Sheet
      visible
      title={t('change.title')}
      onClose={() => onClose(form.getValues('text'))}
      footer={
        <>
          {ai.stage && (
            <Button variant="secondary" label={t('common:actions.cancel')} onPress={ai.cancel} />
          )}
          <Button
            icon="sparkles"
            label={t('change.apply')}
            loading={ai.stage !== null}
            disabled={!canAsk}
            onPress={form.handleSubmit(apply)}
          />
        </>
      }
    >
      <PromptFields
        prompt={prompt}
        label={t('change.label')}
        placeholder={t('change.example')}
        warning={changedNothing ? t('change.nothing') : undefined}
        wording={{
          tooShort: t('change.tooShort'),
          working: t('change.working'),
          failed: t('change.failed'),
        }}
      />
    </Sheet>
  );
}
