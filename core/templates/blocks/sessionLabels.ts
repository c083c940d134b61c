import type { SessionLabel } from '../types';

const PRACTICE: SessionLabel = { label: 'Practice', type: 'practice' };
const SECOND_PRACTICE: SessionLabel = { label: 'Practice 2', type: 'practice' };
const QUALIFYING: SessionLabel = { label: 'Qualifying', type: 'qualifying' };
const WARM_UP: SessionLabel = { label: 'Warm-up', type: 'practice', isOptional: true };
const HEAT: SessionLabel = { label: 'Heat', type: 'heat' };
const LAST_CHANCE: SessionLabel = { label: 'Last chance', type: 'heat', isOptional: true };
const B_MAIN: SessionLabel = { label: 'B-main', type: 'feature', isOptional: true };
const A_MAIN: SessionLabel = { label: 'A-main', type: 'feature' };
const FEATURE: SessionLabel = { label: 'Feature', type: 'feature' };
const TEST: SessionLabel = { label: 'Test', type: 'test', isOptional: true };

export const GENERIC_SESSIONS = [PRACTICE, QUALIFYING, HEAT, FEATURE, TEST];

export const DIRT_OVAL_SESSIONS: SessionLabel[] = [
  { label: 'Hot laps', type: 'practice' },
  QUALIFYING,
  HEAT,
  { label: 'Dash', type: 'heat', isOptional: true },
  B_MAIN,
  FEATURE,
  TEST,
];

export const PAVEMENT_OVAL_SESSIONS: SessionLabel[] = [
  PRACTICE,
  SECOND_PRACTICE,
  { label: 'Mock qualifying', type: 'practice', isOptional: true },
  QUALIFYING,
  HEAT,
  { label: 'Consolation', type: 'heat', isOptional: true },
  FEATURE,
  TEST,
];

export const CLUB_OVAL_SESSIONS = [PRACTICE, SECOND_PRACTICE, QUALIFYING, HEAT, B_MAIN, A_MAIN, TEST];

export const ROAD_RACE_SESSIONS: SessionLabel[] = [
  PRACTICE,
  SECOND_PRACTICE,
  QUALIFYING,
  WARM_UP,
  { label: 'Race 1', type: 'feature' },
  { label: 'Race 2', type: 'feature' },
  { label: 'Sprint race', type: 'heat', isOptional: true },
  { label: 'Enduro', type: 'feature', isOptional: true },
  { label: 'Timed run', type: 'qualifying', isOptional: true },
  TEST,
];

export const MOTOCROSS_SESSIONS: SessionLabel[] = [
  PRACTICE,
  QUALIFYING,
  LAST_CHANCE,
  { label: 'Moto 1', type: 'feature' },
  { label: 'Moto 2', type: 'feature' },
  TEST,
];

export const FLAT_TRACK_SESSIONS: SessionLabel[] = [
  PRACTICE,
  QUALIFYING,
  HEAT,
  { label: 'Semi', type: 'heat', isOptional: true },
  LAST_CHANCE,
  { label: 'Main', type: 'feature' },
  TEST,
];

export const SPRINT_KART_SESSIONS: SessionLabel[] = [
  PRACTICE,
  SECOND_PRACTICE,
  WARM_UP,
  QUALIFYING,
  HEAT,
  { label: 'Prefinal', type: 'heat' },
  { label: 'Final', type: 'feature' },
  TEST,
];

export const RC_SESSIONS: SessionLabel[] = [
  PRACTICE,
  { label: 'Seeding', type: 'practice', isOptional: true },
  { label: 'Q1', type: 'qualifying' },
  { label: 'Q2', type: 'qualifying' },
  { label: 'Q3', type: 'qualifying' },
  { label: 'Q4', type: 'qualifying', isOptional: true },
  { ...HEAT, isOptional: true },
  B_MAIN,
  A_MAIN,
  { label: 'A2', type: 'feature', isOptional: true },
  { label: 'A3', type: 'feature', isOptional: true },
  TEST,
];
