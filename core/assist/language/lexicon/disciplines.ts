import type { Discipline } from '../../../templates/catalog';
import { compileLexicon, type Lexicon } from '../patterns';
import type { Term } from './terms';

const MOTORCYCLE_LEXICON = compileLexicon<Term>([
  [
    'headshake',
    `headshake, tank (slap|slapper), tankslapper, wobble, shimmy, weave, shake head,
    (bar|handlebar|front|head|steering) ~ (shake|slap|flap|wag|oscillate|twitch), twitchy,
    (unstable|nervous|instability) ~ (speed|straight), LACK (high speed|straight line) stability, wobbly,
    (rip|tear|yank) ~ out of hand, lock to lock, (bar|handlebar) ~ (side to side|back and forth)`,
  ],
  [
    'frontTuck',
    `tuck, knife, fold, (fall|flop|drop) (in|into|to inside),
    (turn|tip|steer) in? too (fast|quick|quickly|sharp|sharply|much), oversteer (in|into)? corner,
    (dive|cut|turn) (to|toward) inside, front dig in?, turn under, front oversteer`,
  ],
  [
    'tight',
    `stand up, sit up, lose front(?!GRIP), (climb|pop|jump|ride|come) (out of|over) (rut|berm),
    not stay in (rut|berm), not lean, not in (rut|berm), climb out, (front|fork) (ride|sit|stay) too? high, chopper,
    not (settle|lay) (in|into|over), not ~ (inside|tight) line, blow (berm|rut),
    front ~ (ride|push|go) over (berm|rut), hold down with, (constant|steady) ~ pressure ~ bar`,
  ],
  [
    'lazy',
    `(heavy|slow|sluggish|not) (to|on|in)? (tip|flick|transition), (steer|turn in|handle) too? heavy,
    (effort|muscle|wrestle|heavy) ~ (turn|steer|direction|corner|chicane|side to side|esses),
    (fight|force|wrestle|muscle|work) ~ (lean|turn|tip|over|into corner), truck, barge, effort,
    (heavy|slow) (steering|side to side|to change), not (change direction|side to side|over in),
    strength to`,
  ],
  [
    'packing',
    `pack (down|up)?, not (recover|extend|return), rebound too slow,
    (harsh|harsher|stiffer|lower|harder|worse) ~ (series|successive|consecutive|repeated|each) ~ BUMP?, dead,
    (lower and lower|deeper and deeper|harsher and harsher|stiffer and stiffer),
    first (BUMP|hit|one|couple|few) ~ (fine|ok|good), (stay|stuck) (down|compressed|deep)`,
  ],
  [
    'kicking',
    `kick(?!out|start|sideways|side), buck, (throw|pitch|send) ~ (over bar|forward|out of seat), endo,
    (rear|shock) ~ kick ~ (seat|up|over bar), (eject|launch|catapult) ~ (seat|forward|over), seat ~ (hit|slap|smack),
    donkey`,
  ],
  [
    'swapping',
    `swap, (kick|hop|step|bounce|dance|deflect|go) ~ side to side, kick sideways,
    rear ~ (pass front|sideways|fishtail) ~ whoop`,
  ],
  ['unstable', `back (in|into), rear ~ (lift|off ground|in air|come up), stoppie, EXCESS engine brake, rear ~ light`],
  ['wallow', `pump, bounce, bouncy, see saw, seesaw, (rock|hobby) horse, (bob|bounce|move|pump) up and down`],
  ['chatter', `hop, skip, judder`],
  ['bottoming', `bottom(?!end|of), clank, metal to metal, (zip tie|o ring) ~ bottom`],
  ['toppingOut', `(fork|shock|suspension|rear|front) ~ top out`],
  ['noDrive', `highside, high side, rear (tire|wheel)? spin (up|come out)?, and spin`],
  [
    'noseDown',
    `(nose|front) (down|low|dive|drop|heavy) ~ (jump|air), (jump|fly|land) ~ (nose|front) (down|low|first|heavy)`,
  ],
  ['noseUp', `(nose|front) (up|high) ~ (jump|air), (jump|fly) ~ (nose|front) (up|high)`],
  ['sagHigh', `EXCESS (rider|race|rear|front)? sag, sag too (much|high|big|deep|far)`],
  ['sagLow', `lack (rider|race|rear|front)? sag, sag (lack|too (low|small))`],
  [
    'springSoft',
    `spring ~ too (soft|light|weak), (no|lack) (free|static) sag, (free|static) sag (lack|too (low|small)),
    too heavy for, undersprung, preload ~ (maxed|max|maximum), (crank|max|run out of|wind in) out? preload,
    (gain|put on) # (lb|lbs|pound|kg|kilo)(?!hot|of (air|pressure))`,
  ],
  [
    'springStiff',
    `spring ~ too (stiff|hard|heavy|firm), EXCESS (free|static) sag, (free|static) sag too (much|high|big),
    too light for, oversprung`,
  ],
  ['tireCold', `cold (tear|shear)`],
  ['tireHot', `hot tear`],
  [
    'harsh',
    `(skip|deflect|ping|ricochet) ~ BUMP, hardtail, (only|not) use ~ (half|travel|stroke),
    (?<!no)(travel|stroke) (left|unused|remaining), only use ~ ~ (travel|stroke)`,
  ],
  ['dive', `(front|fork) (ride|sit) too? (low|deep)`],
  ['wheelie', `loop (up|out|over)?`],
]);

const KART_LEXICON = compileLexicon<Term>([
  [
    'noLift',
    `not (lift|unload|jack|pick up) ~ (inside|rear|wheel|lr),
    (inside|inner|lr) ~ not (to|enough)? (lift|unload|come|release|pick), not (inside|inner) ~ (lift|unload|up|off),
    (sit|stay|run|too) flat(?!out), LACK ~ (lift|jack),
    (inside|inner) rear ~ (drag|scrub|stay|plant|drop|set down|come down)`,
  ],
  [
    'hop',
    `bounce, bouncy, skip, chatter, buck, EXCESS (lift|jack), lift ~ too (much|high),
    inside ~ (up|air) too (long|high)`,
  ],
  ['boundUp', `(flat|dead|die) (off|on exit|out of|come), (rear|wheel) (sit|set|come|drop) down too (early|soon)`],
  ['edgy', `steering too? heavy, heavy steering, steering ~ (weigh|heavy)`],
  ['snap', `then ~ kick out?, (?<=push)kick`],
]);

const RC_LEXICON = compileLexicon<Term>([
  [
    'tractionRoll',
    `roll over, rollover, tip over, (two|2) wheel(?!drive), bicycle, roll (in|on) ~ (corner|sweeper|carpet|chicane),
    (lift|pick up) inside (rear|wheel)`,
  ],
  [
    'noseDown',
    `nose (down|first|heavy), (nosedive|nose dive|dive) ~ (jump|air), lawn dart, land on nose, rear ~ kick ~ jump,
    (front|nose) (drop|dip|dive|low) ~ (jump|air|lip|double|triple), endo, (land|jump|fly) ~ nose,
    nose (plant|in|over)`,
  ],
  ['noseUp', `nose (up|high), parachute, (back flip|backflip), land ~ rear first, (land|jump|fly) ~ nose (up|high)`],
  ['bottoming', `bottom, slap`],
  ['loose', `hook(?!up), donut`],
  ['slipperSlip', `slipper ~ (slip|scream|squeal|whine|sing|howl|too loose|loose|hot|glaze|melt)`],
  ['wheelie', `slipper ~ too tight`],
  ['insideWheelspin', `balloon`],
]);

/** Searched before the shared lexicons, so that a discipline's meaning of a word wins a tie. */
export const DISCIPLINE_LEXICONS: Partial<Record<Discipline, Lexicon<Term>>> = {
  motorcycle: MOTORCYCLE_LEXICON,
  kart: KART_LEXICON,
  rc: RC_LEXICON,
};
