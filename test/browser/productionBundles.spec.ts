import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { VEHICLE_PROFILES } from '../../dev/demoSeason/vehicleProfiles';
import { TEST_LOGIN } from '../../dev/testLogin';
import { TEST_PASSWORD } from '../support/users';

const DEVELOPMENT_STRINGS = [
  TEST_LOGIN.email,
  TEST_LOGIN.password,
  TEST_PASSWORD,
  'StandIn',
  'stand-in',
  ...VEHICLE_PROFILES.map(({ name }) => name),
];

function readBundles(directory: string): string {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(js|hbc)$/.test(name))
    .map((name) => readFileSync(path.join(directory, name), 'latin1'))
    .join('');
}

for (const directory of [
  'dist/web',
  'dist/phones/_expo/static/js/ios',
  'dist/phones/_expo/static/js/android',
  'backend/dist',
]) {
  test(`${directory} holds no stand-in, demo data or test login`, () => {
    const code = readBundles(directory);
    expect(code.includes('Winged sprint car'), 'the bundle is searchable as text').toBe(true);
    expect(DEVELOPMENT_STRINGS.filter((text) => code.includes(text))).toEqual([]);
  });
}
