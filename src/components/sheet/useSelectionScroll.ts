import { type ComponentRef, useCallback, useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, View } from 'react-native';
import { hasFinePointer } from '../../device/pointer';
import { space } from '../../theme/tokens';
import type { KeyboardAwareScrollView } from '../common/keyboard';
import type { SheetEditorHandle } from './useSheetEditor';

/** Room for the heading of the card. */
const TOP_MARGIN = 52;

/** Keeps the selected cell visible, and starts each view at its top. */
export function useSelectionScroll(editor: SheetEditorHandle) {
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const selectedCellRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  const revealSelectedCell = useCallback(() => {
    const isKeyboardOpen = editor.store.getState().selection?.isTyping && !hasFinePointer();
    viewportRef.current?.measureInWindow((_viewportX, viewportTop, _viewportWidth, viewportHeight) => {
      selectedCellRef.current?.measureInWindow((_cellX, cellTop, _cellWidth, cellHeight) => {
        const distanceToTop = cellTop - viewportTop - (isKeyboardOpen ? space.xs : TOP_MARGIN);
        const overflow = cellTop + cellHeight + space.lg - (viewportTop + viewportHeight);
        // The keyboard covers the viewport without resizing it, so only the top is certain to be visible.
        const distance = isKeyboardOpen ? distanceToTop : Math.min(distanceToTop, Math.max(0, overflow));
        if (distance !== 0) scrollRef.current?.scrollTo({ y: Math.max(0, scrollOffsetRef.current + distance) });
      });
    });
  }, [editor]);

  useEffect(
    () =>
      editor.store.subscribe((state, previousState) => {
        if (state.view !== previousState.view || state.searchText !== previousState.searchText) {
          scrollOffsetRef.current = 0;
          scrollRef.current?.scrollTo({ y: 0, animated: false });
        }
        if (state.selection && state.selection !== previousState.selection) requestAnimationFrame(revealSelectedCell);
      }),
    [editor, revealSelectedCell],
  );

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
  }

  return { viewportRef, scrollRef, selectedCellRef, handleScroll };
}
