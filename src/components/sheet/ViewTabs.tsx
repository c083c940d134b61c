import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { selectChangedKeys, selectLegacyKeys, type SheetView } from '../../stores/sheet/sheetState';
import { contentWidth, space } from '../../theme/tokens';
import { ChoiceChip } from '../common/ChoiceChip';
import { IconButton } from '../common/IconButton';
import { SearchField } from '../common/SearchField';
import { Column, Row } from '../common/Stack';
import { type SheetEditorHandle, useSheetState } from './useSheetEditor';

/** Keeps part of the previous chip in view. */
const LEADING_MARGIN = 96;

interface ViewTabProps {
  editor: SheetEditorHandle;
  view: SheetView;
  onReveal: (offset: number) => void;
}

function ViewTab({ editor, view, onReveal }: ViewTabProps) {
  const { t } = useTranslation('sheets');
  const isSelected = useSheetState(editor, (state) => state.view === view);
  const count = useSheetState(editor, (state) => (view === 'changed' ? selectChangedKeys(state).length : 0));
  const offsetRef = useRef(0);

  useEffect(
    () =>
      editor.store.subscribe((state, previousState) => {
        if (state.view === view && previousState.view !== view) onReveal(offsetRef.current);
      }),
    [editor, view, onReveal],
  );

  return (
    <ChoiceChip
      role="tab"
      label={typeof view === 'number' ? (editor.groups[view]?.label ?? '') : t(`views.${view}`, { count })}
      isSelected={isSelected}
      style={styles.tab}
      onLayout={(event) => (offsetRef.current = event.nativeEvent.layout.x)}
      onPress={() => editor.showView(view)}
    />
  );
}

/** The chips that switch between Pinned, Changed and the groups, or the search field while it is open. */
export function ViewTabs({ editor }: { editor: SheetEditorHandle }) {
  const { t } = useTranslation('sheets');
  const isWide = useWindowDimensions().width >= contentWidth.readable;
  const searchText = useSheetState(editor, (state) => state.searchText);
  const hasLegacyFields = useSheetState(editor, (state) => selectLegacyKeys(state).length > 0);
  const scrollRef = useRef<ScrollView>(null);

  if (searchText !== null) {
    return (
      <Row gap="xs" style={[styles.bar, styles.searchBar]}>
        <Column fills>
          <SearchField
            autoFocus
            label={t('search.label')}
            value={searchText}
            onChangeText={editor.setSearchText}
            onFocus={editor.clearSelection}
          />
        </Column>
        <IconButton icon="close" label={t('search.close')} onPress={() => editor.setSearchText(null)} />
      </Row>
    );
  }

  const views: SheetView[] = [
    ...(editor.kind === 'setup' ? (['pinned'] as const) : []),
    'changed',
    ...editor.groups.keys(),
    ...(hasLegacyFields ? (['legacy'] as const) : []),
  ];
  const revealTab = (offset: number) => scrollRef.current?.scrollTo({ x: Math.max(0, offset - LEADING_MARGIN) });
  const tabs = (
    <Row role="tablist" aria-label={t('views.label')} wraps={isWide} fills={isWide} style={styles.tabs}>
      {views.map((view) => (
        <ViewTab key={view} editor={editor} view={view} onReveal={revealTab} />
      ))}
    </Row>
  );

  return (
    <Row gap="none" style={styles.bar}>
      {isWide ? (
        tabs
      ) : (
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {tabs}
        </ScrollView>
      )}
      <IconButton icon="search" label={t('search.label')} onPress={() => editor.setSearchText('')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingRight: space.sm, paddingBottom: space.sm },
  searchBar: { paddingLeft: space.xl },
  tab: { paddingHorizontal: space.md },
  tabs: { paddingLeft: space.xl, paddingRight: space.sm },
});
