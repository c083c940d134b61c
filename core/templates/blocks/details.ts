import { defineText } from '../fieldSpecs';
import { defineField, defineGroup, defineSection } from '../sections';
import type { FieldGroup, TemplateField } from '../types';

interface DetailOptions {
  engineLabel?: string;
  driverLabel?: string;
  extraFields?: TemplateField[];
}

/** The header of a paper sheet. Hole numbers and measuring points only make sense for a known chassis. */
export function defineDetails({
  engineLabel = 'Engine',
  driverLabel = 'Driver',
  extraFields = [],
}: DetailOptions = {}): FieldGroup {
  return defineGroup('Details', [
    defineSection('Equipment', [
      ...extraFields,
      defineField('chassis_name', 'Chassis', defineText('Make, model, year and serial number')),
      defineField('engine_name', engineLabel, defineText()),
      defineField('driver_name', driverLabel, defineText()),
    ]),
  ]);
}
