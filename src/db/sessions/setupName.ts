import type { Setup } from '@crossweight/core/records/setup';
import { truncateName } from '@crossweight/core/records/truncateName';
import { getSessionName } from '@crossweight/core/weekends/sessionLabels';
import { joinDetails } from '../../i18n/joinDetails';
import type { Reader } from '../database';
import { getRecord } from '../records';

/** A session's setup has no name of its own: "Heat · Cedar Ridge". */
export async function getSetupName(reader: Reader, setup: Setup): Promise<string> {
  const session = setup.sessionId ? await getRecord(reader, 'session', setup.sessionId) : null;
  if (!session) return setup.name;
  const weekend = await getRecord(reader, 'weekend', session.weekendId);
  return truncateName(joinDetails(getSessionName(session), weekend?.track));
}
