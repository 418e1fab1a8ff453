import type { BillingDocument } from '@saybill/shared';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '@/api/api-error';
import { ErrorState, LoadingState, Notice, Screen } from '@/components/ui';
import { draftFromDocument } from '@/draft/open-draft';
import { useDocument } from '@/hooks/useDocuments';
import { DraftStoreContext, useDraft } from '@/hooks/useDraft';
import { useDraftContext } from '@/hooks/useDraftContext';
import { useErrorText } from '@/hooks/useErrorText';
import { useUnfinished, useUnfinishedStore } from '@/hooks/useUnfinished';
import { createDraftStore } from '@/stores/draft.store';
import { Editor } from './Editor';
import { canStandAlone, opening, type EditorParams } from './opening';

/** Over edits to a saved draft that were found on the device, until they are saved or dropped. */
function RestoredNotice(): ReactElement | null {
  const { t } = useTranslation('editor');
  const context = useDraftContext();
  const isPending = useDraft((state) => state.untouched === null);
  const stored = useDraft((state) => state.stored);
  const load = useDraft((state) => state.load);
  if (!isPending) return null;
  if (!stored) return <Notice tone="warning" title={t('restored.orphaned')} />;
  return (
    <Notice
      tone="accent"
      icon="time"
      title={t('restored.edits')}
      actions={[
        { label: t('restored.drop'), onPress: () => load(draftFromDocument(stored, context)) },
      ]}
    />
  );
}

function OpenedEditor({
  params,
  document,
}: {
  params: EditorParams;
  document?: BillingDocument;
}): ReactElement {
  const context = useDraftContext();
  const unfinished = useUnfinishedStore();
  const draftKey = params.id ?? params.draft ?? 'blank';
  const [{ store, isRestored }] = useState(() => {
    const unsaved = unfinished.getState().drafts[draftKey];
    const opened = opening(params, document, unsaved, context);
    return { store: opened && createDraftStore(opened), isRestored: Boolean(unsaved?.saved) };
  });

  if (!store) return <Redirect href="/documents/new" />;
  return (
    <DraftStoreContext value={store}>
      <Editor draftKey={draftKey} notice={isRestored && <RestoredNotice />} />
    </DraftStoreContext>
  );
}

function EditorLoader({ params }: { params: EditorParams }): ReactElement {
  const { t } = useTranslation('editor');
  const errorText = useErrorText();
  const { data, isLoading, error, refetch } = useDocument(params.id);
  const isLoaded = useUnfinished((state) => state.isLoaded);
  const hasEdits = useUnfinished((state) => canStandAlone(state.drafts[params.id ?? '']));
  const failure = hasEdits && hasCode(error, 'not_found') ? null : error;

  // Once open, the editor stays so whatever becomes of the record.
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && isLoaded && !isLoading && !failure) setOpen(true);

  if (isOpen) return <OpenedEditor params={params} document={data} />;
  return (
    <Screen title={t('titles.loading')}>
      {failure ? <ErrorState message={errorText(failure)} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}

export function EditorScreen(): ReactElement {
  const live = useLocalSearchParams<EditorParams>();
  const [{ id, params }, setOpened] = useState({ id: live.id, params: live });
  // A first id is the one that saving gave this draft. Any later one is another draft.
  if (live.id && live.id !== id) setOpened({ id: live.id, params: id ? live : params });
  return <EditorLoader key={params.id} params={params} />;
}
