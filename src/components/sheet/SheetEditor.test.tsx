import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createTestDeviceDatabase } from '../../../test/support/deviceDatabase';
import { expandCorners, parseValues } from '../../../test/support/sheetValues';
import type { Database } from '../../db/database';
import { DatabaseContext } from '../../hooks/useDatabase';
import { i18n } from '../../i18n/i18n';
import { useUnitPreferencesStore } from '../../stores/unitPreferencesStore';
import { SectionPanel } from './SectionPanel';
import { SheetEditor } from './SheetEditor';
import { useSheetEditor } from './useSheetEditor';
import { ValueCell } from './ValueCell';

jest.mock('../../hooks/useAppNavigation');
jest.mock('./ValueCell', () => ({ ValueCell: jest.fn(jest.requireActual('./ValueCell').ValueCell) }));
jest.mock('./SectionPanel', () => ({ SectionPanel: jest.fn(jest.requireActual('./SectionPanel').SectionPanel) }));

const STORED_VALUES = parseValues('sprint_car', {
  ...expandCorners('cold_pressure', [10, 12, 5, 9.5]),
  ...expandCorners('tire_circumference', [82, 85, 91, 105]),
  adjuster_turns_lr: 1,
});

function SprintCarSheet() {
  const vehicle = { id: 'vehicle-1', templateId: 'sprint_car', pinnedFields: null };
  const editor = useSheetEditor({ vehicle, draftKey: 'draft', storedValues: STORED_VALUES });
  return <SheetEditor editor={editor} footer={null} />;
}

function getButton(name: string | RegExp) {
  return screen.getByLabelText(name);
}

function pressElement(element: ReturnType<typeof getButton>) {
  return act(async () => fireEvent.press(element));
}

async function recordRenders(interact: () => Promise<void>) {
  jest.mocked(ValueCell).mockClear();
  jest.mocked(SectionPanel).mockClear();
  await interact();
  return {
    cellKeys: jest.mocked(ValueCell).mock.calls.map(([props]) => props.field.key),
    panelCount: jest.mocked(SectionPanel).mock.calls.length,
  };
}

let database: Database;

beforeEach(async () => {
  database = await createTestDeviceDatabase();
  jest.useFakeTimers();
  useUnitPreferencesStore.setState({ units: 'imperial', pressureUnit: null });
  render(
    <DatabaseContext value={database}>
      <I18nextProvider i18n={i18n}>
        <SprintCarSheet />
      </I18nextProvider>
    </DatabaseContext>,
  );
  await act(async () => {});
});

afterEach(async () => {
  jest.useRealTimers();
  // Waits for the queued draft writes.
  await database.runTransaction(async () => {});
});

test('a stepper tap renders only its cell', async () => {
  await pressElement(getButton('RR cold pressure, 9.5 psi'));
  const renders = await recordRenders(() => pressElement(getButton('Increase')));
  expect(renders).toEqual({ cellKeys: ['cold_pressure_rr'], panelCount: 0 });
});

test('a keystroke renders only its cell and the number calculated from it', async () => {
  await pressElement(getButton('LR circumference, 91 in'));
  const renders = await recordRenders(() =>
    act(async () => fireEvent.changeText(screen.getByLabelText('LR circumference'), '92')),
  );
  expect(renders).toEqual({ cellKeys: ['tire_circumference_lr', 'stagger_rear'], panelCount: 0 });
});

test('holding a stepper repeats until it is released', async () => {
  await pressElement(getButton('RR cold pressure, 9.5 psi'));
  await act(async () => {
    fireEvent(getButton('Increase'), 'longPress');
    jest.advanceTimersByTime(500);
    fireEvent(getButton('Increase'), 'pressOut');
    jest.advanceTimersByTime(500);
  });
  expect(getButton('RR cold pressure, 10.5 psi, was 9.5')).toBeOnTheScreen();
});

test('the sign key negates the value', async () => {
  await pressElement(screen.getByText('Bars'));
  await pressElement(getButton('LR turns off the block, 1 turn'));
  await pressElement(getButton('Sign'));
  expect(getButton('LR turns off the block, −1 turn, was 1')).toBeOnTheScreen();
});

test('the stepper words follow the direction in which clicks are counted', async () => {
  await pressElement(screen.getByText('Shocks'));
  await pressElement(getButton('Clicks counted, blank'));
  await pressElement(screen.getByText('From full stiff'));
  await pressElement(getButton('LR rebound, blank'));
  expect(getButton('Increase, Softer')).toBeOnTheScreen();
});
