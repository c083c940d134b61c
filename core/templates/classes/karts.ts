import { defineCamber, defineCaster, defineOvalToe, LOWER_HIGHER, NARROWER_WIDER } from '../blocks/alignment';
import { defineBrakes } from '../blocks/brakes';
import { defineDetails } from '../blocks/details';
import {
  defineFourStrokeKartEngine,
  defineIgnitionTiming,
  defineMainJet,
  defineMixtureNeedles,
  defineNeedleClip,
  definePremix,
  defineSlideCarburetor,
  defineSparkPlug,
} from '../blocks/engine';
import { defineSprockets, SPROCKET_PINS } from '../blocks/gearing';
import { defineKartFrontEnd, defineKartRearEnd, defineKartWeights, defineSprintKartSeat } from '../blocks/kartChassis';
import {
  defineEngineReadings,
  defineHotPressures,
  defineOvalTireReadings,
  defineTireTemperatures,
  type EngineTemperature,
} from '../blocks/readings';
import { CLUB_OVAL_SESSIONS, SPRINT_KART_SESSIONS } from '../blocks/sessionLabels';
import {
  CORNER_PRESSURE_PINS,
  defineCircumferences,
  defineColdPressures,
  defineSetCompound,
  defineTireSet,
  OVAL_TIRE_PINS,
} from '../blocks/tires';
import { CIRCUIT_TRACK_STATES, DIRT_TRACK_STATES } from '../blocks/trackStates';
import { defineChoice, defineNumber, defineText, describeSteps, type Range } from '../fieldSpecs';
import {
  CORNERS,
  defineField,
  defineGrid,
  defineGroup,
  defineSection,
  FRONT_CORNERS,
  SIDES,
  type SectionDefinition,
} from '../sections';
import type { ClassDefinition, TemplateField } from '../types';
import { defineHandlingChips, defineTrackStates } from '../vocabulary';

function defineKartSprockets(frontRange: Range, rearRange: Range): SectionDefinition {
  const chain = defineField('chain_size', 'Chain', defineChoice(['#219', '#35', '#428']));
  return defineSprockets({ labels: ['Driver sprocket', 'Axle sprocket'], frontRange, rearRange, extraFields: [chain] });
}

function defineTwoStrokeEngine(extraFields: TemplateField[]): SectionDefinition {
  return defineSection('Engine', [
    defineField('radiator_tape', 'Radiator tape', defineNumber('%', [0, 100], 5)),
    ...extraFields,
    defineSparkPlug(),
    definePremix(),
  ]);
}

function defineSprintKart(drivetrain: SectionDefinition[], temperatures: EngineTemperature[]): ClassDefinition {
  const rims = defineField('rim_material', 'Rims', defineChoice(['Aluminum', 'Magnesium']));
  return {
    version: 1,
    groups: [
      defineGroup('Tires', [defineColdPressures(CORNERS, [4, 50], 0.25), defineTireSet([defineSetCompound(), rims])]),
      defineKartFrontEnd(),
      defineKartRearEnd(),
      defineGroup('Gear and engine', drivetrain),
      defineKartWeights(defineSprintKartSeat(), { isOval: false }),
      defineDetails(),
    ],
    readingGroups: [
      defineGroup('Tires', [defineHotPressures(CORNERS, 55), defineTireTemperatures()]),
      defineEngineReadings(temperatures),
    ],
    handlingChips: defineHandlingChips(
      { entry: ['unstable'], middle: ['hop', 'no_side_bite'], exit: ['no_drive', 'bound_up', 'bogging'] },
      // To a karter "tight" means bound up, so understeer is labeled "Push".
      { tight: 'Push', hop: 'Hops', bogging: 'Bogs' },
    ),
    trackStates: defineTrackStates(CIRCUIT_TRACK_STATES),
    sessionLabels: SPRINT_KART_SESSIONS,
    defaultPinnedFields: [
      ...CORNER_PRESSURE_PINS,
      'front_width_spacers',
      'caster_position',
      'track_width_rear',
      ...SPROCKET_PINS,
    ],
  };
}

export function defineTwoStrokeKart(): ClassDefinition {
  const carburetor = defineSection('Carburetor', [...defineMixtureNeedles(), defineMainJet(), defineNeedleClip()]);
  const engine = defineTwoStrokeEngine([defineField('exhaust_name', 'Header and pipe', defineText())]);
  return defineSprintKart([defineKartSprockets([8, 20], [55, 110]), carburetor, engine], ['water', 'exhaust', 'head']);
}

export function defineFourStrokeKart(): ClassDefinition {
  return defineSprintKart([defineKartSprockets([10, 26], [45, 90]), ...defineFourStrokeKartEngine()], ['head']);
}

export function defineShifterKart(): ClassDefinition {
  const engine = defineTwoStrokeEngine([
    defineField('squish', 'Squish', defineNumber('mm', [0.4, 2.5], 0.05)),
    defineIgnitionTiming(),
  ]);
  return defineSprintKart(
    [defineKartSprockets([10, 24], [17, 40]), defineSlideCarburetor(), engine, defineBrakes()],
    ['water', 'exhaust'],
  );
}

function defineTirePreparation(): SectionDefinition[] {
  return [
    defineGrid(
      CORNERS,
      'durometer',
      'Durometer',
      defineNumber('number', [10, 90], 1, describeSteps('Softer', 'Harder')),
    ),
    defineGrid(SIDES, 'outside_prep_coats', 'Outside prep coats', defineNumber('number', [0, 40], 1)),
    defineGrid(
      SIDES,
      'inside_prep_volume',
      'Inside prep',
      defineNumber('mL', [0, 400], 5, { hint: 'Per tire; you can type 2 oz' }),
    ),
    defineGrid(SIDES, 'tire_cut', 'Tire cut', defineText('Profile and depth')),
    defineSection('Tire set', [
      defineField('tire_set', 'Tire set', defineText('Brand, date code and set number')),
      defineField('tire_additive', 'Prep used', defineText('Product and date')),
    ]),
  ];
}

export function defineOvalKart(): ClassDefinition {
  const circumferenceRange = [28, 38] as const;
  const seat = defineSection('Seat', [
    defineField('seat_height', 'Seat height', defineNumber('in', [0, 30], 1 / 8, LOWER_HIGHER)),
    defineField(
      'seat_to_axle',
      'Seat back to axle',
      defineNumber('in', [0, 30], 1 / 8, describeSteps('Rearward', 'Forward')),
    ),
  ]);
  return {
    version: 1,
    groups: [
      defineGroup('Tires', [
        defineColdPressures(CORNERS, [2, 40], 0.25),
        defineCircumferences(circumferenceRange, 1 / 8, 4),
        ...defineTirePreparation(),
      ]),
      defineKartWeights(seat, { isOval: true }),
      defineGroup('Front end', [
        defineCamber(FRONT_CORNERS, [-6, 4], 0.25),
        defineCaster([0, 22], 0.5),
        defineGrid(
          FRONT_CORNERS,
          'spindle_washers',
          'Spindle washers',
          defineNumber('number', [0, 16], 1, { hint: 'Above the spindle; more loads that corner' }),
        ),
        defineOvalToe([-0.5, 0.5], 1 / 32),
      ]),
      defineGroup('Widths', [
        defineGrid(
          CORNERS,
          'wheel_gap',
          'Wheel gap to frame',
          defineNumber('in', [0, 5], 1 / 16, describeSteps('In', 'Out')),
        ),
        defineSection('Track width', [
          defineField('track_width_rear', 'Rear track', defineNumber('in', [30, 50], 1 / 8, NARROWER_WIDER)),
        ]),
      ]),
      defineGroup('Gear and engine', [defineKartSprockets([8, 26], [45, 90]), ...defineFourStrokeKartEngine()]),
      defineDetails(),
    ],
    readingGroups: [defineOvalTireReadings(40, circumferenceRange), defineEngineReadings(['head'])],
    handlingChips: defineHandlingChips(
      { entry: ['unstable'], middle: ['no_side_bite', 'hop', 'bicycling'], exit: ['no_drive', 'bound_up'] },
      { hop: 'Hops' },
    ),
    trackStates: defineTrackStates([...DIRT_TRACK_STATES, 'dusty']),
    sessionLabels: CLUB_OVAL_SESSIONS,
    defaultPinnedFields: [
      ...OVAL_TIRE_PINS,
      'cross_percent',
      'spindle_washers_lf',
      'spindle_washers_rf',
      ...SPROCKET_PINS,
    ],
  };
}
