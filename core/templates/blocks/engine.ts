import { defineChoice, defineNumber, defineText, describeSteps } from '../fieldSpecs';
import { defineField, defineSection, type SectionDefinition } from '../sections';
import type { TemplateField } from '../types';

const LEANER_RICHER = describeSteps('Leaner', 'Richer');

export function defineIgnitionTiming(): TemplateField {
  return defineField(
    'ignition_timing',
    'Ignition timing',
    defineNumber('°', [0, 60], 1, describeSteps('Retard', 'Advance')),
  );
}

export function defineSparkPlug(): TemplateField {
  return defineField('spark_plug', 'Spark plug', defineText());
}

export function defineMainJet(): TemplateField {
  return defineField('main_jet', 'Main jet', defineNumber('number', [20, 600], 1, LEANER_RICHER));
}

export function defineNeedleClip(): TemplateField {
  return defineField(
    'needle_clip',
    'Needle clip',
    defineNumber('number', [1, 7], 1, describeSteps('Leaner', 'Richer', 'Groove 1 is the top one')),
  );
}

export function defineMixtureNeedles(): TemplateField[] {
  const needle = defineNumber(
    'turns',
    [0, 8],
    1 / 12,
    describeSteps('Leaner', 'Richer', 'Turns out; one step is 5 minutes'),
  );
  return [
    defineField('low_speed_needle', 'Low needle', needle),
    defineField('high_speed_needle', 'High needle', needle),
  ];
}

export function definePremix(): TemplateField {
  return defineField('premix', 'Fuel and premix', defineText('Such as 25:1 or 4%'));
}

export function defineFuelInjection(): SectionDefinition {
  const pill = defineNumber('size', [20, 250], 5, {
    ...describeSteps('Richer', 'Leaner', 'A bigger pill returns more fuel'),
    acceptsThousandths: true,
  });
  return defineSection('Fuel and ignition', [
    defineField('main_pill', 'Main pill', pill),
    defineField('high_speed_pill', 'High-speed pill', pill),
    defineField('high_speed_bypass_pressure', 'High-speed pressure', defineNumber('psi', [0, 250], 1)),
    defineIgnitionTiming(),
    defineField('nozzles', 'Nozzles', defineText()),
  ]);
}

export function defineStockCarEngine(): SectionDefinition {
  return defineSection('Engine', [
    defineMainJet(),
    defineField('secondary_jet', 'Secondary jet', defineNumber('number', [20, 250], 1, LEANER_RICHER)),
    defineIgnitionTiming(),
    defineField('rev_limit', 'Rev limit', defineNumber('rpm', [4000, 13000], 100)),
  ]);
}

export function defineSlideCarburetor(): SectionDefinition {
  return defineSection('Carburetor', [
    defineMainJet(),
    defineField('pilot_jet', 'Pilot jet', defineNumber('number', [10, 120], 1, LEANER_RICHER)),
    defineNeedleClip(),
    defineField(
      'air_screw',
      'Air screw',
      defineNumber('turns', [0, 5], 1 / 4, describeSteps('Richer', 'Leaner', 'Turns out')),
    ),
    defineField('jet_needle', 'Needle', defineText()),
    defineField('emulsion_tube', 'Emulsion tube', defineText()),
  ]);
}

export function defineFourStrokeKartEngine(): SectionDefinition[] {
  const lash = defineNumber('in', [0, 0.02], 0.001, { acceptsThousandths: true });
  return [
    defineSection('Carburetor', [
      defineField(
        'throttle_slide',
        'Slide or restrictor',
        defineChoice(['Red', 'Green', 'Purple', 'Blue', 'Yellow', 'Gold', 'Black', 'None']),
      ),
      defineNeedleClip(),
      defineMainJet(),
      defineField('float_height', 'Float height', defineNumber('in', [0.4, 1.2], 0.005, { acceptsThousandths: true })),
    ]),
    defineSection('Engine', [
      defineField('valve_lash_intake', 'Intake lash', lash),
      defineField('valve_lash_exhaust', 'Exhaust lash', lash),
      defineField('engine_oil_volume', 'Engine oil', defineNumber('fl oz', [6, 32], 0.5)),
      defineSparkPlug(),
    ]),
    defineClutch(),
  ];
}

export function defineClutch(): SectionDefinition {
  return defineSection('Clutch', [
    defineField('clutch_springs', 'Clutch springs', defineText()),
    defineField('clutch_shoes', 'Clutch shoes', defineText()),
  ]);
}

export function defineEngineMap(): TemplateField {
  return defineField('engine_map', 'Engine map', defineText());
}

export function defineAidLevel(key: string, label: string): TemplateField {
  return defineField(key, label, defineNumber('number', [0, 20], 1, describeSteps('Less', 'More')));
}
