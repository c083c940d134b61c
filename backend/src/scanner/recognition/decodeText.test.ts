import { createAlphabet, decodeText } from './decodeText';

/** The classes are: blank, `1`, `:`, a full-width colon, a Chinese character, space. */
const ALPHABET = createAlphabet(['1', ':', '：', '一']);

function decodeSteps(...steps: number[][]) {
  return decodeText(Float32Array.from(steps.flat()), ALPHABET);
}

test('collapses a repeated character unless a blank separates it', () => {
  const digit = [0, 1, 0, 0, 0, 0];
  expect(decodeSteps(digit, digit, [1, 0, 0, 0, 0, 0], digit).text).toBe('11');
});

test('adds the probability of a full-width form to its ASCII character', () => {
  expect(decodeSteps([0, 0.4, 0.3, 0.3, 0, 0]).text).toBe(':');
});

test('takes the best Latin character, with its own probability as the confidence', () => {
  expect(decodeSteps([0, 0.25, 0, 0, 0.75, 0])).toEqual({ text: '1', confidence: 0.25 });
});
