const MILLIMETERS_PER_INCH = 25.4;
const KILOGRAMS_PER_POUND = 0.45359237;
const STANDARD_GRAVITY = 9.80665;
const NEWTONS_PER_POUND = KILOGRAMS_PER_POUND * STANDARD_GRAVITY;

/** `setting` covers what never converts: clicks, turns, holes, teeth, jets, oil grades, bar sizes and ratios. */
export type Quantity =
  | 'length'
  | 'mass'
  | 'pressure'
  | 'springRate'
  | 'volume'
  | 'torque'
  | 'temperature'
  | 'temperatureDifference'
  | 'angle'
  | 'setting';

export interface UnitDefinition {
  quantity: Quantity;
  symbol: string;
  singularSymbol?: string;
  /** stored value = (value − offset) × factor */
  factor: number;
  offset?: number;
  /** Decimal places of a converted or calculated value. */
  decimals: number;
  /** Lower-case spellings accepted after a typed number, besides the symbols. */
  aliases?: string[];
}

const SETTING = { quantity: 'setting', factor: 1, decimals: 2 } as const;

const UNITS = {
  mm: { quantity: 'length', symbol: 'mm', factor: 1, decimals: 1 },
  cm: { quantity: 'length', symbol: 'cm', factor: 10, decimals: 2 },
  m: { quantity: 'length', symbol: 'm', factor: 1000, decimals: 0 },
  in: {
    quantity: 'length',
    symbol: 'in',
    factor: MILLIMETERS_PER_INCH,
    decimals: 2,
    aliases: ['"', '”', '“', '″', 'inch', 'inches'],
  },
  ft: { quantity: 'length', symbol: 'ft', factor: 12 * MILLIMETERS_PER_INCH, decimals: 0, aliases: ['feet'] },
  kg: { quantity: 'mass', symbol: 'kg', factor: 1, decimals: 1, aliases: ['kgs'] },
  g: { quantity: 'mass', symbol: 'g', factor: 0.001, decimals: 0, aliases: ['grams'] },
  lb: { quantity: 'mass', symbol: 'lb', factor: KILOGRAMS_PER_POUND, decimals: 1, aliases: ['lbs', '#', 'pounds'] },
  oz: { quantity: 'mass', symbol: 'oz', factor: KILOGRAMS_PER_POUND / 16, decimals: 1 },
  kPa: { quantity: 'pressure', symbol: 'kPa', factor: 1, decimals: 0 },
  bar: { quantity: 'pressure', symbol: 'bar', factor: 100, decimals: 2 },
  psi: {
    quantity: 'pressure',
    symbol: 'psi',
    factor: (1000 * NEWTONS_PER_POUND) / MILLIMETERS_PER_INCH ** 2,
    decimals: 1,
    aliases: ['lb', 'lbs', '#', 'pounds'],
  },
  'N/mm': { quantity: 'springRate', symbol: 'N/mm', factor: 1, decimals: 1, aliases: ['n', 'nm'] },
  'kg/mm': { quantity: 'springRate', symbol: 'kg/mm', factor: STANDARD_GRAVITY, decimals: 2, aliases: ['kg', 'k'] },
  'lb/in': {
    quantity: 'springRate',
    symbol: 'lb/in',
    factor: NEWTONS_PER_POUND / MILLIMETERS_PER_INCH,
    decimals: 0,
    aliases: ['lb', 'lbs', 'lbs/in', '#'],
  },
  L: { quantity: 'volume', symbol: 'L', factor: 1, decimals: 1, aliases: ['liters', 'litres'] },
  mL: { quantity: 'volume', symbol: 'mL', factor: 0.001, decimals: 0, aliases: ['cc'] },
  gal: { quantity: 'volume', symbol: 'gal', factor: 3.785411784, decimals: 1, aliases: ['gallons'] },
  'fl oz': { quantity: 'volume', symbol: 'fl oz', factor: 0.0295735295625, decimals: 1, aliases: ['oz'] },
  'N·m': { quantity: 'torque', symbol: 'N·m', factor: 1, decimals: 0, aliases: ['nm'] },
  'lb-ft': {
    quantity: 'torque',
    symbol: 'lb-ft',
    factor: NEWTONS_PER_POUND * 0.3048,
    decimals: 0,
    aliases: ['ft-lb', 'lbft', 'ftlb'],
  },
  '°C': { quantity: 'temperature', symbol: '°C', factor: 1, decimals: 0, aliases: ['c'] },
  '°F': { quantity: 'temperature', symbol: '°F', factor: 5 / 9, offset: 32, decimals: 0, aliases: ['f'] },
  'Δ°C': { quantity: 'temperatureDifference', symbol: '°C', factor: 1, decimals: 0, aliases: ['c'] },
  'Δ°F': { quantity: 'temperatureDifference', symbol: '°F', factor: 5 / 9, decimals: 0, aliases: ['f'] },
  '°': { quantity: 'angle', symbol: '°', factor: 1, decimals: 2, aliases: ['deg', 'degrees'] },
  '%': { ...SETTING, symbol: '%', decimals: 1 },
  clicks: { ...SETTING, symbol: 'clicks', singularSymbol: 'click', aliases: ['out', 'clicks out'] },
  turns: { ...SETTING, symbol: 'turns', singularSymbol: 'turn', aliases: ['round', 'rounds'] },
  teeth: { ...SETTING, symbol: 'T', aliases: ['teeth', 'tooth'] },
  wt: { ...SETTING, symbol: 'wt', aliases: ['w'] },
  cSt: { ...SETTING, symbol: 'cSt', aliases: ['cps'] },
  rpm: { ...SETTING, symbol: 'rpm', decimals: 0 },
  min: { ...SETTING, symbol: 'min', aliases: ['minutes'] },
  ratio: { ...SETTING, symbol: '', aliases: [':1'] },
  /** A catalog size in thousandths of an inch, such as a 1025 torsion bar. */
  size: { ...SETTING, symbol: '', aliases: ['in', '"', '”', 'thou'] },
  hole: { ...SETTING, symbol: '', aliases: ['hole', 'holes'] },
  number: { ...SETTING, symbol: '' },
} satisfies Record<string, UnitDefinition>;

export type UnitId = keyof typeof UNITS;

const UNIT_IDS = Object.keys(UNITS) as UnitId[];

export function getUnit(unitId: UnitId): UnitDefinition {
  return UNITS[unitId];
}

/** The units that `unitId` converts to, itself first. */
export function listCompatibleUnits(unitId: UnitId): UnitId[] {
  const { quantity } = getUnit(unitId);
  if (quantity === 'setting') return [unitId];
  return [unitId, ...UNIT_IDS.filter((id) => id !== unitId && getUnit(id).quantity === quantity)];
}

/** The metric unit in which values of `unitId` are stored. */
export function getStoredUnit(unitId: UnitId): UnitId {
  return listCompatibleUnits(unitId).find((id) => getUnit(id).factor === 1) ?? unitId;
}

export function convertToStored(value: number, unitId: UnitId): number {
  const { factor, offset = 0 } = getUnit(unitId);
  // 15 digits drop the binary noise of the multiplication: 13.5 in is stored as 342.9 mm.
  return Number(((value - offset) * factor).toPrecision(15));
}

export function convertFromStored(storedValue: number, unitId: UnitId): number {
  const { factor, offset = 0 } = getUnit(unitId);
  return roundToDecimals(storedValue / factor + offset, 9);
}

export function roundToDecimals(value: number, decimals: number): number {
  // Adding 0 turns −0 into 0.
  return Number(value.toFixed(decimals)) + 0;
}

/** Stored values that differ only by floating-point error are the same value. */
export function isSameNumber(first: number, second: number): boolean {
  return Math.abs(first - second) < 5e-7;
}
