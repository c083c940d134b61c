import { parseApiUrl } from './parseApiUrl';

test.each([
  ['https://pits.example/', 'https://pits.example'],
  ['http://localhost:3000', 'http://localhost:3000'],
  ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('accepts %s', (address, expectedOrigin) => {
  expect(parseApiUrl(address)).toBe(expectedOrigin);
});

test.each(['http://pits.example', 'http://localhost.pits.example', 'ftp://localhost'])('rejects %s', (address) => {
  expect(() => parseApiUrl(address)).toThrow('must use https');
});

test('names the variable when the address is undefined', () => {
  expect(() => parseApiUrl(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
