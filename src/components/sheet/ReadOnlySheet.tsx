import type { SetupValues } from '@crossweight/core/records/fields';
import { resolveValues } from '@crossweight/core/setups/calculated';
import { listLegacyFields } from '@crossweight/core/setups/legacy';
import { filterSections } from '@crossweight/core/templates/fieldSearch';
import type { ClassTemplate, FieldSection, TemplateField } from '@crossweight/core/templates/types';
import { useTranslation } from 'react-i18next';
import { useUnitPreferences } from '../../hooks/useUnitPreferences';
import { BelowFold } from '../common/BelowFold';
import { MessageView } from '../common/MessageView';
import { Section } from '../common/Section';
import { Column } from '../common/Stack';
import { LegacyPanel } from './LegacyPanel';
import { SectionColumns } from './SectionColumns';
import { SectionPanel } from './SectionPanel';
import { ValueCell } from './ValueCell';

/** The filled fields of a setup, in the viewer's units. It does not scroll by itself. */
export function ReadOnlySheet({ template, values }: { template: ClassTemplate; values: SetupValues }) {
  const { t } = useTranslation('sheets');
  const preferences = useUnitPreferences();
  const resolvedValues = resolveValues(template, values);
  const filledKeys = Object.keys(resolvedValues);
  const legacyFields = listLegacyFields(template, values);

  if (filledKeys.length === 0) {
    return (
      <MessageView icon="document-outline" title={t('empty.readOnly.title')} message={t('empty.readOnly.message')} />
    );
  }

  const renderCell = (field: TemplateField) => (
    <ValueCell field={field} value={resolvedValues[field.key]} preferences={preferences} />
  );
  const renderSection = (section: FieldSection) => (
    <SectionPanel
      key={section.fieldKeys[0]}
      template={template}
      section={section}
      visibleKeys={filledKeys}
      renderCell={renderCell}
    />
  );

  const [firstGroup, ...otherGroups] = template.groups.flatMap((group) => {
    const sections = filterSections([group], filledKeys);
    if (sections.length === 0) return [];
    return (
      <Section key={group.label} title={group.label}>
        <SectionColumns sections={sections} renderSection={renderSection} />
      </Section>
    );
  });
  return (
    <Column gap="md">
      {firstGroup}
      <BelowFold>{otherGroups}</BelowFold>
      {legacyFields.length > 0 && <LegacyPanel fields={legacyFields} values={values} />}
    </Column>
  );
}
