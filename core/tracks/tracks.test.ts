import { getTemplate, listTemplates } from '../templates/templates';
import { extractGearing } from './gearing';
import { deriveTrackKey, isSameTrack } from './trackKey';
import { filterTracks } from './trackNames';

test.each([
  ['Cedar Ridge', '  cedar   RIDGE '],
  ['Cedar Ridge', 'CedarRidge'],
  ['Cedar Ridge', 'Cedar\u00a0Ridge'],
  ['Nürburgring', 'NU\u0308RBURGRING'],
  ['Große Schleife', 'GROSSE SCHLEIFE'],
  ['Σέρρες', 'ΣΕΡΡΕΣ'],
  ['Devil’s Bowl', "devil's bowl"],
])('%j and %j are the same track', (firstName, secondName) => {
  expect(isSameTrack(firstName, secondName)).toBe(true);
});

test.each([
  ['Lakeside 1', 'Lakeside 2'],
  ['鈴鹿', '富士'],
])('%j and %j are different tracks', (firstName, secondName) => {
  expect(isSameTrack(firstName, secondName)).toBe(false);
});

test('filterTracks lists prefix matches before other matches', () => {
  const tracks = ['Cedar Ridge', 'Eldora', 'Ridgeway'].map((track) => ({ track, trackKey: deriveTrackKey(track) }));
  expect(filterTracks(tracks, 'rid').map(({ track }) => track)).toEqual(['Ridgeway', 'Cedar Ridge']);
});

test('extractGearing calculates the final drive from tooth counts', () => {
  const values = { sprocket_teeth_front: 17, sprocket_teeth_rear: 68 };
  expect(extractGearing(getTemplate('kart_four_stroke'), values)).toEqual({ finalDrive: '4.00', teeth: '17/68' });
});

test('extractGearing reads a typed final drive in every class', () => {
  const finalDrives = listTemplates().map((template) => extractGearing(template, { final_drive: 5.74 }).finalDrive);
  expect(new Set(finalDrives)).toEqual(new Set(['5.74']));
});
