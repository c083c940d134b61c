import { GENERIC_SESSIONS } from './blocks/sessionLabels';
import { CLASS_CATALOG, findCatalogEntry, formatIdentifier, type TemplateId } from './catalog';
import { defineSprintCar } from './classes/sprintCars';
import type { ClassDefinition, ClassTemplate } from './types';
import { defineHandlingChips } from './vocabulary';

const CLASS_FACTORIES: Partial<Record<TemplateId, () => ClassDefinition>> = {
  sprint_car: defineSprintCar,
};

const templateCache = new Map<string, ClassTemplate>();

/** A class from a newer app version has no known fields, so all of its values show as legacy fields. */
function buildUnknownTemplate(templateId: string): ClassTemplate {
  return {
    id: templateId,
    discipline: null,
    className: formatIdentifier(templateId),
    version: 0,
    groups: [],
    readingGroups: [],
    handlingChips: defineHandlingChips({ entry: [], middle: [], exit: [] }),
    trackStates: [],
    sessionLabels: GENERIC_SESSIONS,
    defaultPinnedFields: [],
  };
}

function buildTemplate(templateId: string): ClassTemplate {
  const entry = findCatalogEntry(templateId);
  const definition = entry && CLASS_FACTORIES[entry.id]?.();
  return definition ? { ...entry, ...definition } : buildUnknownTemplate(templateId);
}

/** Builds the template on first use and returns the same object afterwards, also for an unknown `templateId`. */
export function getTemplate(templateId: string): ClassTemplate {
  const template = templateCache.get(templateId) ?? buildTemplate(templateId);
  templateCache.set(templateId, template);
  return template;
}

/** For untrusted input: returns `null` for an unknown `templateId` and caches nothing for it. */
export function findTemplate(templateId: string): ClassTemplate | null {
  return findCatalogEntry(templateId) ? getTemplate(templateId) : null;
}

export function listTemplates(): ClassTemplate[] {
  return CLASS_CATALOG.map((entry) => getTemplate(entry.id));
}
