import { compileLexicon } from '../patterns';
import type { Term } from './terms';

/** Handling vocabulary that every discipline shares. */
export const HANDLING_LEXICON = compileLexicon<Term>([
  [
    'ignored',
    `(tight|tighter|tightest) (slow|low speed)? (corner|hairpin|section|stuff|infield|chicane|left|right|one|line|rut|slalom),
    (when|if|as|while) push (hard|harder)?(?!in|on|off|through), push (hard|harder) (?!in|on|off|through|at|mid|entry),
    free (sag|practice|play), loose (bolt|nut|chain|spoke), (bolt|nut|chain|budget|time|race) too? (loose|tight),
    hot lap, (full|steering|more|much|of|extra) lock, lock (axle|diff|hub|rear end), lean (angle|over|on), (full|max|at|of) lean`,
  ],
  [
    'fine',
    `fine, good, great, ok, okay, perfect, neutral, balanced, decent, alright, happy, spot on, no (problem|issue|complaint), well`,
  ],
  [
    'loose',
    `loose, looser, looseness, free, freer, loosen up?, oversteer, oversteery, sideways, fishtail, overrotate, overrotation,
    rear happy, spin (out|around), loop, swap end, (counter steer|countersteer|opposite lock), rotate too (much|fast|quick|quickly|hard),
    EXCESS (rotation|yaw|front GRIP), rear ~ (step|kick|swing|hang|slide|wash|come|break|snap|whip|drift|skate|slip) (out|away|loose|wide),
    (come|swing|whip) (around|round), step out, rear ~ (let go|pass|overtake|give up), (chase|lose|catch|hang) rear(?!GRIP),
    rear ~ not (stick|stay|hold|plant|grip), not rear ~ (under|behind|in line|planted), turn too (much|hard|sharp), back into corner,
    (rr|rear) ~ (hotter|wear (more|faster)) than (rf|front),
    (need|want|add|induce) more? understeer`,
  ],
  [
    'tight',
    `tight, tighter, tightness, snug, tighten up?, push, pushy, plow, shove, understeer, understeery, tight corner (entry|exit),
    not (to|want)? (turn|rotate|steer|cut|pivot|point|corner), LACK ~ (steering|rotation|turn in)(?!damper|wheel|lock|angle|input|effort),
    (front|nose) ~ (wash|scrub|skate|give up|let go|take off|drift|go away), wash (out|up|wide), (run|go|drift|swing|end up|carry) ~ wide,
    (go|carry) straight, (front|nose) ~ not (bite|stick|grip|hook|hold|turn), not (hold|stay on|finish|make|hit|tighten|reach) ~ (line|bottom|apex|corner),
    run out of (track|road|room), (head|nose|drift|go|drive) ~ (for|to|toward|at) ~ (wall|fence), (drift|walk|move|climb) up track,
    (turn|rotate|steer|corner) (better|more|tighter|sharper), EXCESS (steering (lock|input|angle)|wheel), more (wheel|lock|steering lock) to, dump truck,
    (rf|front) ~ (hotter|wear (more|faster)) than (rr|rear),
    (need|want|add|induce) more? oversteer, (pitch|throw|toss|back) ~ (sideways|in|entry) to ~ (turn|rotate), LACK corner speed`,
  ],
  [
    'snap',
    `snap (loose|free|oversteer|sideways|around|to oversteer|into oversteer)?, rear ~ snap (loose|out|around|sideways)?`,
  ],
  [
    'noDrive',
    `LACK (forward|rear|exit|straight line)? drive, LACK forward GRIP, forward (bite|traction|drive), wheelspin, spin up,
    (spin|light up|light|blow|smoke|buzz|haze|burn off|break) ~ (tire|wheel) (loose|up)?, (tire|wheel|rear) (only|simply)? spin(?!out|around),
    light up rear, rear light up, not (to|rear to?)? hook up?, not (put|lay)? GAS (down|to ground), not (go|drive|move) forward,
    not (drive|launch|dig) (off|out), hook up (better|more), (put|lay) GAS down better, drive off ~ (poor|bad|weak|terrible|lack),
    not (stay)? up? on bar, fall off bar`,
  ],
  [
    'noSideBite',
    `LACK (side|lateral|overall|mechanical|cornering|corner) GRIP, (four|4) wheel (slide|drift), (slide|skate|drift) ~ (four|4|both end),
    (four|4|both end|whole) ~ (slide|skate|drift), (slide|skate) (across|up|on top), on top of track, not (dig|bite|set) (in|into), on ice,
    not (roll|lean) (over|onto|on), LACK GRIP (anywhere|everywhere|overall|at (both|either) end|front (or|and) rear), flat slide`,
  ],
  [
    'noGrip',
    `LACK (front|rear|edge)? (grip|bite), slide, slidey, skate, skatey, slip, drift, not (stick|grip), grip ~ (poor|bad|terrible)`,
  ],
  [
    'noTraction',
    `LACK (front|rear)? traction(?!roll|control|compound), break traction, traction (poor|bad|terrible|problem|issue|limited)`,
  ],
  ['spin', `spin`],
  [
    'nervous',
    `unstable, instability, nervous, squirrelly, squirrely, squirm, sketchy, unsettled, wiggle, wag, dance, snake, skittish, not (stable|settle|planted),
    LACK ~ stability, more stable, rear ~ (light|move around|wander|lively|walk), over place, handful`,
  ],
  ['lockup', `lock up?, lockup, flat spot, flatspot, skid`],
  ['unstable', `(wheel|axle) hop ~ (brake|entry|downshift), EXCESS rear (brake|bias)`],
  ['frontLockup', `EXCESS front (brake|bias)`],
  [
    'edgy',
    `twitchy, twitch, edgy, darty, dart, hooky, grabby, pointy, too (aggressive|responsive|sensitive|direct|reactive|sharp),
    EXCESS ~ steering, steering too (quick|fast), (easier|not) to? drive(?!off|out|forward), calm ~ (down|steering), front ~ (grab|dig|hook) in?`,
  ],
  [
    'lazy',
    `lazy, unresponsive, numb, vague, (slow|sluggish|heavy|dull) (to|on|in|at)? (turn|steer|respond|response|react|change direction|transition|direction change|chicane|slalom),
    (steer|turn in|response|direction change) too? (slow|slowly|sluggish|dull), LACK ~ (response|responsiveness|agility), not (change direction|respond|react),
    (more|not) (responsive|agile|nimble), (quicker|sharper|faster|crisper|sharpen|quicken) up? (steering|turn in|response|direction change|transition),
    (long|slow|forever) to (take set|settle|react|respond)`,
  ],
  [
    'wandering',
    `wander, tramline, (dart|darty|twitchy|nervous|unstable|weave|hunt|squirrelly) ~ (straight|straightaway)(?!line? brake), not (track|go|run|drive|hold) straight,
    LACK straight line stability`,
  ],
  [
    'bodyRoll',
    `(body|chassis) (roll|lean), EXCESS (body|chassis)? (roll|lean), (roll|lean) ~ too (much|far|hard), (roll|lean) excessively, boat, flop`,
  ],
  [
    'bouncing',
    `bounce, bouncy, porpoise, buck, (skip|upset|unsettled|unstable|nervous|jump|hop|skittish|throw|handful|bad|terrible) ~ BUMP, BUMP ~ (upset|unsettle|throw)`,
  ],
  [
    'bicycling',
    `bicycle, (two|2) wheel(?!drive), tip over, tippy, (lift|pick up) ~ (left side|both (inside|left)), (left side|inside wheel) ~ (off ground|in air),
    up on right (side|tire)`,
  ],
  ['tractionRoll', `(traction|grip) (roll|flip), flip, barrel roll, (on|onto) (roof|lid), tumble, cartwheel`],
  [
    'wheelie',
    `wheelie, wheelstand, (lift|pull|carry|pick up) front (wheel|tire)?, (front|nose) (wheel|tire)? (lift|come up|in air|come? off ground),
    (carry|pull) wheel, front light ~ (GAS|accelerate|acceleration|straight)`,
  ],
  ['hop', `hop, judder, shudder`],
  ['chatter', `chatter, patter, vibrate, vibration`],
  [
    'boundUp',
    `bound up?, bind up?, lock down, (too|over) (stuck|hooked up|gripped up), overstuck, stuck (down|to|in track), EXCESS (side|rear|overall)? GRIP, scrub ~ speed, not (release|free up|roll free),
    stuck(?!in|behind|with|at)`,
  ],
  [
    'insideWheelspin',
    `diff (out|unload), inside ~ (spin|wheelspin|light up) up?, (spin|light up) ~ inside (rear|front)? (tire|wheel)?, one (wheel|tire) (peel|fire|spin), one wheelspin, balloon`,
  ],
  [
    'bottoming',
    `bottom out, bottom (hard|on|over|in|under|at|when|through), (front|rear|fork|shock|chassis|suspension|frame|nose|splitter|floor|end|stop|and) bottom, blow through,
    (hit|on|onto|into|slam) ~ (bump stop|bumpstop), (chassis|frame|nose|splitter|floor|rail|crossmember|valance|skirt|plank) ~ (slap|hit|drag|dig|ground|touch|rub|smack),
    scrape, (run out of|use up|through|EXCESS) ~ (travel|stroke), slap ~ (land|ground), ground out`,
  ],
  [
    'harsh',
    `harsh, harshness, jar, deflect, jolt, spike, (beat|hurt|kill|pound|hammer) (up|hand|wrist|arm), arm pump, not (absorb|soak), not (use|using) ~ (travel|stroke), crash over, more (plush|compliant), plusher`,
  ],
  [
    'wallow',
    `wallow, wallowy, pogo, float, floaty, mushy, springy, oscillate, underdamped, rebound too (fast|quick|quickly), spring back`,
  ],
  ['dive', `dive(?!in|bomb), nosedive, (front|nose|fork) ~ (collapse|drop|dip|plunge|sink), pitch forward, stinkbug`],
  ['squat', `(?<!anti)squat, rear (sit|ride|sink) too? (low|down)`],
  ['tooSoft', `too soft, (fork|shock|suspension|front|rear) soft`],
  ['tooStiff', `too (stiff|firm), (fork|shock|suspension) too? (stiff|hard|firm)`],
]);
