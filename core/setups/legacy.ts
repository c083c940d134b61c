import type { SetupValues } from '../records/fields';
import { formatIdentifier } from '../templates/catalog';
import { findField } from '../templates/fields';
import { defineText } from '../templates/fieldSpecs';
import { defineField } from '../templates/sections';
import type { ClassTemplate, TemplateField } from '../templates/types';

/** The field of `template`, or a text field labeled after `fieldKey` if the template does not know the key. */
export function getFieldOrLegacy(template: ClassTemplate, fieldKey: string): TemplateField {
  return findField(template, fieldKey) ?? defineField(fieldKey, formatIdentifier(fieldKey), defineText());
}

/** Fields for the keys of `values` that another template version wrote, sorted by key. */
export function listLegacyFields(template: ClassTemplate, values: SetupValues): TemplateField[] {
  return Object.keys(values)
    .filter((fieldKey) => !findField(template, fieldKey))
    .sort()
    .map((fieldKey) => getFieldOrLegacy(template, fieldKey));
}
