import {
  startTransition,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, View } from 'react-native';
import { space } from '../../theme/tokens';
import type { ListContentProps } from './listContentProps';
import { useScrollProps } from './useScrollProps';

const ROWS_PER_BATCH = 8;
const ROWS_BEFORE_SCROLL_TARGET = 24;

/** Renders rows as they approach the viewport. In a browser that opens faster than FlashList, which measures each row. */
export function ListContent<Item>({
  ref,
  data,
  renderItem,
  keyExtractor,
  header,
  footer,
  emptyView,
  isGapless,
  tabIndex,
  onEndReached,
  ...scrollOptions
}: ListContentProps<Item>) {
  const scrollProps = useScrollProps(scrollOptions);
  const rowsRef = useRef<HTMLDivElement>(null);
  const [range, setRange] = useState({ start: 0, end: ROWS_PER_BATCH });
  const [scrollTarget, setScrollTarget] = useState<{ childIndex: number }>();
  const start = range.start < data.length ? range.start : 0;
  const { end } = range;

  useImperativeHandle(ref, () => ({
    scrollToIndex(index) {
      const isNearRange = index >= start && index <= end + ROWS_BEFORE_SCROLL_TARGET;
      const nextStart = isNearRange ? start : Math.max(0, index - ROWS_BEFORE_SCROLL_TARGET);
      setRange({ start: nextStart, end: Math.max(isNearRange ? end : 0, index + ROWS_PER_BATCH) });
      setScrollTarget({ childIndex: index - nextStart });
    },
  }));

  useLayoutEffect(() => {
    if (scrollTarget) rowsRef.current?.children[scrollTarget.childIndex]?.scrollIntoView({ block: 'center' });
  }, [scrollTarget]);

  function extendStart() {
    startTransition(() => setRange((current) => ({ ...current, start: Math.max(0, current.start - ROWS_PER_BATCH) })));
  }

  function extendEnd() {
    if (end < data.length)
      startTransition(() => setRange((current) => ({ ...current, end: current.end + ROWS_PER_BATCH })));
    else onEndReached?.();
  }

  // A sentinel reports again when its key changes, so batches continue while it stays in view.
  return (
    <ScrollView {...scrollProps} tabIndex={tabIndex}>
      {start === 0 ? header : <Sentinel key={start} edge="top" onVisible={extendStart} />}
      {data.length === 0 && emptyView}
      <div ref={rowsRef} style={{ display: 'flex', flexDirection: 'column', gap: isGapless ? 0 : space.md }}>
        {data.slice(start, end).map((item, offset) => {
          const index = start + offset;
          return <View key={keyExtractor?.(item, index) ?? index}>{renderItem({ item, index })}</View>;
        })}
      </div>
      {end >= data.length && footer}
      <Sentinel key={`${end}/${data.length}`} edge="bottom" onVisible={extendEnd} />
    </ScrollView>
  );
}

/** Covers one edge of the rendered rows, and reports when it comes into view. */
function Sentinel({ edge, onVisible }: { edge: 'top' | 'bottom'; onVisible: () => void }) {
  const ref = useRef<HTMLDivElement>(null);
  const reportVisible = useEffectEvent(onVisible);
  useEffect(() => {
    const observer = new IntersectionObserver((entries) => {
      if (entries.some((entry) => entry.isIntersecting)) reportVisible();
    });
    if (ref.current) observer.observe(ref.current);
    return () => observer.disconnect();
  }, []);
  return <div ref={ref} style={{ ...sentinelStyle, [edge]: 0 }} />;
}

const sentinelStyle = {
  position: 'absolute',
  width: 1,
  height: 'min(70vh, 100%)',
  overflowAnchor: 'none',
  pointerEvents: 'none',
} as const;
