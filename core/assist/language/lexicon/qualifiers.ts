import type { CornerPhase } from '../../../records/feedback';
import type { CornerSpeed, Position } from '../../symptoms';
import { compileLexicon } from '../patterns';

// Each lexicon maps a phrase to a list of values. An empty list consumes a phrase that only resembles a qualifier.

export const PHASE_LEXICON = compileLexicon<CornerPhase[]>([
  [
    [],
    `(slick|dry|fall|go|drop|blow|take|cool|show|bounce|burn|shut|first|deflect|scrub|lift|let|back) off,
    off of? (ground|jump|line|road|pace|track|camber|limiter|warmer|brake|pipe|BUMP|GAS),
    (center|middle) (diff|spring|shock|of (TIRE|race|run|day|straight|stroke|track|gravity)), roll center,
    mid (stroke|race|range|season|motor|pack|straight|stint|run), halfway (down|through (race|run|main|feature))`,
  ],
  [
    ['entry'],
    'entry, enter, entrance, (turn|tip) (in|into), (in to|into) ~ (corner|hairpin|chicane|sweeper|#|one|three), initial, approach',
  ],
  [['middle'], 'middle, center, mid, apex, steady state, halfway, skidpad, (full|max) lean'],
  [
    ['exit'],
    `exit, off, out of ~ (corner|hairpin|chicane|sweeper|#|two|four), (?<!rear)come out, (drive|power|accelerate) out,
    (after|past) apex, (?<=apex|middle|center)out, leave corner, track out, restart, onto (straight|straightaway)`,
  ],
  [
    ['entry', 'middle', 'exit'],
    'everywhere, (whole|entire) (corner|lap), (every|three|3) phase, entry (to|through) exit, throughout',
  ],
]);

/** What the driver is doing. It gives the phase only where none is named: "loose in, on the gas" is entry. */
export const IMPLIED_PHASE_LEXICON = compileLexicon<CornerPhase[]>([
  [[], 'brake (bias|balance|pad), drag brake'],
  [
    ['entry'],
    `brake, decel, decelerate, deceleration, downshift, (off|out of|off of|trailing|close|chop|release|no) GAS,
    (lift|let|back) off, (when|on|as|if|time|after) lift, coast, slow down`,
  ],
  [['middle'], '(neutral|maintenance|steady|part) throttle, (long|constant radius) ~ corner, sweeper, carousel'],
  [
    ['exit'],
    `(on|under|with|to|into|in|hit|full|apply|open|touch|squeeze|pick up|add|mash|nail|crack|feed|give|pull) GAS,
    power (on|down|oversteer|understeer|slide), (throttle|power) push, accelerate, acceleration, accel,
    (punch|gas|floor)(?=out|[.]|$)`,
  ],
]);

const POSITION_ENTRIES: [Position[], string][] = [
  [['front'], 'front(?!straight|stretch), nose, fork, splitter, handlebar, hand, wrist, arm pump'],
  [['rear'], 'rear'],
  [[], '(than|before|pass|overtake) (front|rear|rf|rr|lf|lr)'],
  [['front', 'rear'], 'both end, (four|4) (tire|wheel|corner)'],
  [['lf'], 'lf'],
  [['rf'], 'rf'],
  [['lr'], 'lr'],
  [['rr'], 'rr'],
];

export const POSITION_LEXICON = compileLexicon(POSITION_ENTRIES);
export const MOTORCYCLE_POSITION_LEXICON = compileLexicon<Position[]>([...POSITION_ENTRIES, [['rear'], 'shock']]);

export const SPEED_LEXICON = compileLexicon<CornerSpeed[]>([
  [[], '(high|low) speed (compression|damping|bump|rebound)'],
  [
    ['fast'],
    '(high|higher) speed, (fast|faster|fastest|quick) ~ (corner|sweeper|stuff|section|kink|one|esses|straight), at speed, flat out, (fourth|fifth|sixth|top) gear (corner|sweeper)?, aero',
  ],
  [
    ['slow'],
    '(low|lower|slow) speed, (slow|slower|slowest|tight|tighter) (corner|stuff|section|one|chicane), hairpin, (first|second) gear',
  ],
]);

export type TurnDirection = 'left' | 'right';

export const TURN_DIRECTION_LEXICON = compileLexicon<TurnDirection[]>([
  [['left'], 'left (hand|hander|corner|turn), (turn|in|on|through) left(?!side)'],
  [['right'], 'right (hand|hander|corner|turn), (turn|in|on|through) right(?!side|at|after|before|as|when|away|now)'],
]);
