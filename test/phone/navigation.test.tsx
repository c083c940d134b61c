import { getStateFromPath } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { generateDemoRecords } from '../../dev/demoSeason/generateDemoRecords';
import { createAccountsStandIn } from '../../dev/standIns/accounts';
import { createAssistantStandIn } from '../../dev/standIns/assistant';
import { createMediaStandIn } from '../../dev/standIns/media';
import { createSharesStandIn } from '../../dev/standIns/shares';
import { createSyncStandIn } from '../../dev/standIns/sync';
import { TEST_LOGIN } from '../../dev/testLogin';
import { buildLinkingOptions } from '../../src/navigation/linking';
import { navigationRef } from '../../src/navigation/navigationRef';
import { listRootStackRoutes } from '../../src/navigation/signedInRoutes';
import { createTestDeviceDatabase } from '../support/deviceDatabase';
import { listScreenUrls } from '../support/screenCatalog';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'crossweight' } },
}));

const SERVER_URL = 'https://crossweight.example';
const records = generateDemoRecords();

function createStandIns() {
  const isFailing = () => false;
  const sharedDatabase = createSyncStandIn(isFailing);
  return {
    serverUrl: SERVER_URL,
    sharedDatabase,
    accounts: createAccountsStandIn(isFailing, jest.fn()),
    assistant: createAssistantStandIn(isFailing),
    media: createMediaStandIn(isFailing),
    shares: createSharesStandIn(isFailing, sharedDatabase),
  };
}

function runAndSettle(action: () => unknown) {
  return act(async () => {
    await action();
    await new Promise(setImmediate);
  });
}

/** A string outside `<Text>` renders in a browser but is an error on a phone. */
function listStrayStrings(node): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listStrayStrings);
  return node.type === 'Text' ? [] : listStrayStrings(node.children ?? []);
}

async function renderSignedInApp() {
  const database = await createTestDeviceDatabase();
  render(<App services={createStandIns()} openDatabase={async () => database} />);
  fireEvent.changeText(await screen.findByLabelText('E-mail', {}, { timeout: 15_000 }), TEST_LOGIN.email);
  fireEvent.changeText(screen.getByLabelText('Password'), TEST_LOGIN.password);
  await runAndSettle(() => fireEvent.press(screen.getByRole('button', { name: 'Sign in' })));
  await screen.findByText('Add your first vehicle');
  return database;
}

test('the tab bar switches screens', async () => {
  await renderSignedInApp();
  await runAndSettle(() => fireEvent.press(screen.getByText('Weekends')));
  expect(await screen.findByText('No race weekends yet')).toBeVisible();
});

test('the screen catalog names every route', () => {
  const catalogNames = listScreenUrls(records).map(([routeName]) => routeName);
  expect(listRootStackRoutes().filter(([routeName]) => !catalogNames.includes(routeName))).toEqual([]);
});

test('every screen renders from its link without an error', async () => {
  const database = await renderSignedInApp();
  await runAndSettle(() => database.runTransaction((transaction) => transaction.saveRecords(records)));
  const consoleError = jest.spyOn(console, 'error');
  for (const [routeName, url] of listScreenUrls(records)) {
    await runAndSettle(() =>
      navigationRef.resetRoot(getStateFromPath(url, buildLinkingOptions(true, SERVER_URL).config)),
    );
    expect(navigationRef.getCurrentRoute()?.name).toBe(routeName);
    expect(listStrayStrings(screen.toJSON())).toEqual([]);
  }
  expect(consoleError).not.toHaveBeenCalled();
}, 180_000);
