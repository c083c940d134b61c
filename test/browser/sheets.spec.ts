import type { SetupValues } from '@crossweight/core/records/fields';
import type { Page } from '@playwright/test';
import { buildBaseSetup, buildVehicle } from '../support/recordBuilders';
import { parseValues } from '../support/sheetValues';
import { getField } from './support/accountFlows';
import {
  test as base,
  expect,
  getScreen,
  pressButton,
  pressDialogButton,
  seedAccount,
  selectTab,
} from './support/fixtures';
import { addVehicle, expectHeading } from './support/raceFlows';
import { getCell, typeIntoCell } from './support/sheetFlows';

const TACKY_VALUES: SetupValues = {
  ...parseValues('sprint_car', { cold_pressure_rr: 9.5, tire_circumference_lr: 91, tire_circumference_rr: 105 }),
  aileron_trim: 3,
};

const test = base.extend<{ editor: Page }>({
  /** A touch device with the base setup "Tacky 3/8 mile" open. */
  async editor({ account, openDevice }, provide) {
    const vehicle = buildVehicle();
    const slickSetup = buildBaseSetup(vehicle, { name: 'Dry slick', values: { ...TACKY_VALUES, top_wing_angle: 28 } });
    await seedAccount(account, [vehicle, buildBaseSetup(vehicle, { values: TACKY_VALUES }), slickSetup]);
    const page = await openDevice(account, { hasTouch: true, isMobile: true });
    await pressButton(page, /Blue 360/);
    await pressButton(page, /^Tacky/);
    await provide(page);
  },
});

async function selectMenuAction(page: Page, name: string) {
  await pressButton(page, 'More actions');
  await pressDialogButton(page, name);
}

async function expectCell(page: Page, fieldLabel: string, content: string) {
  await expect(getCell(page, fieldLabel)).toHaveAccessibleName(`${fieldLabel}, ${content}`);
}

test('acceptance 1: first vehicle', async ({ app }) => {
  await expectHeading(app, 'Add your first vehicle');
  await addVehicle(app, 'Blue 360', 'Dirt oval', 'Winged sprint car');
  await pressButton(app, 'Back');
  await pressButton(app, /Blue 360/);
  await pressButton(app, 'New base setup');
  await expect(app.getByRole('tablist', { name: 'Sheet sections' }).getByRole('tab')).toContainText([
    'Tires',
    'Bars',
    'Shocks',
    'Wings',
  ]);
  await selectTab(app, 'Wings');
  await expectCell(app, 'Top wing angle', 'blank');
});

test('acceptance 2: class differences', async ({ app }) => {
  await addVehicle(app, 'Club kart', 'Kart', '2-stroke kart');
  await pressButton(app, 'New base setup');
  await expect(app.getByRole('tab', { name: 'Front end' })).toBeVisible();
  await expect(app.getByRole('tab', { name: /Bars|Shocks|Wings/ })).toHaveCount(0);
  await pressButton(app, 'Search this sheet');
  for (const sprintCarWord of ['wing', 'torsion', 'block']) {
    await app.getByRole('searchbox').fill('struts');
    await expectCell(app, 'Seat struts per side', 'blank');
    await app.getByRole('searchbox').fill(sprintCarWord);
    await expectHeading(app, 'No field by that name');
  }
});

test('acceptance 3: range check', async ({ editor }) => {
  await typeIntoCell(editor, 'RR cold pressure', '31');
  await selectTab(editor, 'Wings');
  await typeIntoCell(editor, 'Top wing angle', '24');
  await pressButton(editor, 'Save');
  await expect(getScreen(editor).getByText('Must be from 2 to 30 psi')).toBeInViewport();

  await selectTab(editor, 'Changed · 2');
  await pressButton(editor, 'Discard');
  await pressDialogButton(editor, 'Discard');
  await selectTab(editor, 'Pinned');
  await expectCell(editor, 'RR cold pressure', '9.5 psi');
  await expectCell(editor, 'Top wing angle', 'blank');
});

test('a new base setup is stored with its name, values and note', async ({ editor }) => {
  await pressButton(editor, 'Back');
  await pressButton(editor, 'New base setup');
  await getField(editor, 'Setup name').fill('Heavy half mile');
  await typeIntoCell(editor, 'Rear stagger', '13 1/2');
  await getField(editor, 'Note').fill('Wing forward.');
  await pressButton(editor, 'Save');
  await expectHeading(editor, 'Heavy half mile');
  await editor.reload();
  await expectCell(editor, 'Rear stagger', '13 ½ in');
  await expect(getField(editor, 'Note')).toHaveValue('Wing forward.');
});

test('the stepper updates a calculated number without focusing the input', async ({ editor }) => {
  await getCell(editor, 'LR circumference').tap();
  await expect(getField(editor, 'LR circumference')).not.toBeFocused();
  await pressButton(editor, 'Increase');
  await expectCell(editor, 'Rear stagger', '13 ¾ in, was 14');
});

test('a draft survives the back button and a reload', async ({ editor }) => {
  await typeIntoCell(editor, 'RR cold pressure', '8,5');
  await pressButton(editor, 'Back');
  await pressButton(editor, /^Tacky/);
  await expectCell(editor, 'RR cold pressure', '8.5 psi, was 9.5');
  await editor.reload();
  await expectCell(editor, 'RR cold pressure', '8.5 psi, was 9.5');
});

test('a pinned field appears in the Pinned view', async ({ editor }) => {
  await getCell(editor, 'LF cold pressure').tap();
  await pressButton(editor, 'Pin');
  await selectTab(editor, 'Pinned');
  await expect(getCell(editor, 'RF cold pressure')).toHaveCount(0);
  await expectCell(editor, 'LF cold pressure', 'blank');
});

test('values loaded from another setup are an unsaved draft', async ({ editor }) => {
  await selectMenuAction(editor, 'Load values from…');
  await pressDialogButton(editor, /^Dry slick/);
  await expectCell(editor, 'Top wing angle', '28°, new');
  await expect(getScreen(editor).getByText('1 change isn’t saved yet.')).toBeVisible();
});

test('a duplicate keeps the legacy fields', async ({ editor }) => {
  await selectMenuAction(editor, 'Duplicate');
  await expectHeading(editor, 'Tacky 3/8 mile copy');
  await selectTab(editor, 'Legacy fields');
  await expect(editor.getByRole('group', { name: 'Aileron trim, 3' })).toBeVisible();
});

test('a deleted setup leaves the vehicle’s list', async ({ editor }) => {
  await selectMenuAction(editor, 'Delete setup');
  await pressDialogButton(editor, 'Delete setup');
  await expect(editor.getByRole('button', { name: /^(Tacky|Dry slick)/ })).toHaveText([/^Dry slick/]);
});

test('a filled sheet prints on one page', async ({ editor, page }) => {
  await selectMenuAction(editor, 'Print or save as PDF');
  await page.setContent((await editor.locator('iframe').getAttribute('srcdoc'))!);
  await expect(page.locator('.row', { hasText: 'Rear stagger' })).toContainText('14');
  const pdf = await page.pdf({ format: 'Letter' });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('a physical keyboard types, steps and advances from field to field', async ({ app }) => {
  await addVehicle(app, 'Blue 360', 'Dirt oval', 'Midget');
  await pressButton(app, 'New base setup');
  await getCell(app, 'LF cold pressure').press('Enter');
  await expect(getField(app, 'LF cold pressure')).toBeFocused();
  await app.keyboard.type('10\n12');
  await app.keyboard.press('ArrowUp');
  await expectCell(app, 'LF cold pressure', '10 psi, new');
  await expectCell(app, 'RF cold pressure', '12.25 psi, new');
});
