import { getTemplate } from '@crossweight/core/templates/templates';
import { createTestDeviceDatabase } from '../../../test/support/deviceDatabase';
import { getNumberField, IMPERIAL } from '../../../test/support/sheetValues';
import type { Database } from '../../db/database';
import { getSetupDraftKey, loadSheetDraft, writeDraftValues } from '../../db/setups/sheetDrafts';
import { createDraftPersistence } from './draftPersistence';
import { createSheetStore } from './sheetStore';

const SETUP_ID = 'setup-1';
const DRAFT_KEY = getSetupDraftKey(SETUP_ID);
const WING_ANGLE = getNumberField('sprint_car', 'top_wing_angle');

let database: Database;

beforeEach(async () => {
  database = await createTestDeviceDatabase();
});

function openEditor() {
  const template = getTemplate('sprint_car');
  const sheet = createSheetStore(
    template,
    template.groups,
    { storedValues: { top_wing_angle: 20 }, preferences: IMPERIAL, pinnedKeys: [] },
    'pinned',
  );
  const persistence = createDraftPersistence(sheet, database, DRAFT_KEY, (error) => {
    throw error;
  });
  return { ...sheet, ...persistence, disconnect: persistence.connectDraft() };
}

/** The queue is first-in, first-out. The second transaction waits for work that the queued work has started. */
async function flushDatabaseQueue(): Promise<void> {
  await database.runTransaction(async () => {});
  await database.runTransaction(async () => {});
}

function writeNoseWingDraft(): Promise<void> {
  return database.runTransaction((transaction) => writeDraftValues(transaction, SETUP_ID, { nose_wing_angle: 12 }));
}

test('restores a draft with invalid text after the editor is reopened', async () => {
  const firstEditor = openEditor();
  firstEditor.typeText(WING_ANGLE, '2 1/');
  firstEditor.disconnect();
  const secondEditor = openEditor();
  await flushDatabaseQueue();
  expect(secondEditor.store.getState().draft).toEqual({ top_wing_angle: '2 1/' });
});

test('keeps every step of a rapid sequence', async () => {
  const editor = openEditor();
  for (let stepIndex = 0; stepIndex < 20; stepIndex++) {
    editor.stepField(WING_ANGLE, 1);
    await (stepIndex % 3 === 0 ? loadSheetDraft(database, DRAFT_KEY) : Promise.resolve());
  }
  await flushDatabaseQueue();
  expect(editor.store.getState()).toMatchObject({ draft: { top_wing_angle: 40 }, view: 'pinned' });
  expect(await loadSheetDraft(database, DRAFT_KEY)).toEqual({ top_wing_angle: 40 });
});

test('merges an edit made before the stored draft has loaded', async () => {
  await writeNoseWingDraft();
  openEditor().stepField(WING_ANGLE, 1);
  await flushDatabaseQueue();
  expect(await loadSheetDraft(database, DRAFT_KEY)).toEqual({ nose_wing_angle: 12, top_wing_angle: 21 });
});

test('an open editor shows values written by another screen in its Changed view', async () => {
  const editor = openEditor();
  editor.stepField(WING_ANGLE, 1);
  await writeNoseWingDraft();
  await flushDatabaseQueue();
  expect(editor.store.getState()).toMatchObject({
    draft: { top_wing_angle: 21, nose_wing_angle: 12 },
    view: 'changed',
  });
});

test('a commit keeps a field that was edited again during the save', async () => {
  await writeNoseWingDraft();
  const editor = openEditor();
  await flushDatabaseQueue();
  editor.stepField(WING_ANGLE, 1);
  const patch = editor.validateDraft()!;
  editor.stepField(WING_ANGLE, 1);
  await editor.commitDraft(patch);
  expect(editor.store.getState().draft).toEqual({ top_wing_angle: 22 });
});
