import type { Discipline } from '../templates/catalog';
import type { UsageMeasure } from './usage';

/** A common part and a typical service interval, from general racing knowledge. The racer can edit every value. */
export interface PartPreset {
  name: string;
  category: string;
  measure: UsageMeasure;
  limit: number;
}

const OVAL_PRESETS: PartPreset[] = [
  { name: 'Engine', category: 'Engine', measure: 'raceDays', limit: 20 },
  { name: 'Engine oil', category: 'Fluids', measure: 'raceDays', limit: 3 },
  { name: 'Shocks', category: 'Suspension', measure: 'laps', limit: 550 },
  { name: 'Valve springs', category: 'Engine', measure: 'laps', limit: 500 },
  { name: 'Rod ends', category: 'Suspension', measure: 'raceDays', limit: 15 },
];

export const PART_PRESETS: Record<Discipline, PartPreset[]> = {
  dirt_oval: OVAL_PRESETS,
  pavement_oval: OVAL_PRESETS,
  road_course: [
    { name: 'Brake pads', category: 'Brakes', measure: 'hours', limit: 12 },
    { name: 'Wheel hubs', category: 'Suspension', measure: 'hours', limit: 50 },
    { name: 'Engine', category: 'Engine', measure: 'hours', limit: 60 },
  ],
  motorcycle: [
    { name: 'Engine oil', category: 'Fluids', measure: 'hours', limit: 5 },
    { name: 'Piston', category: 'Engine', measure: 'hours', limit: 15 },
    { name: 'Fork and shock', category: 'Suspension', measure: 'hours', limit: 30 },
  ],
  kart: [
    { name: 'Top end', category: 'Engine', measure: 'hours', limit: 10 },
    { name: 'Bottom end', category: 'Engine', measure: 'hours', limit: 25 },
    { name: 'Chain', category: 'Drivetrain', measure: 'hours', limit: 8 },
  ],
  rc: [
    { name: 'Shock oil', category: 'Fluids', measure: 'raceDays', limit: 4 },
    { name: 'Diff oil', category: 'Fluids', measure: 'raceDays', limit: 4 },
  ],
};
