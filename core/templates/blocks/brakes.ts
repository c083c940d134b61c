import { defineNumber, defineText, describeSteps } from '../fieldSpecs';
import { AXLES, defineField, definePositionField, defineSection, type SectionDefinition } from '../sections';
import type { TemplateField } from '../types';

export function defineBrakes(extraFields: TemplateField[] = []): SectionDefinition {
  return defineSection('Brakes', [
    defineField(
      'brake_bias_turns',
      'Brake bias adjuster',
      defineNumber(
        'turns',
        [-30, 30],
        1 / 2,
        describeSteps('Rearward', 'Forward', 'From center; plus is more front brake'),
      ),
    ),
    defineField(
      'brake_bias_percent',
      'Front brake bias',
      defineNumber('%', [20, 90], 0.5, describeSteps('Rearward', 'Forward')),
    ),
    ...extraFields,
    ...AXLES.map((axle) => definePositionField(axle, 'brake_pads', 'Brake pads', defineText())),
  ]);
}
