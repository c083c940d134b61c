export const DISCIPLINE_NAMES = {
  dirt_oval: 'Dirt oval',
  pavement_oval: 'Pavement oval',
  road_course: 'Road course',
  motorcycle: 'Motorcycle',
  kart: 'Kart',
  rc: 'RC',
};

export type Discipline = keyof typeof DISCIPLINE_NAMES;
export const DISCIPLINES = Object.keys(DISCIPLINE_NAMES) as Discipline[];

/** Every class by name, for lists and pickers that should not build a template. */
export const CLASS_CATALOG = [
  { id: 'sprint_car', className: 'Winged sprint car', discipline: 'dirt_oval' },
  { id: 'non_wing_sprint', className: 'Non-wing sprint', discipline: 'dirt_oval' },
  { id: 'midget', className: 'Midget', discipline: 'dirt_oval' },
  { id: 'micro_sprint', className: 'Micro sprint', discipline: 'dirt_oval' },
  { id: 'dirt_modified', className: 'Dirt modified', discipline: 'dirt_oval' },
  { id: 'sport_mod', className: 'Sport mod / B-mod', discipline: 'dirt_oval' },
  { id: 'dirt_late_model', className: 'Dirt late model', discipline: 'dirt_oval' },
  { id: 'dirt_stock_car', className: 'Dirt stock car', discipline: 'dirt_oval' },
  { id: 'pavement_stock_car', className: 'Late model / stock car', discipline: 'pavement_oval' },
  { id: 'pavement_modified', className: 'Pavement modified', discipline: 'pavement_oval' },
  { id: 'legends', className: 'Legends car', discipline: 'pavement_oval' },
  { id: 'quarter_midget', className: 'Quarter midget', discipline: 'pavement_oval' },
  { id: 'production_car', className: 'Production car', discipline: 'road_course' },
  { id: 'gt_car', className: 'GT car', discipline: 'road_course' },
  { id: 'formula_car', className: 'Formula car', discipline: 'road_course' },
  { id: 'road_race_bike', className: 'Road race bike', discipline: 'motorcycle' },
  { id: 'motocross_bike', className: 'Motocross bike', discipline: 'motorcycle' },
  { id: 'flat_track_bike', className: 'Flat track bike', discipline: 'motorcycle' },
  { id: 'kart_two_stroke', className: '2-stroke kart', discipline: 'kart' },
  { id: 'kart_four_stroke', className: '4-stroke kart', discipline: 'kart' },
  { id: 'kart_shifter', className: 'Shifter kart', discipline: 'kart' },
  { id: 'kart_oval', className: 'Oval kart', discipline: 'kart' },
  { id: 'rc_buggy_2wd', className: 'RC 1/10 2WD buggy', discipline: 'rc' },
  { id: 'rc_buggy_4wd', className: 'RC 1/10 4WD buggy', discipline: 'rc' },
  { id: 'rc_buggy_8th', className: 'RC 1/8 buggy', discipline: 'rc' },
  { id: 'rc_touring', className: 'RC 1/10 touring car', discipline: 'rc' },
  { id: 'rc_pan_car', className: 'RC 1/12 pan car', discipline: 'rc' },
  { id: 'rc_dirt_oval', className: 'RC dirt oval', discipline: 'rc' },
] as const satisfies readonly { id: string; className: string; discipline: Discipline }[];

export type CatalogEntry = (typeof CLASS_CATALOG)[number];
export type TemplateId = CatalogEntry['id'];

export function findCatalogEntry(templateId: string): CatalogEntry | null {
  return CLASS_CATALOG.find((entry) => entry.id === templateId) ?? null;
}

export function listClasses(discipline: Discipline): CatalogEntry[] {
  return CLASS_CATALOG.filter((entry) => entry.discipline === discipline);
}

/** A readable label for an identifier that this app version does not know: `wing_angle` becomes "Wing angle". */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replaceAll('_', ' ').trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function getClassName(templateId: string): string {
  return findCatalogEntry(templateId)?.className ?? formatIdentifier(templateId);
}
