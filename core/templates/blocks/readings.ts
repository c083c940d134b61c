import { defineChoice, defineNumber, type Range } from '../fieldSpecs';
import { defineFormula } from '../formulas';
import {
  CORNERS,
  defineField,
  defineGrid,
  defineGroup,
  definePositionField,
  defineSection,
  FRONT_CORNERS,
  POSITION_LABELS,
  REAR_CORNERS,
  type Position,
  type SectionDefinition,
} from '../sections';
import type { FieldGroup, TemplateField } from '../types';

const TREAD_ZONES = ['inner', 'middle', 'outer'];

const ENGINE_TEMPERATURES = {
  water: { label: 'Water temperature', max: 320 },
  oil: { label: 'Oil temperature', max: 380 },
  head: { label: 'Head temperature', max: 650 },
  exhaust: { label: 'Exhaust temperature', max: 1800 },
  motor: { label: 'Motor temperature', max: 400 },
  speed_control: { label: 'ESC temperature', max: 300 },
};

export type EngineTemperature = keyof typeof ENGINE_TEMPERATURES;

export function defineHotPressures(positions: Position[], maxPsi: number): SectionDefinition {
  const gains = positions.map((position) => {
    const formula = defineFormula('difference', `hot_pressure_${position}`, `cold_pressure_${position}`);
    return definePositionField(
      position,
      'pressure_gain',
      'Pressure gain',
      defineNumber('psi', [-20, 40], 0.25, { formula, hint: 'Hot minus cold' }),
      `${POSITION_LABELS[position]} gain`,
    );
  });
  return defineGrid(
    positions,
    'hot_pressure',
    'Hot pressure',
    defineNumber('psi', [2, maxPsi], maxPsi > 40 ? 0.5 : 0.25),
    gains,
  );
}

export function defineTireTemperatures(): SectionDefinition {
  const temperature = defineNumber('°F', [32, 400], 1, { hint: 'Inner is the edge nearest the chassis' });
  const differenceRange: Range = [-200, 200];
  const defineMean = (corners: Position[]) =>
    defineFormula(
      'mean',
      ...corners.flatMap((corner) => TREAD_ZONES.map((zone) => `tire_temperature_${zone}_${corner}`)),
    );
  const zoneFields = CORNERS.flatMap((corner) =>
    TREAD_ZONES.map((zone) => {
      const shortLabel = `${POSITION_LABELS[corner]} ${zone}`;
      return defineField(`tire_temperature_${zone}_${corner}`, `${shortLabel} temperature`, temperature, shortLabel);
    }),
  );
  const spreads = CORNERS.map((corner) => {
    const formula = defineFormula('difference', `tire_temperature_inner_${corner}`, `tire_temperature_outer_${corner}`);
    return definePositionField(
      corner,
      'temperature_spread',
      'Temperature spread',
      defineNumber('Δ°F', differenceRange, 1, { formula, hint: 'Inner minus outer' }),
      `${POSITION_LABELS[corner]} spread`,
    );
  });
  const balance = defineNumber('Δ°F', differenceRange, 1, {
    hint: 'Front average minus rear average',
    formula: defineFormula('difference', defineMean(FRONT_CORNERS), defineMean(REAR_CORNERS)),
  });
  return {
    label: 'Tire temperature',
    layout: 'triple',
    fields: [...zoneFields, ...spreads, defineField('temperature_balance', 'Front over rear', balance)],
  };
}

export function defineEngineTemperatures(temperatures: EngineTemperature[]): TemplateField[] {
  return temperatures.map((id) => {
    const { label, max } = ENGINE_TEMPERATURES[id];
    return defineField(`${id}_temperature`, label, defineNumber('°F', [32, max], 5));
  });
}

export function defineEngineReadings(temperatures: EngineTemperature[]): FieldGroup {
  const rpmRange: Range = [1000, 25000];
  const projection = defineFormula(
    'quotient',
    defineFormula('product', 'peak_rpm', 'planned_final_drive'),
    'final_drive',
  );
  return defineGroup('Engine', [
    defineSection('Engine', [
      defineField('peak_rpm', 'Peak rpm', defineNumber('rpm', rpmRange, 50)),
      defineField('minimum_rpm', 'Lowest rpm', defineNumber('rpm', rpmRange, 50)),
      ...defineEngineTemperatures(temperatures),
    ]),
    defineSection('Try another gear', [
      defineField('planned_final_drive', 'Final drive to try', defineNumber('ratio', [0.5, 25], 0.01)),
      defineField('projected_peak_rpm', 'Peak rpm with it', defineNumber('rpm', rpmRange, 50, { formula: projection })),
    ]),
  ]);
}

export function defineShockTravel(): SectionDefinition {
  return defineGrid(CORNERS, 'shock_travel', 'Shock travel', defineNumber('in', [0, 12], 1 / 8));
}

export function defineDirtTrackReadings(): FieldGroup {
  const line = defineChoice(['Bottom', 'Middle', 'Top']);
  return defineGroup('Track', [
    defineSection('Surface and line', [
      defineField('track_roughness', 'Roughness', defineChoice(['Smooth', 'Choppy', 'Rutted'])),
      defineField('track_cushion', 'Cushion', defineChoice(['None', 'Low', 'High', 'On the wall'])),
      defineField('fast_line_turns_1_2', 'Fast line, turns 1–2', line),
      defineField('fast_line_turns_3_4', 'Fast line, turns 3–4', line),
      defineField('line_driven', 'Line driven', line),
    ]),
  ]);
}

export function defineOvalTireReadings(maxPsi: number, circumferenceRange: Range): FieldGroup {
  return defineGroup('Tires', [
    defineHotPressures(CORNERS, maxPsi),
    defineTireTemperatures(),
    defineGrid(CORNERS, 'hot_circumference', 'Hot circumference', defineNumber('in', circumferenceRange, 1 / 8), [
      defineField(
        'hot_stagger_rear',
        'Hot rear stagger',
        defineNumber('in', [-3, 26], 1 / 8, {
          formula: defineFormula('difference', 'hot_circumference_rr', 'hot_circumference_lr'),
        }),
      ),
    ]),
    defineGrid(CORNERS, 'tread_depth', 'Tread depth', defineNumber('in', [0, 1], 1 / 32)),
    defineGrid(CORNERS, 'hot_durometer', 'Durometer after the run', defineNumber('number', [0, 100], 1)),
  ]);
}

export function defineOvalCarReadings(
  maxPsi: number,
  circumferenceRange: Range,
  temperatures: EngineTemperature[] = ['water', 'oil'],
): FieldGroup[] {
  return [
    defineOvalTireReadings(maxPsi, circumferenceRange),
    defineGroup('Travel', [defineShockTravel()]),
    defineEngineReadings(temperatures),
  ];
}
