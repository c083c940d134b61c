import { toCalendarDate } from '@crossweight/core/dates/calendarDates';
import { createAccountsClient } from '../src/services/accounts';
import { ApiError, createHttpClient } from '../src/services/httpClient';
import { generateDemoRecords } from './demoSeason/generateDemoRecords';
import { pushRecords } from './demoSeason/pushRecords';
import { TEST_LOGIN } from './testLogin';

/** Registers the test login with one demo season. An existing account is left as it is. */
export async function seedTestLogin(apiUrl: string): Promise<void> {
  const accounts = createAccountsClient(createHttpClient(apiUrl, { getToken: () => null }));
  try {
    const { token } = await accounts.registerAccount(TEST_LOGIN);
    await pushRecords(
      apiUrl,
      token,
      generateDemoRecords({ seasonCount: 1, seed: 1, today: toCalendarDate(Date.now()) }),
    );
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'email_taken')) throw error;
  }
}
