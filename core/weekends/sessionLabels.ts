import type { Session } from '../records/session';
import { formatIdentifier } from '../templates/catalog';
import type { SessionLabel } from '../templates/types';

type LabeledSession = Pick<Session, 'label' | 'type'>;
type DatedSession = LabeledSession & Pick<Session, 'date'>;

const DEFAULT_LABEL: SessionLabel = { label: 'Practice', type: 'practice' };

export function getSessionName({ label, type }: LabeledSession): string {
  return label || formatIdentifier(type);
}

function stripRunNumber(label: string): string {
  return label.replace(/ \d+$/, '');
}

function findLabelIndex(labels: SessionLabel[], session: LabeledSession): number {
  const name = getSessionName(session);
  const candidateIndexes = [
    labels.findIndex(({ label }) => label === name),
    labels.findLastIndex(({ label }) => stripRunNumber(label) === stripRunNumber(name)),
    labels.findLastIndex(({ type }) => type === session.type),
  ];
  return candidateIndexes.find((index) => index >= 0) ?? -1;
}

/** `label`, numbered if a session on `date` already has that name: "Practice 2". */
export function makeLabelUnique(label: string, sessions: DatedSession[], date: string): string {
  const usedNames = new Set(sessions.filter((session) => session.date === date).map(getSessionName));
  let uniqueLabel = label;
  for (let runNumber = 2; usedNames.has(uniqueLabel); runNumber++) {
    uniqueLabel = `${stripRunNumber(label)} ${runNumber}`;
  }
  return uniqueLabel;
}

/** True if an earlier session has the same name and date, as when two devices each add "Heat" without signal. */
export function isDuplicateSession(sessions: DatedSession[], session: DatedSession): boolean {
  return (
    session.label !== null &&
    sessions.find(({ label, date }) => label === session.label && date === session.date) !== session
  );
}

/** The label that usually follows the last of `sessions`. After the last label, a new day starts the program again. */
export function proposeNextLabel(labels: SessionLabel[], sessions: DatedSession[], date: string): SessionLabel {
  const firstLabel = labels.find(({ isOptional }) => !isOptional) ?? DEFAULT_LABEL;
  const lastSession = sessions.at(-1);
  if (!lastSession) return firstLabel;

  const repeatedLabel = { label: getSessionName(lastSession), type: lastSession.type };
  if (lastSession.type === 'test') return repeatedLabel;

  const nextLabel = labels.slice(findLabelIndex(labels, lastSession) + 1).find(({ isOptional }) => !isOptional);
  return nextLabel ?? (lastSession.date === date ? repeatedLabel : firstLabel);
}
