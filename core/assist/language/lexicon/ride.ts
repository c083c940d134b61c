import { compileLexicon } from '../patterns';
import type { Term } from './terms';

/** How the chassis and suspension move, in words that every discipline shares. */
export const RIDE_LEXICON = compileLexicon<Term>([
  [
    'bodyRoll',
    `(body|chassis) (roll|lean), EXCESS (body|chassis)? (roll|lean), (roll|lean) ~ too (much|far|hard),
    (roll|lean) excessively, boat, flop, heel over, lean over too (much|far), (lay|fall|roll) over ~ (rr|rf|outside),
    door handle, (roll|lean) (much|more than), (ship|barge|couch), (roll|lean) over (far|hard|much), sloppy, rolly`,
  ],
  [
    'bouncing',
    `bounce, bouncy, porpoise, buck,
    (skip|upset|unsettled|unstable|nervous|jump|hop|skittish|throw|handful|bad|terrible) ~ BUMP,
    BUMP ~ (upset|unsettle|throw), not (take|ride|handle) ~ (bump|curb|kerb|rough),
    (hook|catch|trip) ~ (rut|cushion|hole),
    (launch|airborne|leap|fly|kick|toss|crash|bang|clatter) ~ (curb|kerb|rut|hole), basketball,
    (toss|throw|beat|knock) around, kick up ~ BUMP, not (touch|use|attack) (curb|kerb), jump sideways`,
  ],
  [
    'bicycling',
    `bicycle, (two|2) wheel(?!drive), tip over, tippy, (lift|pick up) ~ (left side|both (inside|left)),
    (left side|inside wheel) ~ (off ground|in air), up on right (side|tire), turn over,
    (left side|inside) (tire|wheel) ~ (lift|come up), on (side|lid)(?=[.]|$), roll over(?=[.]|$)`,
  ],
  ['tractionRoll', `(traction|grip) (roll|flip), flip, barrel roll, (on|onto) (roof|lid), tumble, cartwheel`],
  [
    'wheelie',
    `wheelie, wheelstand, (lift|pull|carry|pick up) front (wheel|tire)?,
    (front|nose) (wheel|tire)? (lift|come up|in air|come? off ground), (carry|pull) wheel,
    front light ~ (GAS|accelerate|acceleration|straight), pick (front|nose) (wheel|tire)? up, EXCESS forward? drive,
    (yank|hike|hoist|loft|stand) ~ (front|rear bumper|rear wheel), (look|point|stare) ~ sky,
    (flip|loop) (over)? backward, on (rear|wheelie) (wheel|bumper|bar)(?=[.]|off|out|down|$),
    (on|onto) (rear tank|tank|rear bumper|bumper|push bar)(?!of),
    (nose|front) ~ (float|light) ~ (straight|backstretch|straightaway|frontstretch)`,
  ],
  [
    'hop',
    `hop, judder, shudder, hoppy, hippity, grip (and)? (let go|release|slip) (and)? grip,
    grip and (release|slip|let go), (hurt|kill|bruise|break|crack) rib`,
  ],
  ['chatter', `chatter, patter, vibrate, vibration, chattery, juddery`],
  [
    'boundUp',
    `bound up?, bind up?, lock down, (too|over) (stuck|hooked up|gripped up), overstuck, stuck (down|to|in track),
    EXCESS (side|rear|overall)? GRIP, scrub ~ speed, not (release|free up|roll free), stuck(?!in|behind|with|at),
    too grippy (at|in|on) rear, rear too grippy, glued (down|to), gripped up, drag ~ (down|through corner),
    too hook up, anchor, handbrake, hand brake on, parking brake`,
  ],
  [
    'insideWheelspin',
    `diff (out|unload), inside ~ (spin|wheelspin|light up) up?, (spin|light up) ~ inside (rear|front)? (tire|wheel)?,
    one (wheel|tire) (peel|fire|spin), one wheelspin, (unloaded|inside) ~ flare,
    (lift|pick up|unload) inside (rear|front) (tire|wheel)? and spin, pizza cutter?, (unloaded|inner) ~ spin,
    peg leg, one leg, inside (wheel|tire|rear|front) ~ smoke, inside (rear|front|wheel) ~ ~ and spin`,
  ],
  [
    'bottoming',
    `bottom out, bottom hard,
    (front|rear|fork|shock|chassis|suspension|frame|nose|splitter|floor|end|stop|and) bottom, blow through,
    (hit|on|onto|into|slam) ~ (bump stop|bumpstop),
    (chassis|frame|nose|splitter|floor|rail|crossmember|valance|skirt|plank) ~
    (slap|hit|drag|dig|ground|touch|rub|smack), scrape, (run out of|use up|through|EXCESS) ~ (travel|stroke),
    slap ~ (land|ground), ground out, spark ~ (straight|brake|BUMP),
    (drag|hit|smack) (chassis|frame|nose|splitter|floor|ground), case out,
    (valance|splitter|skirt|rail|chassis|frame|floor|plank|exhaust|oil
    pan|belly|undertray|diffuser|seat|skid|tray|crossmember|bumper) ~
    (grind|scuff|spark|hit|drag|strike|bang|slam|wear|catch), coil bind, (fender|arch) ~ rub, tire rub,
    (out of|no) (travel|suspension) left?, bang ~ stop, on stop(?=[.]|in|under|on|$),
    (on|into) (splitter|valance|frame rail|crossmember|plank|floor), (ride|door|body) (floor|plank|drag),
    (to|hit|on) stop (on|in|over|at|every), spark(?!plug), land better`,
  ],
  [
    'harsh',
    `harsh, harshness, jar, deflect, jolt, spike, (beat|hurt|kill|pound|hammer) (up|hand|wrist|arm), arm pump,
    not (absorb|soak), not (use|using) ~ (travel|stroke), crash over, more (plush|compliant), plusher, jackhammer,
    (hand|wrist|arm|teeth|spine) ~ (destroy|beat|hurt|kill|sore|pound|rattle|numb|hammer),
    every (small|tiny|single)? (BUMP|pebble), (rock|board) (hard|solid|stiff)(?!TRACK|and slick), rigid, wooden,
    not move enough, no (give|compliance), (fork|shock|suspension) ~ (concrete|brick|solid), treacle, molasses,
    syrup, overdamped, (fork|shock) ~ plank, (shock|suspension|damping) ~ (too slow|too thick), compliance poor,
    LACK compliance, (fork|shock) lock up`,
  ],
  [
    'wallow',
    `wallow, wallowy, pogo, float, floaty, mushy, springy, oscillate, underdamped, rebound too (fast|quick|quickly),
    spring back, bounce ~ (after|on) ~ land, bounce (twice|again|several time), (continue|carry on) ~ bounce,
    marshmallow, (water bed|waterbed), bob, seesaw, see saw, not settle ~ after ~ (BUMP|crest|dip), trampoline,
    spongy`,
  ],
  ['dive', `dive(?!in|bomb), nosedive, (front|nose|fork) ~ (collapse|drop|dip|plunge|sink), pitch forward, stinkbug`],
  [
    'squat',
    `(?<!anti)squat, rear (sit|ride|sink) too? (low|down), (sit|ride|sink) too? low (at|in) rear,
    sit down in (back|rear), rear sit down, dump on rear`,
  ],
  ['tooSoft', `too soft, (fork|shock|suspension|front|rear) soft`],
  ['tooStiff', `too (stiff|firm), (fork|shock|suspension) too? (stiff|hard|firm)`],
]);
