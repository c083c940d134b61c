import { listLegacyFields } from '@crossweight/core/setups/legacy';
import { findField } from '@crossweight/core/templates/fields';
import { filterSections } from '@crossweight/core/templates/fieldSearch';
import type { FieldSection, TemplateField } from '@crossweight/core/templates/types';
import { memo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { selectVisibleKeys, type SheetState } from '../../stores/sheet/sheetState';
import { MessageView } from '../common/MessageView';
import { LegacyPanel } from './LegacyPanel';
import { SectionColumns } from './SectionColumns';
import { SectionPanel } from './SectionPanel';
import { SheetCell } from './SheetCell';
import { type SheetEditorHandle, useSheetState } from './useSheetEditor';

const EMPTY_STATE_ICONS = {
  pinned: 'bookmark-outline',
  changed: 'swap-horizontal',
  search: 'search',
  noMatch: 'search',
  unknownClass: 'cloud-download-outline',
} as const;

interface SheetSectionsProps {
  editor: SheetEditorHandle;
  selectedCellRef: Ref<View>;
}

function selectEmptyState({ searchText, view }: SheetState): keyof typeof EMPTY_STATE_ICONS {
  if (searchText !== null) return searchText.trim() === '' ? 'search' : 'noMatch';
  return view === 'pinned' || view === 'changed' ? view : 'unknownClass';
}

/** The cards of the current view. It renders again only when the set of visible fields changes. */
export const SheetSections = memo(function SheetSections({ editor, selectedCellRef }: SheetSectionsProps) {
  const { t } = useTranslation('sheets');
  const { template, groups } = editor;
  const visibleKeys = useSheetState(editor, selectVisibleKeys);
  const emptyState = useSheetState(editor, selectEmptyState);
  const legacyValues = useSheetState(editor, ({ values }) =>
    Object.fromEntries(
      Object.entries(values).filter(([key]) => !findField(template, key) && visibleKeys.includes(key)),
    ),
  );
  const sections = filterSections(groups, visibleKeys);
  const legacyFields = listLegacyFields(template, legacyValues);

  if (sections.length === 0 && legacyFields.length === 0) {
    return (
      <MessageView
        icon={EMPTY_STATE_ICONS[emptyState]}
        title={t(`empty.${emptyState}.title`)}
        message={t(`empty.${emptyState}.message`)}
      />
    );
  }

  const renderCell = (field: TemplateField, isNarrow: boolean) => (
    <SheetCell editor={editor} field={field} isNarrow={isNarrow} selectedCellRef={selectedCellRef} />
  );
  const renderSection = (section: FieldSection) => (
    <SectionPanel
      key={section.fieldKeys[0]}
      template={template}
      section={section}
      visibleKeys={visibleKeys}
      renderCell={renderCell}
    />
  );

  return (
    <>
      {sections.length > 0 && <SectionColumns sections={sections} renderSection={renderSection} />}
      {legacyFields.length > 0 && <LegacyPanel fields={legacyFields} values={legacyValues} />}
    </>
  );
});
