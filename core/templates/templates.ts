import { GENERIC_SESSIONS } from './blocks/sessionLabels';
import { CLASS_CATALOG, findCatalogEntry, formatIdentifier, type TemplateId } from './catalog';
import { defineDirtLateModel, defineDirtModified, defineDirtStockCar, defineSportMod } from './classes/dirtStockCars';
import { defineFourStrokeKart, defineOvalKart, defineShifterKart, defineTwoStrokeKart } from './classes/karts';
import { defineFlatTrackBike, defineMotocrossBike, defineRoadRaceBike } from './classes/motorcycles';
import {
  defineLegendsCar,
  definePavementModified,
  definePavementStockCar,
  defineQuarterMidget,
} from './classes/pavementOvalCars';
import { defineEighthScaleBuggy, defineFourWheelDriveBuggy, defineTwoWheelDriveBuggy } from './classes/rcBuggies';
import { defineRcDirtOvalCar } from './classes/rcDirtOvalCar';
import { definePanCar, defineTouringCar } from './classes/rcOnRoadCars';
import { defineFormulaCar, defineGtCar, defineProductionCar } from './classes/roadCourseCars';
import { defineMicroSprint, defineMidget, defineNonWingSprint, defineSprintCar } from './classes/sprintCars';
import type { ClassDefinition, ClassTemplate } from './types';
import { defineHandlingChips } from './vocabulary';

const CLASS_FACTORIES: Record<TemplateId, () => ClassDefinition> = {
  sprint_car: defineSprintCar,
  non_wing_sprint: defineNonWingSprint,
  midget: defineMidget,
  micro_sprint: defineMicroSprint,
  dirt_modified: defineDirtModified,
  sport_mod: defineSportMod,
  dirt_late_model: defineDirtLateModel,
  dirt_stock_car: defineDirtStockCar,
  pavement_stock_car: definePavementStockCar,
  pavement_modified: definePavementModified,
  legends: defineLegendsCar,
  quarter_midget: defineQuarterMidget,
  production_car: defineProductionCar,
  gt_car: defineGtCar,
  formula_car: defineFormulaCar,
  road_race_bike: defineRoadRaceBike,
  motocross_bike: defineMotocrossBike,
  flat_track_bike: defineFlatTrackBike,
  kart_two_stroke: defineTwoStrokeKart,
  kart_four_stroke: defineFourStrokeKart,
  kart_shifter: defineShifterKart,
  kart_oval: defineOvalKart,
  rc_buggy_2wd: defineTwoWheelDriveBuggy,
  rc_buggy_4wd: defineFourWheelDriveBuggy,
  rc_buggy_8th: defineEighthScaleBuggy,
  rc_touring: defineTouringCar,
  rc_pan_car: definePanCar,
  rc_dirt_oval: defineRcDirtOvalCar,
};

const templateCache = new Map<string, ClassTemplate>();

/** A class from a newer app version has no known fields, so all of its values show as legacy fields. */
function buildUnknownTemplate(templateId: string): ClassTemplate {
  return {
    id: templateId,
    discipline: null,
    className: formatIdentifier(templateId),
    version: 0,
    groups: [],
    readingGroups: [],
    handlingChips: defineHandlingChips({ entry: [], middle: [], exit: [] }),
    trackStates: [],
    sessionLabels: GENERIC_SESSIONS,
    defaultPinnedFields: [],
  };
}

function buildTemplate(templateId: string): ClassTemplate {
  const entry = findCatalogEntry(templateId);
  return entry ? { ...entry, ...CLASS_FACTORIES[entry.id]() } : buildUnknownTemplate(templateId);
}

/** Builds the template on first use and returns the same object afterwards, also for an unknown `templateId`. */
export function getTemplate(templateId: string): ClassTemplate {
  const template = templateCache.get(templateId) ?? buildTemplate(templateId);
  templateCache.set(templateId, template);
  return template;
}

/** For untrusted input: returns `null` for an unknown `templateId` and caches nothing for it. */
export function findTemplate(templateId: string): ClassTemplate | null {
  return findCatalogEntry(templateId) ? getTemplate(templateId) : null;
}

export function listTemplates(): ClassTemplate[] {
  return CLASS_CATALOG.map((entry) => getTemplate(entry.id));
}
