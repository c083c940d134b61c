import { randomUUID } from 'node:crypto';
import { TODAY } from '../../../test/fixtures/parts/builders';
import { createGarage } from '../../../test/fixtures/parts/garage';
import { createTestDeviceDatabase } from '../../../test/support/deviceDatabase';
import type { Database } from '../database';
import { listTireSetChoices, searchParts, type PartFilter } from './partList';

let database: Database;
let vehicleId: string;
let kartTireSetId: string;

beforeAll(async () => {
  database = await createTestDeviceDatabase();
  const garage = createGarage(database);
  vehicleId = await garage.addVehicle();
  await garage.addPart({ name: 'Öhlins shock', vendorNote: '10% off at the track' });
  await garage.addPart({ name: 'Torsion bar', vehicleId, partNumber: 'TB-1025' });
  await garage.addPart({ name: 'Magneto', vehicleId: randomUUID() });
  await garage.addPart({ name: 'Set A', vehicleId, isTireSet: true });
  await garage.addPart({ name: 'Set B', isTireSet: true });
  kartTireSetId = await garage.addPart({ name: 'Set K', vehicleId: await garage.addVehicle('Kart'), isTireSet: true });
});

describe('searchParts', () => {
  it.each<[string, PartFilter, string[]]>([
    ['ohlins', 'all', ['Öhlins shock']],
    ['1025 bar', 'all', ['Torsion bar']],
    ['%', 'all', ['Öhlins shock']],
    ['', 'installed', ['Set A', 'Torsion bar', 'Set K']],
    ['', 'spares', ['Magneto', 'Set B', 'Öhlins shock']],
    ['kart', 'tireSets', ['Set K']],
  ])('finds %j among %s', async (searchText, filter, expectedNames) => {
    const { items } = await searchParts(database, searchText, filter, 10, TODAY);
    expect(items.map(({ part }) => part.name)).toEqual(expectedNames);
  });

  it.each([
    [5, true],
    [6, false],
  ])('with a limit of %i reports hasMore as %s', async (limit, hasMore) => {
    expect(await searchParts(database, '', 'all', limit, TODAY)).toMatchObject({ items: { length: limit }, hasMore });
  });
});

describe('listTireSetChoices', () => {
  async function listNames(selectedId: string | null): Promise<string[]> {
    return (await listTireSetChoices(database, vehicleId, selectedId, TODAY)).map(({ part }) => part.name);
  }

  it('offers the sets of the vehicle and the spare sets', async () => {
    expect(await listNames(null)).toEqual(['Set A', 'Set B']);
  });

  it('includes the selected set after it has moved to another vehicle', async () => {
    expect(await listNames(kartTireSetId)).toContain('Set K');
  });
});
