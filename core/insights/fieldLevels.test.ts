import { defineNumber } from '../templates/fieldSpecs';
import { mapValuesToLevels } from './fieldLevels';

const NUMBER_FIELD = defineNumber('mm', [0, 100], 1);

test('numbers are placed to scale', () => {
  expect(Object.fromEntries(mapValuesToLevels(NUMBER_FIELD, [50, 10, 20, 10]))).toEqual({ 10: 0, 20: 0.25, 50: 1 });
});

test('a value that never changed is centered', () => {
  expect([...mapValuesToLevels(NUMBER_FIELD, [7, 7])]).toEqual([[7, 0.5]]);
});

test('choices follow the order of their list', () => {
  const levels = mapValuesToLevels({ type: 'choice', choices: ['Soft', 'Medium', 'Hard'] }, ['Hard', 'Soft', 'Medium']);
  expect([...levels.keys()]).toEqual(['Soft', 'Medium', 'Hard']);
});
