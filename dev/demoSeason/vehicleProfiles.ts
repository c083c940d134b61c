import type { SetupValues } from '@crossweight/core/records/fields';
import type { RecordInput } from '@crossweight/core/records/recordTypes';
import type { TemplateId } from '@crossweight/core/templates/catalog';

/** All of it is invented: these are believable numbers, not recommended setups. */
export interface VehicleProfile {
  name: string;
  number: string;
  templateId: TemplateId;
  baseSetupName: string;
  /** In each field's imperial display unit. */
  baseValues: SetupValues;
  /** The fields that the crew changes between sessions. */
  tuningKeys: string[];
  /** One label and track state a session. */
  program: [label: string, trackState: string][];
  dayCount: number;
  tracks: { name: string; lapMs: number }[];
  reviewNotes: string[];
  wearPartName: string;
  engineLife: Pick<RecordInput<'part'>, 'lifeRaceDays' | 'lifeHours'>;
}

function spreadCorners(key: string, ...values: number[]): SetupValues {
  return Object.fromEntries(values.map((value, index) => [`${key}_${['lf', 'rf', 'lr', 'rr'][index]}`, value]));
}

function spreadAxles(key: string, front: number, rear: number): SetupValues {
  return { [`${key}_front`]: front, [`${key}_rear`]: rear };
}

const SPRINT_CAR: VehicleProfile = {
  name: 'Blue 360',
  number: '27',
  templateId: 'sprint_car',
  baseSetupName: 'Tacky 3/8 mile',
  baseValues: {
    ...spreadCorners('cold_pressure', 10, 12, 6, 9.5),
    ...spreadCorners('tire_circumference', 82, 85, 91, 105),
    ...spreadCorners('torsion_bar', 1025, 1025, 1000, 1025),
    ...spreadCorners('adjuster_turns', 0, 0, 1, 0),
    ...spreadCorners('block_height', 3, 4, 3, 4),
    ...spreadCorners('shock_compression', 8, 8, 6, 10),
    ...spreadCorners('shock_rebound', 6, 6, 14, 8),
    wheel_spacing_lr: 13,
    wheel_spacing_rr: 15,
    top_wing_angle: 24,
    top_wing_setback: 4,
    nose_wing_angle: 15,
    quick_change_top_teeth: 26,
    quick_change_bottom_teeth: 22,
    ring_and_pinion: 4.86,
  },
  tuningKeys: [
    'cold_pressure_rr',
    'tire_circumference_lr',
    'wheel_spacing_rr',
    'top_wing_setback',
    'adjuster_turns_lr',
  ],
  program: [
    ['Hot laps', 'heavy'],
    ['Qualifying', 'tacky'],
    ['Heat', 'tacky'],
    ['Dash', 'drying'],
    ['Feature', 'slick'],
  ],
  dayCount: 1,
  tracks: [
    { name: 'Cedar Ridge Speedway', lapMs: 13_900 },
    { name: 'Red Clay Raceway', lapMs: 16_400 },
    { name: 'Millbrook Bullring', lapMs: 11_700 },
    { name: 'Tri-County Fairgrounds', lapMs: 18_200 },
  ],
  reviewNotes: [
    'Wing back early once the bottom goes black. Unload with less stagger next time.',
    'Moving the RR in fixed the middle. Leave the bars alone.',
    'Too free all night. Start with more LR in it.',
  ],
  wearPartName: 'RR torsion bar',
  engineLife: { lifeRaceDays: 30 },
};

const KART: VehicleProfile = {
  name: 'Club kart',
  number: '8',
  templateId: 'kart_four_stroke',
  baseSetupName: 'Dry baseline',
  baseValues: {
    ...spreadCorners('cold_pressure', 12, 12, 12, 12),
    ...spreadCorners('corner_weight', 78, 79, 104, 104),
    ...spreadAxles('sprocket_teeth', 17, 68),
    ...spreadAxles('hub_length', 80, 90),
    front_width_spacers: 25,
    track_width_rear: 1320,
    seat_struts: 1,
    seat_to_axle: 215,
  },
  tuningKeys: ['front_width_spacers', 'track_width_rear', 'sprocket_teeth_rear', 'cold_pressure_rr'],
  program: [
    ['Practice', 'green'],
    ['Qualifying', 'dry'],
    ['Heat', 'dry'],
    ['Prefinal', 'rubbered'],
    ['Final', 'rubbered'],
  ],
  dayCount: 2,
  tracks: [
    { name: 'Lakeside Kart Club', lapMs: 41_300 },
    { name: 'Pine Hollow Kartway', lapMs: 62_800 },
  ],
  reviewNotes: ['Wider rear stopped the hop once the rubber came down.', 'Drop a tooth when running in the draft.'],
  wearPartName: 'Chain',
  engineLife: { lifeHours: 25 },
};

const RC_BUGGY: VehicleProfile = {
  name: 'Carpet buggy',
  number: '3',
  templateId: 'rc_buggy_2wd',
  baseSetupName: 'Carpet baseline',
  baseValues: {
    ...spreadAxles('ride_height', 13, 13),
    ...spreadAxles('camber', -1, -1),
    ...spreadAxles('shock_oil_wt', 35, 30),
    ...spreadAxles('sway_bar_diameter', 1, 1.2),
    toe_in_angle_rear: 3,
    pinion_teeth: 24,
    spur_teeth: 75,
    internal_ratio: 2.6,
  },
  tuningKeys: ['ride_height_rear', 'camber_rear', 'shock_oil_wt_front', 'pinion_teeth'],
  program: [
    ['Practice', 'medium_grip'],
    ['Q1', 'medium_grip'],
    ['Q2', 'high_grip'],
    ['Q3', 'high_grip'],
    ['A-main', 'high_grip'],
  ],
  dayCount: 1,
  tracks: [{ name: 'Warehouse RC Raceway', lapMs: 15_600 }],
  reviewNotes: ['Heavier front oil calmed it down as the grip came up.', 'Glue the front sidewalls before Q2.'],
  wearPartName: 'Rear driveshafts',
  engineLife: { lifeHours: 40 },
};

export const VEHICLE_PROFILES = [SPRINT_CAR, KART, RC_BUGGY];

/** Which vehicle races on consecutive weekends, newest first. */
export const RACE_ROTATION = [SPRINT_CAR, SPRINT_CAR, KART, SPRINT_CAR, RC_BUGGY];
