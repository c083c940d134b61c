import { GOAL_REWRITES } from './goalRewrites';

export type Rewrite = [pattern: RegExp, replacement: string];

/** Applied before spelling correction, so that every word stands between spaces. */
export const PUNCTUATION_REWRITES: Rewrite[] = [
  [/['’`]/g, ''],
  [/\bu\/s\b/g, 'understeer'],
  [/\bo\/s\b/g, 'oversteer'],
  [/\bw\/o\b/g, 'without'],
  [/&/g, ' and '],
  [/(\d),(\d{1,2})\s*bar\b/g, '$1.$2 bar'],
  [/(\d),(\d{3})\b/g, '$1$2'],
  [/(\d)([a-z])/g, '$1 $2'],
  [/[!?;\n]|\.(?!\d)/g, ' . '],
  [/[,:()—–]| -+ /g, ' , '],
  [/[^a-z0-9.,]+/g, ' '],
  [/\b(go|com|gett|push|slid|spinn|hopp|turn|roll|plow|bounc|slick|dry|brak|bogg|hook|runn|stepp|wash)in\b/g, '$1ing'],
];

/** Reduces negations to `not`, `no` and `lack`, and removes side effects that the racer only wants to avoid. */
const NEGATION_REWRITES: Rewrite[] = [
  [/\b(?:cant|cannot) ([^.,]{1,60}) without\b/g, '$1 ,'],
  [
    /\b(?:without (?:hurt|mak|los|giv|kill|sacrific|upsett|affect|add|caus)ing|dont want (?:it|to (?:make|lose|hurt|get|end)))\b[^.,]*/g,
    '',
  ],
  [/\b(?:hard|difficult|tough|tricky) to (?:drive|ride|control|handle)\b(?! off| out)/g, 'handful'],
  [/\b(?:wont|cant|cannot|dont|doesnt|didnt|isnt|arent|wasnt|aint|wouldnt|couldnt|hasnt|havent)\b/g, 'not'],
  [/\b(?:never|refuses? to|unable to|fails? to|no longer|barely|hardly|neither|nor)\b/g, 'not'],
  [/\b(?:hard|harder|difficult|tough|reluctant|struggles?|struggling|impossible|a struggle|a fight) to\b/g, 'not'],
  [/\b(?:trouble|difficulty|a hard time|problems?) (?=\w+ing\b)/g, 'not '],
  [/\b(?:zero|without|not any|not much|very little|next to no)\b/g, 'no'],
  [/\b(?:too little|not enough|insufficient|short (?:on|of)|lack of|loss of|not have enough)\b/g, 'lack'],
];

/** Confused words, British spellings and compounds. */
const VARIANT_REWRITES: Rewrite[] = [
  [/\bto (loose|tight|free|much|stiff|soft|hot|low|high)\b/g, 'too $1'],
  [/\b(is|its|too|really|real|bit|little|very|way|super|gets?|getting|snaps?|breaks?|still|cars?) lose\b/g, '$1 loose'],
  [/\blose (?=in\b|on\b|off\b|at\b|going|getting|coming|entry|exit|mid|through|out of|under)/g, 'loose '],
  [/\b(under|on|hard|heavy|when|while|trail|late|the) break(ing|s)\b(?! loose| traction| away)/g, '$1 braking'],
  [/\btyre/g, 'tire'],
  [/\bcentre/g, 'center'],
  [/\bplough/g, 'plow'],
  [/\b(?:go )?cart\b/g, 'kart'],
  [/\boutta\b/g, 'out of'],
  [/\b(under|over) (steer|rev|heat|inflat|gear|rotat)/g, '$1$2'],
  [/\b(head) (shak)|\b(wheel) (spin|stand)|\b(fish) (tail)|\b(hard) (pack)/g, '$1$2$3$4$5$6$7$8'],
  [/\b(side|forward)bite\b/g, '$1 bite'],
  [/\bmid(corner|turn)\b/g, 'mid corner'],
  [/\bturnin\b/g, 'turn in'],
  [/\bstink ?bug\w*/g, 'stinkbug'],
];

/** Wheels, ends, corners and phases. "Turn", "in" and "back" each have several meanings. */
const LOCATION_REWRITES: Rewrite[] = [
  [/\b(?:left front|front left)\b/g, 'lf'],
  [/\b(?:right front|front right)\b/g, 'rf'],
  [/\b(?:left rear|rear left)\b/g, 'lr'],
  [/\b(?:right rear|rear right)\b/g, 'rr'],
  [/\b(?:(?:back|rear|tail|ass) ?end|the back(?! straight| ?stretch)|tail|ass|arse)\b/g, 'rear'],
  [/\bback (?=tire|wheel|brake|step|slid|kick|comes|wants|gets|is |keeps|feels|breaks|snaps)/g, 'rear '],
  [/\bfront ?end\b/g, 'front'],
  [/\b(front|rear|nose) of (?:the|my) (?:car|kart|bike|buggy|truck)\b/g, '$1'],
  [
    /\b(the|a|every|each|in|into|of|off|through|fast|slow|tight|long|flat|speed|mid|both) turns?\b(?! in\b)/g,
    '$1 corner',
  ],
  [/\bturns? (?:\d+|one|two|three|four)\b(?: (?:and )?(?:\d+|two|four)\b)?/g, 'corner'],
  [/\b(?:bend|curve)s?\b/g, 'corner'],
  [/\b(turn(?:s|ing)?) in (?=the\b|a\b|mid|center|slow |fast |tight |long |corner|high|low|ruts|flat)/g, '$1 at '],
  [/\b(?:gett?(?:ing)?|going|coming|heading|driving|way|rolling) in\b(?! the (?:gas|throttle|mid|center))/g, 'entry'],
  [
    /\b(loose|tight|free|push|pushes|good|fine|great|ok) in(?= [.,]| and| but| then| loose| tight| free| on| ?$)/g,
    '$1 entry',
  ],
  [/\b(loose|tight|free|good|fine|great|ok|and) out(?= [.,]| and| but| ?$)/g, '$1 exit'],
  [/\bt(\d+)\b/g, 'corner'],
  [/\b[456] th (?=gear)/g, 'top '],
  [/\b(?:1 st|2 nd) (?=gear)/g, 'second '],
  [/\b(?:above|over) \d{2,3} (?:mph|kph|km h|kmh)\b/g, 'high speed'],
  [/\b(?:the|my) way out\b/g, 'exit'],
  [
    /\b(?:as soon as|the moment|the second|the instant|when) (?:i|he|she|we|you) (?:first )?(?:turn|steer|touch)s?(?: the wheel)?(?! left| right)\b/g,
    'entry',
  ],
  [
    /\b(?:(?:get|gets|getting|got|back|stand|step|stomp|jump|roll|hard) (?:back )?(?:on|in|into) it|(?:mat|floor|gas|gun|punch|hammer|nail|pin|twist|stab) it)\b/g,
    'on gas',
  ],
];

/** Words that stemming would merge with another: "slicks" with "slick", "bottoms" with "the bottom". */
const SLANG_REWRITES: Rewrite[] = [
  [/\b(?:to bike|biking|bikes? up|biked|(?<=(?:it|car|kart|she|and) )bikes)\b/g, 'bicycle'],
  [/\ba (?:lot|ton)\b(?! of)/g, 'too much'],
  [/\bbottom(?:ing|s|ed)\b(?! out)/g, 'bottom out'],
  [/\bdrying\b(?! out| up| off)/g, 'dry out'],
  [
    /\b(?:no|lack\w*|poor|need more) (?:front (?:feel|feedback|confidence)|(?:feel|feedback) (?:from|in) the front)\b/g,
    'front vague',
  ],
  [/\b(?:wets|inters|(?:wet|rain) tires)\b/g, 'tire'],
  [/\bslicks\b(?! off| over| up)|\bslick tires?\b/g, 'tire'],
  [
    /\b(?:lots?|tons?|loads|heaps|plenty|handfuls?|armfuls?) of (?=grip|bite|traction|wheel\b|lock|steering (?:lock|input|angle))/g,
    'much ',
  ],
  [/\b(?:more|increas(?:e|ing)|add(?:ing)?)(?: the| my)?(?: race| rider)? sag\b/g, 'less preload'],
  [/\b(?:less|(?:reduc|decreas)(?:e|ing))(?: the| my)?(?: race| rider)? sag\b/g, 'more preload'],
  [/(^|\. )(?:does|will|would|do i|can i) (?=more|less|add|raise|lower|go|\w+ing\b|an? \w+er\b)/g, '$1should '],
  [/\bnoses (?!down|dive|up (?:off|over|in))/g, 'front '],
  [/\bnot keep the (?:front|nose)(?: wheels?| tires?)? (?:down|on the ground)\b/g, 'wheelie'],
];

/** Problems that are solved, and conditions for which the vehicle was once set up. */
const PAST_REWRITES: Rewrite[] = [
  [
    /(?<!not |nothing |nothing has )\b(?:fixed|cured|solved|sorted|eliminated|dial+ed out|tuned out|got rid of)(?: the| my| our| that)(?: entry| exit| mid corner| center)?\b/g,
    'no',
  ],
  [
    /\b(?:is|has|are|was) (?:now |all |mostly )?(?:gone(?! (?:loose|tight|free|slick|off|soft|greasy|down|up|dry|cold|black))|fixed|cured|sorted|solved)\b|\bwent away\b/g,
    'resolved',
  ],
  [/(?<=s) gone(?= but| and| now| [.,])/g, ' resolved'],
  [/\b(?:set(?: it)? up|(?:tuned|jetted|geared)(?: it)?) (?:in|for|at) [^.,]{1,30}(?=,| and | but )/g, 'was'],
  [
    /(?<=\b(?:still|weeks|on|running|with) (?:\w+ ){0,2})(?:slick|tacky|heavy|wet|rain|sand|mud|hardpack|carpet)(?: track)? set ?up/g,
    'setup',
  ],
  [/\b(?:i|we|ive|weve) (?:tightened|loosened|freed)\b/g, 'changed'],
  [/\b(?:used to|earlier|yesterday|previously)\b/g, 'was'],
];

/** Applied last, because the other rewrites depend on these words. */
const FILLER_REWRITES: Rewrite[] = [
  [/\b(?:wants?|wanted|wanting|tends?|tendency|tries|trying|starts?|started|starting|begins?|likes?|seems?) to\b/g, ''],
  [/\b(?:kind|sort|lots?|bit|ton|tons|loads|heaps|bunch|touch) of\b/g, ''],
  [/\b(?:looking for|could use|would like|id like|searching for)\b/g, 'need'],
  [/\bbit\b/g, ''],
  [/\ball (?:the )?way (?:through|a?round)(?! the (?:travel|stroke|middle|center))/g, 'everywhere'],
];

/** Resolves ambiguities that depend on articles and inflections, which tokenizing then discards. Order matters. */
export const PHRASE_REWRITES: Rewrite[] = [
  ...NEGATION_REWRITES,
  ...VARIANT_REWRITES,
  ...LOCATION_REWRITES,
  ...SLANG_REWRITES,
  ...PAST_REWRITES,
  ...GOAL_REWRITES,
  ...FILLER_REWRITES,
];
