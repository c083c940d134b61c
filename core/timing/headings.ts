/** `time` is a bare "Time", which may be the lap, the elapsed time or the clock. `other` is never a lap time. */
export type ColumnRole =
  | 'lap'
  | 'lapCount'
  | 'lapTime'
  | 'time'
  | 'clock'
  | 'best'
  | 'position'
  | 'car'
  | 'index'
  | 'name'
  | 'transponder'
  | 'session'
  | 'other';

export const LAP_WORD = 'lap|runde|rnd|tour|vuelta|volta|giro|ronde|varv|kierros|okrazenie|круг';
const TIME_WORD = 'times?|tm|zeit|temps|tiempo|tempo|tijd|tid|aika|czas|chrono|время|タイム';
const NUMBER_WORD = '#|no|nr|n|num|number|numero|nummer';
const UNIT = '(?:in)?(?:s|secs?|seconds|ms|millis|milliseconds|str|text|formatted)?';
const BEST_WORD = 'best|fast|fastest|fl|beste|schnellste|meilleur|mejor|melhor|migliore?|snelste';
const PERSON_WORD = 'driver|racer|rider|competitor|participant|pilot[eoa]?|fahrer|coureur|rijder|deelnemer';
const MAX_HEADING_LENGTH = 60;

/** Patterns match a whole normalized heading. The first match wins. */
const ROLE_SOURCES: [ColumnRole, string][] = [
  ['lap', `(?:current|${NUMBER_WORD})?(?:${LAP_WORD})(?:${NUMBER_WORD}|index|idx|id)?|l|lp|周回?`],
  ['lapCount', '(?:total|completed)?laps(?:run|completed)?|lapcount|runden|tours|vueltas|voltas|giri|rondes?n?'],
  ['lapTime', `(?:current)?(?:${LAP_WORD})n?(?:${TIME_WORD}|duration)${UNIT}|lap(?:ms|secs?|seconds)`],
  ['lapTime', `(?:${TIME_WORD})(?:de|du|da|au|sul|del|por)?(?:${LAP_WORD})|last(?:lap)?(?:${TIME_WORD})?`],
  ['time', `(?:${TIME_WORD}|duration)${UNIT}|seconds|secs|milliseconds`],
  ['best', `(?:overall)?(?:${BEST_WORD})(?:${LAP_WORD})?n?(?:${TIME_WORD})?${UNIT}|girove?loce|tmv`],
  ['clock', `(?:total|elapsed|cumulative|running|overall|gesamt)(?:${TIME_WORD})?${UNIT}|timestamp${UNIT}`],
  ['clock', `(?:race|session|passing|absolute|utc|gps|unix|local|day)(?:${TIME_WORD})${UNIT}`],
  ['clock', 'timeofday|tod|hour|hora|heure|uhrzeit|clock|utc|datetime'],
  ['position', 'p|pl|pos|position|posicion|place|rank|rnk|platz|clt|fin|finish'],
  ['index', '#'],
  ['car', `(?:car|kart|bike|start|st|race|vehicle|${PERSON_WORD})?(?:${NUMBER_WORD})|car|kart|bike|bib|dorsal`],
  ['name', `(?:${PERSON_WORD})(?:s|name|id|code)?|(?:${PERSON_WORD})?(?:first|second|last|full|sur)?name`],
  ['name', 'nom|nome|nombre|naam|team(?:name)?|equipe|equipo'],
  ['transponder', `(?:transponder|tx|chip)(?:${NUMBER_WORD}|id)?`],
  ['session', `(?:session|heat|race|run|event|round)(?:${NUMBER_WORD}|name|id|type)?`],
  ['other', '(?:s|t|i|im|int|sec|sect)\\d.*|.*(?:sector|secteur|sektor|settore|split|partiel|parcial|strip).*'],
  ['other', '.*(?:speed|spd|kph|kmh|mph|rpm|veloc|vitesse|diff|delta|predict|average|avg|pressure|fuel).*'],
  ['other', '(?:gap|behind|interval|ecart|abstand|pit|lead|distance|price|temp|record|best|pace)(?:.*)|.*temp|int|psi'],
];
const ROLE_PATTERNS = ROLE_SOURCES.map(([role, source]) => [role, new RegExp(`^(?:${source})$`)] as const);

/** Removes case, accents, bracketed units and punctuation: `Lap_Time (s)` becomes `laptime`. */
export function normalizeHeading(text: string): string {
  return text
    .slice(0, MAX_HEADING_LENGTH)
    .toLowerCase()
    .normalize('NFD')
    .replace(/\(.*?\)|\[.*?\]|\|.*|[^\p{L}\d#]|º/gu, '');
}

export function classifyHeading(text: string): ColumnRole | null {
  const heading = normalizeHeading(text);
  if (!/^\D/.test(heading)) return null;
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(heading))?.[0] ?? null;
}

/** Like `classifyHeading`, for text that may be a name. "Scott Speed" is one, although it contains a heading word. */
export function classifyLabel(text: string): ColumnRole | null {
  const role = classifyHeading(text);
  const hasNameWord = text.split(' ').some((word) => /^\p{Lu}\p{L}{3,}$/u.test(word) && !classifyHeading(word));
  return role === 'other' && hasNameWord ? null : role;
}

/** Returns the indexes of the columns that have one of `expectedRoles`, in the order of `expectedRoles`. */
export function findRoleColumns(roles: readonly (ColumnRole | null)[], ...expectedRoles: ColumnRole[]): number[] {
  return expectedRoles.flatMap((expected) => roles.flatMap((role, index) => (role === expected ? [index] : [])));
}
