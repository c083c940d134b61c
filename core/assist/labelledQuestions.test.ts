import { listRoundFiles, readQuestions, scoreQuestion } from '../../test/support/assistQuestions';

const scores = listRoundFiles()
  .flatMap(readQuestions)
  .map((labelled) => ({ question: labelled.question, ...scoreQuestion(labelled) }));

test('every model-labelled question gets a right change among the first three', () => {
  expect(scores.length).toBeGreaterThan(0);
  expect(scores.filter(({ isRight }) => !isRight)).toEqual([]);
});

test('no model-labelled question gets a wrong-way change', () => {
  expect(scores.filter(({ isWrongWay }) => isWrongWay)).toEqual([]);
});
