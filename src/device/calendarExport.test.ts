import { buildEvent } from '../../test/fixtures/schedule/builders';
import { saveFile } from './files';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('./files', () => ({ saveFile: jest.fn() }));

describe('saveCalendarFile', () => {
  it('writes the file on a runtime without a global crypto, such as Hermes', async () => {
    Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });
    const { saveCalendarFile } = await import('./calendarExport');
    await saveCalendarFile('2026', { name: 'Racing 2026', events: [buildEvent()], weekends: [] });
    expect(saveFile).toHaveBeenCalledWith({
      name: 'crossweight-2026.ics',
      mimeType: 'text/calendar',
      content: expect.stringContaining('SUMMARY:Points race'),
    });
  });
});
