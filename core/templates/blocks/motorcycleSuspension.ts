import { defineNumber, defineText, describeSteps, type Range } from '../fieldSpecs';
import { defineFormula } from '../formulas';
import { defineField, defineGroup, definePositionField, defineSection, type SectionDefinition } from '../sections';
import type { FieldGroup, Formula, NumberSpec, TemplateField } from '../types';
import { SHORTER_LONGER } from './alignment';
import { SOFTER_STIFFER } from './springs';

function defineClicksOut(): NumberSpec {
  return defineNumber('clicks', [0, 60], 1, describeSteps('Firmer', 'Softer', 'Clicks out from fully closed'));
}

function definePreload(): NumberSpec {
  return defineNumber('mm', [0, 50], 0.5, describeSteps('Less', 'More'));
}

export function defineFork(springRange: Range, extraSpringFields: TemplateField[] = []): FieldGroup {
  return defineGroup('Fork', [
    defineSection('Fork adjusters', [
      defineField('fork_compression_clicks_out', 'Fork compression', defineClicksOut()),
      defineField('fork_rebound_clicks_out', 'Fork rebound', defineClicksOut()),
      defineField('fork_preload', 'Fork preload', definePreload()),
      defineField(
        'fork_tube_showing',
        'Fork tube showing',
        defineNumber('mm', [-25, 100], 1, describeSteps('Front up', 'Front down', 'Above the top clamp')),
      ),
    ]),
    defineSection('Fork springs and oil', [
      defineField(
        'fork_spring_rate',
        'Fork spring rate',
        defineNumber('N/mm', springRange, 0.1, describeSteps('Softer', 'Stiffer', 'Per leg; you can type 0.48 kg')),
      ),
      ...extraSpringFields,
      defineField(
        'fork_oil_weight',
        'Fork oil grade',
        defineNumber('wt', [0, 40], 2.5, describeSteps('Thinner', 'Thicker')),
      ),
      defineField(
        'fork_air_gap',
        'Fork oil level',
        defineNumber('mm', [40, 320], 5, describeSteps('More oil', 'Less oil', 'The air gap above the oil')),
      ),
      defineField('fork_oil_volume', 'Fork oil volume', defineNumber('mL', [50, 900], 5, { hint: 'Per leg' })),
    ]),
  ]);
}

export function defineRearShock(springRange: Range): FieldGroup {
  return defineGroup('Shock', [
    defineSection('Shock adjusters', [
      defineField('shock_compression_clicks_out', 'Shock compression', defineClicksOut()),
      defineField('shock_rebound_clicks_out', 'Shock rebound', defineClicksOut()),
      defineField(
        'shock_high_speed_turns_out',
        'High-speed compression',
        defineNumber('turns', [0, 6], 1 / 8, describeSteps('Firmer', 'Softer', 'Turns out from fully closed')),
      ),
      defineField('shock_preload', 'Shock preload', definePreload()),
    ]),
    defineSection('Shock spring and link', [
      defineField('shock_spring_rate', 'Shock spring rate', defineNumber('N/mm', springRange, 1, SOFTER_STIFFER)),
      defineField(
        'shock_length_rear',
        'Shock length',
        defineNumber('mm', [200, 550], 1, describeSteps('Rear down', 'Rear up', 'Eye to eye')),
      ),
      defineField('shock_link', 'Link', defineText()),
    ]),
  ]);
}

function defineSagSection(axle: 'front' | 'rear', label: string, maxSag: number): SectionDefinition {
  const defineLength = (key: string, lengthLabel: string, hint: string): TemplateField =>
    definePositionField(
      axle,
      key,
      `Length ${lengthLabel.toLowerCase()}`,
      defineNumber('mm', [20, 1000], 1, { hint }),
      lengthLabel,
    );
  const defineSagField = (key: string, sagLabel: string, loadedLength: Formula) => {
    const formula = defineFormula('difference', `extended_length_${axle}`, loadedLength);
    return definePositionField(
      axle,
      key,
      sagLabel,
      defineNumber('mm', [0, maxSag], 1, { ...describeSteps('Higher', 'Lower', 'More sag lowers the bike'), formula }),
      sagLabel,
    );
  };
  // The mean of the two settled lengths cancels seal friction; the second measurement is optional.
  const riderLength = defineFormula(
    'mean',
    `rider_length_${axle}`,
    defineFormula('coalesce', `lifted_rider_length_${axle}`, `rider_length_${axle}`),
  );
  return defineSection(label, [
    defineLength('extended_length', 'Fully extended', 'Wheel off the ground'),
    defineLength('bike_only_length', 'Bike only', 'Under its own weight'),
    defineLength('rider_length', 'With rider', 'Pushed down and left to settle'),
    defineLength('lifted_rider_length', 'With rider, lifted', 'Optional: lifted and left to settle'),
    defineSagField('rider_sag', 'Sag with rider', riderLength),
    defineSagField('bike_only_sag', 'Sag, bike only', `bike_only_length_${axle}`),
  ]);
}

export function defineSag(maxSag: number): FieldGroup {
  return defineGroup('Sag', [
    defineSagSection('rear', 'Rear sag', maxSag),
    defineSagSection('front', 'Front sag', maxSag),
    defineSection('Rider', [defineField('rider_weight', 'Rider weight in gear', defineNumber('lb', [35, 420], 1))]),
  ]);
}

export function defineSteeringGeometry(extraFields: TemplateField[] = []): FieldGroup {
  return defineGroup('Geometry', [
    defineSection('Geometry', [
      defineField(
        'clamp_offset',
        'Clamp offset',
        defineNumber('mm', [10, 90], 1, describeSteps('More trail', 'Less trail')),
      ),
      defineField('wheelbase', 'Wheelbase', defineNumber('mm', [800, 1700], 1, SHORTER_LONGER)),
      defineField('steering_damper_clicks_out', 'Steering damper', defineClicksOut()),
      ...extraFields,
    ]),
  ]);
}
