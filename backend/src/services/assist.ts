import type { AssistAnswer, AssistContext, AssistQuota } from '@crossweight/core/assist/context';
import { createAdvice } from '@crossweight/core/assist/createAdvice';
import type { Pool } from 'pg';
import type { Clock } from '../clock';
import { loadVehicleHistory } from './assistHistory';
import { consumeRequest, loadQuota } from './assistQuota';

export type AssistService = ReturnType<typeof createAssistService>;

export function createAssistService({ pool, clock }: { pool: Pool; clock: Clock }) {
  return {
    getQuota(userId: string): Promise<AssistQuota> {
      return loadQuota(pool, userId, clock.getTime());
    },

    async answerRequest(userId: string, context: AssistContext): Promise<AssistAnswer> {
      const quota = await consumeRequest(pool, userId, clock.getTime());
      const history = context.vehicleId ? await loadVehicleHistory(pool, userId, context.vehicleId) : [];
      return { ...createAdvice(context, history), ...quota };
    },
  };
}
