import { getTemplate } from '../templates/templates';
import { isDuplicateSession, makeLabelUnique, proposeNextLabel } from './sessionLabels';

const FRIDAY = '2026-06-12';
const SATURDAY = '2026-06-13';

test('the first session gets the first label of the class', () => {
  expect(proposeNextLabel(getTemplate('sprint_car').sessionLabels, [], FRIDAY).label).toBe('Hot laps');
});

test.each([
  ['skips optional labels', 'sprint_car', 'Heat', 'heat', FRIDAY, 'Feature'],
  ['continues after an optional label', 'sprint_car', 'B-main', 'feature', FRIDAY, 'Feature'],
  ['continues after a numbered label', 'kart_shifter', 'Practice 4', 'practice', FRIDAY, 'Qualifying'],
  ['continues after a custom label by its type', 'sprint_car', 'Time trials', 'qualifying', FRIDAY, 'Heat'],
  ['repeats a test', 'sprint_car', 'Test', 'test', FRIDAY, 'Test'],
  ['restarts on the day after a feature', 'sprint_car', 'Feature', 'feature', SATURDAY, 'Hot laps'],
  ['continues an unfinished program on the next day', 'kart_shifter', 'Qualifying', 'qualifying', SATURDAY, 'Heat'],
])('proposeNextLabel %s', (_name, templateId, label, type, date, expectedLabel) => {
  const { sessionLabels } = getTemplate(templateId);
  expect(proposeNextLabel(sessionLabels, [{ label, type, date: FRIDAY }], date).label).toBe(expectedLabel);
});

test.each([
  ['Heat', FRIDAY, 'Heat 3'],
  ['Heat 2', FRIDAY, 'Heat 3'],
  ['Heat', SATURDAY, 'Heat'],
])('makeLabelUnique turns %s on %s into %s', (label, date, expectedLabel) => {
  const sessions = ['Heat', 'Heat 2'].map((usedLabel) => ({ label: usedLabel, type: 'heat', date: FRIDAY }));
  expect(makeLabelUnique(label, sessions, date)).toBe(expectedLabel);
});

test('isDuplicateSession marks only the later of two sessions with the same name and date', () => {
  const sessions = [FRIDAY, FRIDAY, SATURDAY].map((date) => ({ label: 'Heat', type: 'heat', date }));
  expect(sessions.map((session) => isDuplicateSession(sessions, session))).toEqual([false, true, false]);
});
