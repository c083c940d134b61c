import type { Rewrite } from './rewrites';

const VEHICLE = '(?:it|her|him|(?:the|my|this|our) (?:\\w+ )?(?:car|kart|bike|buggy|truck|chassis|thing|sprint|mod))';
const GOAL_OBJECT = `(?: ${VEHICLE}(?: up)?| up(?: ${VEHICLE})?|(?= (?:on|in|off|(?:the |my )?(?:corner|entry|exit|middle|center))\\b))`;
const AFTER_GOAL_WORD =
  '(?<!(?:wants|tends?|starts|started|seems|begins|likes|tries|going) to |(?:it|car|kart) (?:will|would) )' +
  '(?<=^|[.,] |(?:to|will|would|help|please|gotta|should|can|must) |(?:do|can|should|could|would|help) (?:i|we|you|me|us) )';

/** A goal names the opposite complaint: "help me tighten it up" reports a loose car, "it tightens up" a tight one. */
export const GOAL_REWRITES: Rewrite[] = [
  [/(?<=^|\. )(more|better|less) (?![^.]* (?:made|makes|gave|gives|helped|helps|did|does)\b)/g, 'need $1 '],
  [new RegExp(`${AFTER_GOAL_WORD}\\b(?:tighten|(?<=to |i |we )snug)${GOAL_OBJECT}`, 'g'), 'loose'],
  [new RegExp(`${AFTER_GOAL_WORD}\\b(?:loosen|(?<=to |i |we |me |will |would )free)${GOAL_OBJECT}`, 'g'), 'tight'],
  [
    new RegExp(`\\bfree ${VEHICLE} up\\b|\\bneeds? (?:to be )?(?:freed|freeing|loosened|loosening)(?: up)?`, 'g'),
    'tight',
  ],
  [/\bneeds? (?:to be )?(?:tightened|tightening|snugged|snugging)(?: up)?/g, 'loose'],
  [new RegExp(`\\b(?:make|needs?|want)(?: ${VEHICLE})?(?: to be)?(?: a (?:bit|little))? tighter`, 'g'), 'loose'],
  [
    new RegExp(`\\b(?:make|needs?|want)(?: ${VEHICLE})?(?: to be)?(?: a (?:bit|little))? (?:looser|freer)`, 'g'),
    'tight',
  ],
];
