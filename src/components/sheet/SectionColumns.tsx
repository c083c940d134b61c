import type { FieldSection } from '@crossweight/core/templates/types';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme/tokens';
import { BelowFold } from '../common/BelowFold';

const FIRST_SCREEN_SECTION_COUNT = 4;
const MIN_COLUMN_WIDTH = 330;
const MAX_COLUMN_COUNT = 3;

interface SectionColumnsProps {
  sections: FieldSection[];
  renderSection: (section: FieldSection) => ReactNode;
}

function countColumns(width: number): number {
  return Math.min(MAX_COLUMN_COUNT, Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH)));
}

function countRows(sections: FieldSection[]): number {
  return sections.reduce((rowCount, section) => rowCount + 1 + Math.ceil(section.fieldKeys.length / 2), 0);
}

/** Appends each section to the column that is shortest so far. */
function distributeSections(sections: FieldSection[], columnCount: number): FieldSection[][] {
  const columns = Array.from({ length: columnCount }, (): FieldSection[] => []);
  for (const section of sections) {
    columns.reduce((shortest, column) => (countRows(column) < countRows(shortest) ? column : shortest)).push(section);
  }
  return columns;
}

/** One column on a phone, two or three on a tablet or laptop. */
export function SectionColumns({ sections, renderSection }: SectionColumnsProps) {
  const window = useWindowDimensions();
  const [columnCount, setColumnCount] = useState(countColumns(window.width - 2 * space.xl));

  function handleWidthChange(width: number) {
    // A screen in the background is laid out with no width.
    if (width > 0) setColumnCount(countColumns(width));
  }

  return (
    <View style={styles.columns} onLayout={(event) => handleWidthChange(event.nativeEvent.layout.width)}>
      {distributeSections(sections, columnCount).map((column, index) => (
        <View key={index} style={styles.column}>
          {column.slice(0, FIRST_SCREEN_SECTION_COUNT).map(renderSection)}
          <BelowFold key={column[0]?.label}>{column.slice(FIRST_SCREEN_SECTION_COUNT).map(renderSection)}</BelowFold>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.md },
  column: { flex: 1, gap: space.md },
});
