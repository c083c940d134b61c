import type { SetupValues } from '../../records/fields';
import { findCatalogEntry, type Discipline, type TemplateId } from '../../templates/catalog';
import { getTemplate } from '../../templates/templates';
import type { ClassTemplate } from '../../templates/types';
import type { UnitPreferences } from '../../units/preferences';
import { getFamily } from '../knowledge/families';
import type { Family } from '../knowledge/types';

/** The vehicle being tuned: its class, its present values, and the knowledge that applies to it. */
export interface Sheet {
  templateId: TemplateId;
  template: ClassTemplate;
  discipline: Discipline;
  family: Family;
  values: SetupValues;
  preferences: UnitPreferences;
}

export function createSheet(templateId: string, values: SetupValues, preferences: UnitPreferences): Sheet {
  const entry = findCatalogEntry(templateId);
  if (!entry) throw new Error(`Unknown templateId "${templateId}"`);
  const { id, discipline } = entry;
  return { templateId: id, template: getTemplate(id), discipline, family: getFamily(id, values), values, preferences };
}
