import { toggleChip } from './feedback';

test.each([
  ['adds a chip', ['loose'], 'no_drive', ['loose', 'no_drive']],
  ['removes a selected chip', ['loose', 'no_drive'], 'loose', ['no_drive']],
  ['replaces a contradicting chip', ['loose', 'no_drive'], 'tight', ['no_drive', 'tight']],
])('toggleChip %s', (_name, chipIds, chipId, expectedChipIds) => {
  expect(toggleChip(chipIds, chipId)).toEqual(expectedChipIds);
});
