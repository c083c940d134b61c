import { defineChoice, defineNumber, defineText, describeSteps } from '../fieldSpecs';
import { CORNERS, defineField, defineGrid, defineGroup, defineSection, type SectionDefinition } from '../sections';
import type { FieldGroup } from '../types';

const FROM_FULL_STIFF = { fieldKey: 'shock_click_direction', value: 'From full stiff' };

function defineClicks(key: string, label: string): SectionDefinition {
  const options = { ...describeSteps('Softer', 'Firmer'), reversedWhen: FROM_FULL_STIFF };
  return defineGrid(CORNERS, key, label, defineNumber('clicks', [0, 80], 1, options));
}

function defineClickDirection(): SectionDefinition {
  const direction = defineChoice(['From full soft', FROM_FULL_STIFF.value], 'Left blank, clicks count from full soft');
  return defineSection('How you count', [defineField(FROM_FULL_STIFF.fieldKey, 'Clicks counted', direction)]);
}

export function defineOvalShocks(extraSections: SectionDefinition[] = []): FieldGroup {
  return defineGroup('Shocks', [
    defineGrid(CORNERS, 'shock_valving', 'Shock valving', defineText('The code on the shock, such as 5/3')),
    defineClicks('shock_compression', 'Compression'),
    defineClicks('shock_rebound', 'Rebound'),
    defineClickDirection(),
    defineGrid(CORNERS, 'shock_gas_pressure', 'Shock gas', defineNumber('psi', [0, 400], 5)),
    ...extraSections,
    defineGrid(CORNERS, 'shock_name', 'Shock', defineText('Maker and serial number')),
  ]);
}

export function defineRoadDampers({ hasHighSpeed }: { hasHighSpeed: boolean }): FieldGroup {
  return defineGroup('Dampers', [
    defineClicks('shock_compression', hasHighSpeed ? 'Low-speed bump' : 'Bump'),
    defineClicks('shock_rebound', hasHighSpeed ? 'Low-speed rebound' : 'Rebound'),
    ...(hasHighSpeed
      ? [
          defineClicks('shock_high_speed_compression', 'High-speed bump'),
          defineClicks('shock_high_speed_rebound', 'High-speed rebound'),
        ]
      : []),
    defineClickDirection(),
    defineGrid(CORNERS, 'shock_name', 'Damper', defineText('Maker, valving and serial number')),
  ]);
}
