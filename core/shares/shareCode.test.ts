import { formatShareCode, generateShareCode, isShareCode, SHARE_CODE_ALPHABET } from './shareCode';
import { buildAppLink, buildShareLink, extractShareCode } from './shareLink';

const CODE = '7KQ4M9XD';

test.each(['0O', '1IL', '2Z', '5S', '6G', '8B', 'UV'])('the alphabet has at most one character of %s', (lookAlikes) => {
  expect([...lookAlikes].filter((character) => SHARE_CODE_ALPHABET.includes(character)).length).toBeLessThan(2);
});

test('generateShareCode draws each character separately', () => {
  let index = 0;
  expect(generateShareCode(() => index++)).toBe('23456789');
});

test('isShareCode rejects characters outside the alphabet', () => {
  expect([CODE, '7KQ4M9X0', '7KQ4M9X'].map(isShareCode)).toEqual([true, false, false]);
});

test.each([
  formatShareCode(CODE),
  ' 7kq4 m9xd\n',
  '7kq4–M9XD',
  buildShareLink('https://pits.example', CODE),
  buildAppLink(CODE),
  'Try this: https://pits.example/app/shared/7kq4-m9xd?from=chat (code 7KQ4-M9XD)',
])('extractShareCode reads %j', (text) => {
  expect(extractShareCode(text)).toBe(CODE);
});

test.each(['', '7KQ4M9X', '7KQ4M9XDD', '7KQ4/9XD', 'https://pits.example/app/sign-in?code=7KQ4M9XD'])(
  'extractShareCode rejects %j',
  (text) => {
    expect(extractShareCode(text)).toBeNull();
  },
);
