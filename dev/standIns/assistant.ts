import { DAILY_REQUEST_LIMIT, type AssistQuota } from '@crossweight/core/assist/context';
import type { Suggestion } from '@crossweight/core/records/assistRequest';
import dayjs from 'dayjs';
import type { Assistant } from '../../src/services/assistant';
import { ApiError, NetworkError } from '../../src/services/httpClient';

const FIXED_SUGGESTIONS: Suggestion[] = [
  {
    change: 'Take a little air out of the rear tires',
    reason: 'A softer tire puts down a larger footprint.',
    effect: 'More rear grip.',
    edits: [],
  },
  {
    change: 'Gear it one step taller',
    reason: 'Less torque reaches the tires.',
    effect: 'Less wheelspin. Softer off the corner.',
    edits: [],
  },
];

/** Answers every request with the same two suggestions. */
export function createAssistantStandIn(isFailing: () => boolean): Assistant {
  let requestsLeft = DAILY_REQUEST_LIMIT;

  async function getQuota(): Promise<AssistQuota> {
    if (isFailing()) throw new NetworkError('The assistant stand-in is set to fail');
    return { requestsLeft, resetsAt: dayjs().add(1, 'day').startOf('day').toISOString() };
  }

  return {
    getQuota,
    async requestAdvice() {
      const { resetsAt } = await getQuota();
      if (requestsLeft === 0) throw new ApiError(429, 'rate_limited', 'Rate limit exceeded');
      requestsLeft -= 1;
      return { suggestions: FIXED_SUGGESTIONS, requestsLeft, resetsAt };
    },
  };
}
