import type { CornerPhase } from '../records/feedback';

export const SYMPTOM_KINDS = ['handling', 'tire', 'engine', 'condition'] as const;
export type SymptomKind = (typeof SYMPTOM_KINDS)[number];

export interface SymptomDefinition {
  kind: SymptomKind;
  label: string;
  /** The expected effect of a change that helps this symptom. */
  benefit: string;
  /** The phase assumed when the racer names none. */
  phase?: CornerPhase;
  /** The cure is applied at the end or wheel that shows the symptom. */
  isLocal?: boolean;
}

type Traits = Pick<SymptomDefinition, 'phase' | 'isLocal'>;

function defineKind(kind: SymptomKind, defaults: Traits = {}) {
  return (label: string, benefit: string, traits: Traits = {}): SymptomDefinition => ({
    kind,
    label,
    benefit,
    ...defaults,
    ...traits,
  });
}

const defineHandling = defineKind('handling');
const defineTire = defineKind('tire', { isLocal: true });
const defineEngine = defineKind('engine');
const defineCondition = defineKind('condition');

export const SYMPTOMS = {
  loose: defineHandling('Loose', 'More rear grip'),
  tight: defineHandling('Tight', 'Turns better'),
  unstable: defineHandling('Unstable under braking', 'Steadier under braking', { phase: 'entry' }),
  frontLockup: defineHandling('Front locks up', 'Less front lockup', { phase: 'entry' }),
  weakBrakes: defineHandling('Will not slow down', 'Stronger braking', { phase: 'entry' }),
  noDrive: defineHandling('No drive', 'More drive off', { phase: 'exit' }),
  noSideBite: defineHandling('No side bite', 'More side bite', { phase: 'middle' }),
  insideWheelspin: defineHandling('Unloaded wheel spins', 'More power reaches the ground', { phase: 'exit' }),
  edgy: defineHandling('Twitchy', 'Calmer steering', { phase: 'entry' }),
  lazy: defineHandling('Slow to respond', 'Quicker response', { phase: 'entry' }),
  wandering: defineHandling('Wanders on the straight', 'Tracks straighter'),
  bodyRoll: defineHandling('Rolls too much', 'Flatter in the corner', { phase: 'middle' }),
  bouncing: defineHandling('Bounces', 'Calmer over bumps'),
  bicycling: defineHandling('Gets up on two wheels', 'Stays on all four wheels', { phase: 'middle' }),
  tractionRoll: defineHandling('Traction roll', 'Less likely to flip', { phase: 'middle' }),
  wheelie: defineHandling('Wheelies', 'The front stays down', { phase: 'exit' }),
  hop: defineHandling('Hops', 'Less hop', { phase: 'middle' }),
  boundUp: defineHandling('Bound up', 'Rolls more freely', { phase: 'exit' }),
  noLift: defineHandling('Inside rear stays down', 'The inside rear unloads', { phase: 'entry' }),
  headshake: defineHandling('Headshake', 'Steadier at speed'),
  frontTuck: defineHandling('Front tucks', 'A more secure front', { phase: 'entry' }),
  dive: defineHandling('Dives under braking', 'Less dive', { phase: 'entry' }),
  squat: defineHandling('Squats under power', 'Less squat', { phase: 'exit' }),
  kicking: defineHandling('Rear kicks', 'The rear stays down'),
  swapping: defineHandling('Rear swaps side to side', 'The rear tracks straight'),
  noseDown: defineHandling('Jumps nose down', 'Flies flatter'),
  noseUp: defineHandling('Jumps nose up', 'Flies flatter'),
  crossHigh: defineHandling('Tight in lefts, loose in rights', 'The same balance both ways'),
  crossLow: defineHandling('Loose in lefts, tight in rights', 'The same balance both ways'),
  bottoming: defineHandling('Bottoms out', 'Less bottoming', { isLocal: true }),
  harsh: defineHandling('Harsh', 'Absorbs bumps better', { isLocal: true }),
  packing: defineHandling('Packs down', 'Recovers between bumps', { isLocal: true }),
  wallow: defineHandling('Wallows or pogos', 'Settles sooner', { isLocal: true }),
  chatter: defineHandling('Chatter', 'Less chatter', { isLocal: true }),
  toppingOut: defineHandling('Tops out', 'Keeps some extension in hand', { isLocal: true }),
  sagHigh: defineHandling('Too much sag', 'Sag closer to the usual range', { isLocal: true }),
  sagLow: defineHandling('Too little sag', 'Sag closer to the usual range', { isLocal: true }),
  springSoft: defineHandling('Spring too soft', 'Support without extra preload', { isLocal: true }),
  springStiff: defineHandling('Spring too stiff', 'Uses more of its travel', { isLocal: true }),

  pressureHigh: defineTire('Hot pressure high, or tread center hot', 'A flatter contact patch'),
  pressureLow: defineTire('Hot pressure low, or both edges hot', 'A better supported tread'),
  innerEdgeHot: defineTire('Inner edge hot or worn', 'More even tread temperatures'),
  outerEdgeHot: defineTire('Outer edge hot or worn', 'More even tread temperatures'),
  tireHot: defineTire('Tires overheat', 'The tires last the run'),
  tireCold: defineTire('Tires stay cold', 'The tires come in sooner'),

  overRevving: defineEngine('On the limiter too early', 'More top speed, fewer revs'),
  noTopSpeed: defineEngine('Slow on the straight', 'More top speed'),
  bogging: defineEngine('Bogs or will not pull', 'Stronger acceleration'),
  engineHot: defineEngine('Engine or motor runs hot', 'Runs cooler'),
  engineCold: defineEngine('Engine runs cold', 'Reaches its working temperature'),
  slipperSlip: defineEngine('Slipper slips too much', 'Stronger acceleration'),
  leanLow: defineEngine('Lean off idle', 'Cleaner pickup'),
  richLow: defineEngine('Rich off idle', 'Cleaner pickup'),
  lean: defineEngine('Runs lean', 'A safer, richer mixture'),
  rich: defineEngine('Runs rich', 'Cleaner throttle response'),

  lowGrip: defineCondition('Slick or low grip', 'Suits a track with little grip'),
  highGrip: defineCondition('High grip', 'Suits a track with plenty of grip'),
  rubbered: defineCondition('Taking rubber', 'Suits a rubbered track'),
  rough: defineCondition('Rough track', 'Suits a rough track'),
  wet: defineCondition('Rain', 'Suits a wet track'),
  drying: defineCondition('Drying track', 'Suits a drying track'),
  hotWeather: defineCondition('Hot weather', 'Suits the heat'),
  coldWeather: defineCondition('Cold weather', 'Suits the cold'),
  thinAir: defineCondition('Altitude or humid air', 'Suits thinner air'),
  denseAir: defineCondition('Sea level or dense air', 'Suits denser air'),
  sand: defineCondition('Sand', 'Suits sand'),
  mud: defineCondition('Mud', 'Suits mud'),
  hardpack: defineCondition('Hardpack', 'Suits hardpack'),
  shortTrack: defineCondition('Short, twisty track', 'Suits a short track'),
  fastTrack: defineCondition('Long, fast track', 'Suits a fast track'),
};

export type SymptomId = keyof typeof SYMPTOMS;
export const SYMPTOM_IDS = Object.keys(SYMPTOMS) as SymptomId[];

export const AXLES = ['front', 'rear'] as const;
export const WHEELS = ['lf', 'rf', 'lr', 'rr'] as const;

export type BalanceSymptom = 'loose' | 'tight';
export type Axle = (typeof AXLES)[number];
export type Position = Axle | (typeof WHEELS)[number];
export type CornerSpeed = 'fast' | 'slow';

/** A symptom, with as much of its location as is known. */
export interface Complaint {
  symptom: SymptomId;
  phase?: CornerPhase;
  position?: Position;
  speed?: CornerSpeed;
  /** The measurement that revealed it, as a sentence for the card. */
  observation?: string;
  /** Field key to the number of steps that would cancel a measured error. */
  corrections?: Record<string, number>;
}

export const PHASE_PHRASES: Record<CornerPhase, string> = {
  entry: 'on entry',
  middle: 'in the middle',
  exit: 'on exit',
};

export function isBalanceSymptom(symptom: string): symptom is BalanceSymptom {
  return symptom === 'loose' || symptom === 'tight';
}

export function isCondition(complaint: Complaint): boolean {
  return SYMPTOMS[complaint.symptom].kind === 'condition';
}

export function getAxle(position: Position): Axle {
  return position === 'front' || position === 'lf' || position === 'rf' ? 'front' : 'rear';
}

export function describeComplaint({ symptom, phase, speed }: Complaint): string {
  const { label } = SYMPTOMS[symptom];
  if (!isBalanceSymptom(symptom)) return label;
  return [label, phase && PHASE_PHRASES[phase], speed && `in ${speed} corners`].filter(Boolean).join(' ');
}

export function describeTire(position: Position | undefined): string {
  if (!position) return 'tire';
  return `${position === getAxle(position) ? position : position.toUpperCase()} tire`;
}

export function getPhase({ symptom, phase }: Complaint): CornerPhase | undefined {
  return phase ?? SYMPTOMS[symptom].phase;
}
