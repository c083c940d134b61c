import type { Term } from './lexicon/terms';
import { compileLexicon, findMatches, type Match } from './patterns';

const TROUBLE =
  'not, move, walk, wander, step, kick, dance, light, lose, give, let, out, away, around, wash, hang, swing, skip, climb, chase, catch, weak, trust, caster, tiptoe, unsettle, struggle, let down';
const NOT_PRAISED = '(?!fine|good|great|ok|planted|glued|stuck|solid|spring|shock|bar|wing|toe|camber|pressure|diff)';
const PRESSURE = 'psi, pressure, pound, lb, lbs, # bar';
const REVS = 'rpm, rev, tach';
const TREAD = 'TIRE, edge, shoulder';

/** Each cue lists word groups that together imply a term, in any order. The first cue that holds wins. */
const CUE_DEFINITIONS: [Term, ...string[]][] = [
  ['innerEdgeHot', TREAD, 'HOT, cone, grain, tear', '(?<!than)(inside|inner)'],
  ['outerEdgeHot', TREAD, 'HOT, grain, tear', '(?<!than)(outside|outer)'],
  ['pressureHigh', 'tire, tread', 'HOT, bulge, only, above', '(?<!than)(center|middle)'],
  ['pressureHigh', PRESSURE, 'target, window, want, should, hot, build', 'over, above, high, higher, past'],
  ['pressureLow', PRESSURE, 'target, window, want, should, hot', 'under, below, low, short, not (reach|to|up|hit)'],
  ['pressureLow', 'sidewall, chalk, triangle, bead, rim', 'roll, scuff, fold, burp, past, wrinkle, peel'],
  [
    'tireCold',
    'tire',
    'not, no, take, until, slow',
    'cold, heat, temp, temperature, warm, alive, wake, window, fire, switch',
  ],
  [
    'tireHot',
    'tire, soft, compound',
    'hot, gummy, gooey, greasy, feather, ball, toast, junk, fade, fall off, not last, melt, shred, torch',
  ],
  ['bogging', REVS, 'low, short, down, under, below, less, shy, not'],
  ['overRevving', REVS, 'high, over, above, many, past'],
  [
    'engineCold',
    'motor, engine, water, coolant',
    'cold, cool, not (warm|heat|temp|above|over|up|reach|build), too low',
  ],
  ['engineHot', 'motor, engine, water, coolant, esc', 'hot, fade, boil, cook, smell, steam'],
  ['frontLockup', 'brake, outbrake, abs', 'abs, smoke, pinch, snatch, chirp, square', 'front, lf, rf'],
  ['unstable', 'brake, outbrake, abs, downshift', `abs, smoke, pinch, snatch, chirp, ${TROUBLE}`, 'rear, lr, rr'],
  [
    'bottoming',
    'land, jump, dip, compression, g out, underside, underneath',
    'hit, slam, bang, smack, clunk, ground, metal, thud, grind',
  ],
  ['wheelie', 'front, nose', 'GAS, restart, start, straight, exit', 'air, sky, up in, not down'],
  [
    'noTopSpeed',
    'straight, straightaway, backstretch, frontstretch',
    'pass, slow, slower, lose, pull, by, tow, draft, faster, leg',
  ],
  ['noDrive', 'GAS, exit, off, out of', 'traction, hook, forward, tire, grip'],
  ['bogging', 'out of, off, exit, restart', 'pull, slow, lazy, leave, gap, dead, flat, soft, nothing'],
  ['bumps', '(?<!to|toward|exit)BUMP, seam, stutter'],
  ['loose', TROUBLE, `(rear|rr)${NOT_PRAISED}`],
  ['tight', TROUBLE, `(front|nose|rf)${NOT_PRAISED}`],
  ['tight', 'not, end up, miss, need more', 'bottom, apex, line, lane high, wall, fence, turn, rotate, steer, initial'],
];

const CUES = CUE_DEFINITIONS.map(([term, ...groups]) => groups.map((patterns) => compileLexicon([[term, patterns]])));

/** Reads a text in which no known phrase occurs. The match is that of the cue's last group. */
export function findCue(tokens: string[]): Match<Term>[] {
  for (const groups of CUES) {
    const matches = groups.flatMap((group) => findMatches(tokens, group).slice(0, 1));
    if (matches.length === groups.length) return matches.slice(-1);
  }
  return [];
}
