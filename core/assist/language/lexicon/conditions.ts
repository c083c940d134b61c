import { compileLexicon } from '../patterns';
import type { Term } from './terms';

export const CONDITION_LEXICON = compileLexicon<Term>([
  [
    'lowGrip',
    `(dry|black)? slick (off|over|up)?, slicker, slicken, slippery, slippy, greasy, slimy, dusty, glassy, polished,
    icy, (low|lower) GRIP, green TRACK, TRACK ~ green, loose (dry|dusty|loamy)? (TRACK|soil|gravel),
    (track|surface) loose(?!in|on|off|entry), TRACK (lose|no|lack|less) (GRIP|rubber),
    TRACK ~ (go away|slow down|glaze|blow off), no rubber, GRIP level? (low|drop|go down), (go|turn) black,
    loose (and)? (dusty|dry), (black|TRACK) and? shiny, shiny ~ (top|bottom), (blow|burn) off TRACK, glass, dust,
    rubber ~ wash (off|away), (rain)? wash ~ rubber (off|away)?, (ice|skating) rink, stop water, dew,
    (top|TRACK) (blow off|use up), use up by`,
  ],
  [
    'highGrip',
    `tacky, sticky, grippy, grippier, (high|higher) GRIP, heavy (wet|tacky)? TRACK, TRACK ~ (heavy|hook up|grip up),
    (wet|tacky) and? heavy, hammer down, GRIP level? (come up|go up|rise|build|increase|high|pick up),
    TRACK ~ (gain|more|plenty of|too much) GRIP, moisture, much GRIP, (freshly|fresh) water, water TRACK, reworked,
    GRIP ~ (come|go) up, black carpet, hard and fast, water ~ (out of|again|TRACK), dump water, (new|fresh) carpet,
    groove ~ (come|build) (in|up), heavy and (fast|wet|tacky|rough), (to|stay|go) heavy,
    GRIP ~ (through roof|sky high|insane|massive|crazy)`,
  ],
  [
    'rubbered',
    `rubber (in|up|down|build|go down|lay), (take|lay|more|much|with) down? rubber, rubber (on)? TRACK,
    TRACK ~ rubber, TRACK (lock|latch) (down|up), lane of rubber`,
  ],
  [
    'rough',
    `rough, rougher, bumpy, bumpier, choppy, rutty, rut (up|out|TRACK), TRACK ~ (rut|hole), washboard, cowboy up,
    (tear|rip|chew|break|beat) up TRACK, TRACK ~ (tear|break|chew|beat) up, TRACK ~ blow out, blow out TRACK, crater,
    pothole, (over|off|on|in|through|across|hit) (bump|chop|curb|kerb|hole|washboard)(?!stop|steer)`,
  ],
  [
    'wet',
    `rain, rainy, wet, damp, drizzle, downpour, pour, shower, standing water, soaked, puddle,
    (chuck|bucket|hose|lash|tip) down, storm, heaven open`,
  ],
  [
    'drying',
    `dry (out|up|off|line), TRACK (go|now|to)? (dry|drier), drier, (lose|no|less) moisture, moisture ~ (go|leave),
    rain stop, stop rain`,
  ],
  [
    'hotWeather',
    `(hot|hotter|warm|warmer|scorching) (summer|sunny|and sunny)?
    (day|weather|afternoon|out|outside|today|tomorrow|air|ambient|TRACK),
    (day|weather|air|ambient|afternoon|TRACK) ~ (hot|hotter|warmer|heat up|warm up), heat (wave|of day), heatwave,
    summer, (air|track|ambient) (temp|temperature) ~ (up|rise|climb|high|higher|jump),
    (scorcher|sweltering|blazing hot|boiling hot), sun (come out|beat), ambient ~ (up|rise|climb|jump),
    # (degree|c|f) (hotter|warmer) (than (when|was|last|morning|practice)|today|now|out)`,
  ],
  [
    'coldWeather',
    `(cold|colder|cool|cooler) (and? (green|damp|dusty|slick))?
    (day|weather|morning|night|out|outside|today|tonight|tomorrow|air|ambient|TRACK),
    (day|weather|air|ambient|morning|night|TRACK) ~ (cold|colder|cooler|cool), chilly, freezing, winter,
    (air|track|ambient)? temperature ~ (drop|fall), (air|track|ambient) temp ~ (drop|fall|down|low), frost, frosty,
    cold (front come|snap), (much|lot) colder, (ambient|temp) (drop|fall),
    # (degree|c|f) (colder|cooler) (than (when|was|last|morning|practice)|today|now|out)`,
  ],
  [
    'thinAir',
    `(high|higher|at|to) (altitude|elevation), mountain, thin air, air ~ (thin|thinner), humid, humidity, muggy,
    density altitude ~ (up|high|higher|climb|rise), # (feet|ft) (elevation|altitude|above sea level), at # (feet|ft)`,
  ],
  [
    'denseAir',
    `(to|at) sea level, (low|lower) (altitude|elevation), (dense|denser) air, air ~ (dense|denser),
    density altitude ~ (down|low|lower|drop)`,
  ],
  ['sand', `sand, sandy`],
  ['mud', `mud, muddy, mudder, slop, swamp, soup, quagmire`],
  [
    'hardpack',
    `hardpack, blue groove, hard (clay|ground|terrain|dirt|soil), baked, TRACK (rock)? hard, concrete hard,
    rock hard (TRACK|ground)`,
  ],
  [
    'shortTrack',
    `(tight|tighter|shorter|small|smaller|twisty|technical) (and? (tight|twisty|technical|indoor|slow))? TRACK,
    bullring, TRACK (tight and)? (twisty|technical|shorter|smaller)`,
  ],
  [
    'fastTrack',
    `(long|longer|big|bigger|large|larger|fast|faster|open|high speed|flowing) TRACK,
    (long|longer) (straight|straightaway), TRACK (longer|bigger), half mile`,
  ],
]);

/** Single words that are unambiguous only in the conditions field, where they cannot describe the vehicle. */
export const BARE_CONDITION_LEXICON = compileLexicon<Term>([
  ['lowGrip', 'green, loose, sloppy, gravel'],
  ['highGrip', 'heavy, hook up'],
  ['rubbered', 'rubber'],
  ['rough', 'rut, square edge'],
  ['hotWeather', 'hot(?!lap), hotter'],
  ['coldWeather', 'cold, colder, cool, cooler'],
]);
