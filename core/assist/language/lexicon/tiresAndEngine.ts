import { compileLexicon } from '../patterns';
import type { Term } from './terms';

export const TIRE_AND_ENGINE_LEXICON = compileLexicon<Term>([
  [
    'pressureHigh',
    `overinflated, (pressure|psi) ~ (too (high|much)|(over|above) ~ target|high|higher than), EXCESS ~ (pressure|air|psi),
    (center|middle) ~ TIRE? ~ HOT (than ~ (edge|shoulder|inside|outside))?, HOT (out|more|most|faster)? (in|at|down|on) (center|middle) (of|than),
    wear ~ (center|middle), (hotter|hottest) ~ (center|middle), crown,
    # (psi|pound|lb|bar) (over|above|too high|high), (over|above) ~ target (hot)? pressure, (pressure|psi) ~ (spike|skyrocket|balloon|shoot up|overshoot), (gain|build|grow) too much`,
  ],
  [
    'pressureLow',
    `underinflated, (pressure|psi) ~ (too low|(under|below) ~ target|low|lower than), lack (tire)? (pressure|air), pressure not (come up|reach|build),
    both ~ (edge|shoulder) ~ HOT, (edge|shoulder) ~ HOT than (center|middle), HOT ~ both (edge|shoulder), (center|middle) ~ TIRE? ~ (cold|colder|cool|cooler|coolest),
    (tire|sidewall) ~ (roll (over|under|onto|on)|fold|squirm|flex), roll ~ sidewall, (inside|inner) and (outside|outer) ~ HOT,
    (rr|lr|rf) ~ (fold|roll under),
    # (psi|pound|lb|bar) (under|below|short|too low|low|shy), (under|below) ~ target (hot)? pressure, not (reach|hit) ~ pressure, pinch flat, (dent|ding) rim`,
  ],
  [
    'innerEdgeHot',
    `(inside|inner) (edge|shoulder|of|temp|temperature|third|part) ~ TIRE? ~ HOT (than ~ (outside|outer|center|middle))?, (inside|inner) ~ HOT than ~ (outside|outer),
    HOT ~ (inside|inner)(?!rear|front|wheel), TIRE (inside|inner) ~ HOT, EXCESS negative? camber, cone wear, tire cone`,
  ],
  [
    'outerEdgeHot',
    `(outside|outer) (edge|shoulder|of|temp|temperature|third|part) ~ TIRE? ~ HOT (than ~ (inside|inner|center|middle))?, (outside|outer) ~ HOT than ~ (inside|inner),
    HOT ~ (outside|outer) (edge|shoulder|of|than|third), (wear|chew|hotter|hottest) ~ on (outside|outer), lack negative? camber`,
  ],
  [
    'tireHot',
    `TIRE ~ (overheat|blister|too hot|greasy|melt|cook|go off|fall off|fade|glaze), TIRE run? hot(?!pressure|psi|#), (overheat|blister|cook|burn up|melt) ~ TIRE, blister,
    grip ~ (fade|fall off|drop off|go away) ~ (lap|late|run|race|end), tire come in too (early|soon|fast|quick|quickly),
    TIRE ~ (give up|die|go away|drop off) ~ (after|late|halfway|end), TIRE (temp|temperature) ~ (too high|too hot|through roof), EXCESS (heat|temp|temperature) in TIRE`,
  ],
  [
    'tireCold',
    `TIRE (stay|too|run|stone|come off)? cold(?!pressure|psi|#|tear), TIRE not ~ (warm|heat|temp|temperature|come in|entry|switch on|fire), (not|LACK) ~ (heat|temp|temperature) (in|into),
    not ~ TIRE ~ (warm|hot|temp|temperature|switch on|come in), (take|slow|long|forever|age) ~ to (come (in|on)|warm|heat|switch on|fire|up to temp|build (heat|grip)), grain, cold tire,
    take ~ lap ~ to (come (in|on)|warm|heat|switch on|fire|work|grip), slow ~ (first|opening|early) ~ lap,
    TIRE (temp|temperature) ~ (low|cold), TIRE ~ (below|under) ~ (window|temp|temperature), no GRIP ~ (first|opening|early) ~ lap`,
  ],
  [
    'overRevving',
    `(hit|on|bounce|bang|into|against|reach|ride|sit|tag) ~ (limiter|chip|rev limit|redline), limiter, overrev, run out of (gear|rev|rpm), (rev|wind|top|max|tap|peak) out,
    EXCESS (rpm|rev|gear), (rpm|rev) ~ too high, gear ~ too (short|low), undergeared,
    scream ~ (straight|before|halfway|early), need (another|extra|taller|longer) gear, (wound|revved|maxed|tapped) out ~ (straight|before|halfway|early)`,
  ],
  [
    'bogging',
    `bog, boggy, lug, not (hit|reach|touch|see|pull|to|near|on) ~ (limiter|chip|redline|rpm|rev|top gear) limiter?, not (pull|accelerate), gear ~ too (tall|long|high), overgeared,
    (rpm|rev) ~ (too low|drop|fall), LACK (acceleration|punch|pull|grunt|(low|bottom) end|rpm|torque), (fall|drop) (off|out of) (pipe|powerband|power band|cam),
    (sluggish|slow|soft|weak) (to? accelerate|acceleration|off|out of|come (off|out)), (engine|motor) ~ (lazy|sluggish|labor),
    need (more|shorter|lower) gear, lack gear, (#|rpm|rev) (short|shy|below|under) ~ (limiter|chip|redline|peak), fall on face, dog (off|out), not (into|use|reach) (top|sixth|6 th) gear?, gutless, no (go|snap|zip|jump) (off|out)`,
  ],
  [
    'engineHot',
    `(engine|motor|water|coolant|esc|oil temp) ~ (hot|overheat|too high|high|thermal|boil|cook|climb), (overheat|cook) (engine|motor), overheat`,
  ],
  [
    'lean',
    `(too|run|go|jet|mixture|engine|motor|look|sound|carb) lean, lean (on top|bog|pop|condition|mixture), plug ~ white, white ~ plug, detonate, detonation, ping, seize, egt ~ (high|hot),
    (pop|backfire) ~ (decel|deceleration|top end), idle hang, hang idle, starve`,
  ],
  [
    'rich',
    `rich, (four|4) stroke (at|on|down|in), blubber, burble, sputter, splutter, load up(?!on|rr|lr|rf), plug ~ (black|wet|sooty|oily), (black|sooty|wet|oily) ~ plug, foul, too fat,
    spooge, smoke ~ (exhaust|pipe|heavily|too much), EXCESS smoke, gurgle, black smoke`,
  ],
  [
    'noTopSpeed',
    `LACK (top (speed|end)|(straight line?|straightaway) speed), (top|straight line) speed ~ (down|low|poor), EXCESS drag(?!brake),
    (slow|passed|pulled|out of (speed|steam|breath)|LACK (speed|time|ground)) ~ (straight|straightaway)`,
  ],
]);
