import type { SetupValues } from '../../records/fields';
import type { TemplateId } from '../../templates/catalog';
import { FLAT_TRACK_BIKE, MOTOCROSS_BIKE } from './dirtBike';
import { DIRT_STOCK_CAR } from './dirtStockCar';
import { OVAL_KART } from './ovalKart';
import { PAVEMENT_OVAL } from './pavementOval';
import { RC_OFF_ROAD } from './rcOffRoad';
import { RC_ON_ROAD } from './rcOnRoad';
import { RC_OVAL } from './rcOval';
import { FRONT_DRIVE_ROAD_COURSE, ROAD_COURSE } from './roadCourse';
import { ROAD_RACE_BIKE } from './roadRaceBike';
import { AXLE_RATIO, SPROCKETS } from './shared/gearing';
import { SPRINT_CAR } from './sprintCar';
import { SPRINT_KART } from './sprintKart';
import type { Family, Lever } from './types';

function addGearing(family: Family, gearing: Lever): Family {
  return { ...family, levers: [...family.levers, gearing] };
}

const FAMILIES: Record<TemplateId, Family> = {
  sprint_car: addGearing(SPRINT_CAR, AXLE_RATIO),
  non_wing_sprint: addGearing(SPRINT_CAR, AXLE_RATIO),
  midget: addGearing(SPRINT_CAR, AXLE_RATIO),
  micro_sprint: addGearing(SPRINT_CAR, SPROCKETS),
  dirt_modified: addGearing(DIRT_STOCK_CAR, AXLE_RATIO),
  sport_mod: addGearing(DIRT_STOCK_CAR, AXLE_RATIO),
  dirt_late_model: addGearing(DIRT_STOCK_CAR, AXLE_RATIO),
  dirt_stock_car: addGearing(DIRT_STOCK_CAR, AXLE_RATIO),
  pavement_stock_car: addGearing(PAVEMENT_OVAL, AXLE_RATIO),
  pavement_modified: addGearing(PAVEMENT_OVAL, AXLE_RATIO),
  legends: addGearing(PAVEMENT_OVAL, AXLE_RATIO),
  quarter_midget: addGearing(PAVEMENT_OVAL, SPROCKETS),
  production_car: addGearing(ROAD_COURSE, AXLE_RATIO),
  gt_car: addGearing(ROAD_COURSE, AXLE_RATIO),
  formula_car: addGearing(ROAD_COURSE, AXLE_RATIO),
  road_race_bike: addGearing(ROAD_RACE_BIKE, SPROCKETS),
  motocross_bike: addGearing(MOTOCROSS_BIKE, SPROCKETS),
  flat_track_bike: addGearing(FLAT_TRACK_BIKE, SPROCKETS),
  kart_two_stroke: addGearing(SPRINT_KART, SPROCKETS),
  kart_four_stroke: addGearing(SPRINT_KART, SPROCKETS),
  kart_shifter: addGearing(SPRINT_KART, SPROCKETS),
  kart_oval: addGearing(OVAL_KART, SPROCKETS),
  rc_buggy_2wd: RC_OFF_ROAD,
  rc_buggy_4wd: RC_OFF_ROAD,
  rc_buggy_8th: RC_OFF_ROAD,
  rc_touring: RC_ON_ROAD,
  rc_pan_car: RC_ON_ROAD,
  rc_dirt_oval: RC_OVAL,
};

const FRONT_DRIVE_FAMILY = addGearing(FRONT_DRIVE_ROAD_COURSE, AXLE_RATIO);

export function getFamily(templateId: TemplateId, values: SetupValues): Family {
  return templateId === 'production_car' && values.drive_layout === 'FWD' ? FRONT_DRIVE_FAMILY : FAMILIES[templateId];
}
