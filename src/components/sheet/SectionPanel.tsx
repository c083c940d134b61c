import { isCalculatedField } from '@crossweight/core/setups/calculated';
import { getFieldOrLegacy } from '@crossweight/core/setups/legacy';
import type { ClassTemplate, FieldSection, TemplateField } from '@crossweight/core/templates/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { Divider, Panel } from '../common/Panel';

interface SectionPanelProps {
  template: ClassTemplate;
  section: FieldSection;
  visibleKeys: readonly string[];
  renderCell: (field: TemplateField, isNarrow: boolean) => ReactNode;
}

function splitIntoRows(fields: TemplateField[], columnCount: number): TemplateField[][] {
  const rowCount = Math.ceil(fields.length / columnCount);
  return Array.from({ length: rowCount }, (_row, index) =>
    fields.slice(index * columnCount, (index + 1) * columnCount),
  );
}

/** One card of a sheet: its measurements, and below them the numbers calculated from them. */
export function SectionPanel({ template, section, visibleKeys, renderCell }: SectionPanelProps) {
  const styles = useStyles();
  const isVisible = (field: TemplateField) => visibleKeys.includes(field.key);
  const fields = section.fieldKeys.map((key) => getFieldOrLegacy(template, key));
  // A grid keeps the slots of hidden fields, so that an RR value stays on the right.
  const inputFields = fields.filter(
    (field) => !isCalculatedField(field) && (section.layout !== 'single' || isVisible(field)),
  );
  const inputRows = splitIntoRows(inputFields, section.layout === 'triple' ? 3 : 2).filter((row) =>
    row.some(isVisible),
  );
  const calculatedRows = splitIntoRows(
    fields.filter((field) => isCalculatedField(field) && isVisible(field)),
    2,
  );

  function renderRow(row: TemplateField[]) {
    return (
      <View key={row[0]?.key} style={styles.row}>
        {row.map((field) => (
          <View key={field.key} style={styles.slot}>
            {isVisible(field) ? renderCell(field, row.length > 2) : <View style={styles.hiddenCell} />}
          </View>
        ))}
      </View>
    );
  }

  return (
    <Panel title={section.label} style={styles.panel}>
      {inputRows.map(renderRow)}
      {inputRows.length > 0 && calculatedRows.length > 0 && <Divider />}
      {calculatedRows.map(renderRow)}
    </Panel>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  slot: { flex: 1 },
  hiddenCell: { flex: 1, borderRadius: radius.cell, borderWidth: 1, borderStyle: 'dashed', borderColor: palette.line },
}));
