import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { I18nextProvider } from 'react-i18next';
import { createTestDeviceDatabase } from '../../../test/support/deviceDatabase';
import { buildSession, buildVehicle, buildWeekend } from '../../../test/support/recordBuilders';
import { DatabaseContext } from '../../hooks/useDatabase';
import { i18n } from '../../i18n/i18n';
import { TimingUploadScreen } from './TimingUploadScreen';

jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  getPendingResultAsync: async () => null,
  launchCameraAsync: jest.fn(),
}));

const Stack = createNativeStackNavigator();

test('denied camera access shows where to allow it, and offers file import', async () => {
  const database = await createTestDeviceDatabase();
  const vehicle = buildVehicle();
  const weekend = buildWeekend(vehicle);
  const session = buildSession(weekend);
  await database.runTransaction((transaction) => transaction.saveRecords([vehicle, weekend, session]));
  render(
    <I18nextProvider i18n={i18n}>
      <DatabaseContext value={database}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen
              name="TimingUpload"
              component={TimingUploadScreen}
              initialParams={{ sessionId: session.id }}
            />
          </Stack.Navigator>
        </NavigationContainer>
      </DatabaseContext>
    </I18nextProvider>,
  );
  await act(async () => {});

  await act(async () => fireEvent.press(screen.getByText('Scan timing screen')));

  expect(screen.getByText('Allow camera access in Settings')).toBeOnTheScreen();
  expect(screen.getByText('Import a file instead')).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
