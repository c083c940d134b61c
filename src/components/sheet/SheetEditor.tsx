import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { askConfirmation } from '../../stores/dialogStore';
import { contentWidth, space } from '../../theme/tokens';
import { ActionBar } from '../common/ActionBar';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { ScrollContent } from '../common/ScrollContent';
import { LoadValuesPicker } from './LoadValuesPicker';
import { SheetSections } from './SheetSections';
import { StepperBar } from './StepperBar';
import { useSelectionScroll } from './useSelectionScroll';
import { type SheetEditorHandle, useChangeCount, useSheetState } from './useSheetEditor';
import { ViewTabs } from './ViewTabs';

interface SheetEditorProps {
  editor: SheetEditorHandle;
  /** Above the cards of every view. */
  leadingContent?: ReactNode;
  /** Below the cards of every view. */
  trailingContent?: ReactNode;
  /** Above the cards of the Changed view. */
  changedContent?: ReactNode;
  /** The Save button, below the stepper. */
  footer: ReactNode;
}

function UnsavedNotice({ editor }: { editor: SheetEditorHandle }) {
  const { t } = useTranslation('sheets');
  const changeCount = useChangeCount(editor);
  if (changeCount === 0) return null;

  async function discardDraft() {
    const confirmation = {
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.action'),
    };
    if (await askConfirmation(confirmation)) editor.discardDraft();
  }

  return (
    <Notice
      icon="create-outline"
      message={t('unsaved', { count: changeCount })}
      action={{ label: t('discard.action'), onPress: discardDraft }}
    />
  );
}

function LoadValuesButton({ editor }: { editor: SheetEditorHandle }) {
  const { t } = useTranslation('sheets');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PillButton
        variant="link"
        icon="download-outline"
        label={t('load.action')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <LoadValuesPicker editor={editor} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

/** Fills the rest of a `ScreenLayout`: view chips, scrolling cards and an `ActionBar` with the stepper and `footer`. */
export function SheetEditor({ editor, leadingContent, trailingContent, changedContent, footer }: SheetEditorProps) {
  const view = useSheetState(editor, (state) => (state.searchText === null ? state.view : 'search'));
  const { viewportRef, scrollRef, selectedCellRef, handleScroll } = useSelectionScroll(editor);
  return (
    <>
      <ViewTabs editor={editor} />
      <View ref={viewportRef} collapsable={false} style={styles.viewport}>
        <ScrollContent ref={scrollRef} onScroll={handleScroll} scrollEventThrottle={16}>
          {view !== 'search' && leadingContent}
          {view === 'changed' && <UnsavedNotice editor={editor} />}
          {view === 'changed' && changedContent}
          <SheetSections editor={editor} selectedCellRef={selectedCellRef} />
          {view !== 'search' && trailingContent}
          {view !== 'search' && editor.kind === 'setup' && <LoadValuesButton editor={editor} />}
        </ScrollContent>
      </View>
      <ActionBar>
        <View style={styles.controls}>
          <StepperBar editor={editor} />
          {footer}
        </View>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  controls: { width: '100%', maxWidth: contentWidth.readable, alignSelf: 'center', gap: space.xs },
});
