import { memo, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Screen } from '@/components/ui';
import { useDraft } from '@/hooks/useDraft';
import { space } from '@/theme';
import { ScrollToViewContext } from './Anchor';
import { ClientSection } from './ClientSection';
import { DraftOrigin } from './DraftOrigin';
import { EditorActions } from './EditorActions';
import { LinesSection } from './LinesSection';
import { ReviewStrip } from './ReviewStrip';
import { RevisionSummary } from './RevisionSummary';
import { SettingsSection } from './SettingsSection';
import { TotalsBar } from './TotalsBar';
import { TotalsSection } from './TotalsSection';
import { useEditorLifecycle } from './useEditorLifecycle';

// Each section follows its own part of the store, so none needs to render with the screen.
const Sections = memo(function Sections(): ReactElement {
  return (
    <>
      <RevisionSummary />
      <DraftOrigin />
      <ClientSection />
      <LinesSection />
      <SettingsSection />
      <TotalsSection />
    </>
  );
});

export function Editor({
  draftKey,
  notice,
}: {
  draftKey: string;
  notice: ReactNode;
}): ReactElement {
  const { t } = useTranslation('editor');
  const kind = useDraft(({ draft, stored }) => (stored?.is_deposit ? 'deposit' : draft.type));
  const close = useEditorLifecycle(draftKey);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (content.current)
      view.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y }));
  }, []);

  return (
    <ScrollToViewContext value={scrollToView}>
      <Screen
        title={t(`titles.${kind}`)}
        scrollRef={scroller}
        banner={<ReviewStrip />}
        footer={
          <>
            <TotalsBar />
            <EditorActions onSaved={close} />
          </>
        }
      >
        <View ref={content} collapsable={false} style={styles.content}>
          {notice}
          <Sections />
        </View>
      </Screen>
    </ScrollToViewContext>
  );
}

const styles = StyleSheet.create({ content: { gap: space.xl } });
