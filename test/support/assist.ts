import { assistContextSchema, type Advice, type AssistContextInput } from '@crossweight/core/assist/context';
import { createAdvice } from '@crossweight/core/assist/createAdvice';
import type { PastSession } from '@crossweight/core/assist/reasoning/history';
import type { Suggestion } from '@crossweight/core/records/assistRequest';

/** Runs the engine on a blank imperial sheet, unless `context` says otherwise. */
export function askEngine(templateId: string, context: Partial<AssistContextInput>, history?: PastSession[]): Advice {
  return createAdvice(assistContextSchema.parse({ templateId, values: {}, units: 'imperial', ...context }), history);
}

/** Each edit as `"<fieldKey> <direction>"`. */
export function listMoves(suggestions: Suggestion[]): string[] {
  return suggestions.flatMap(({ edits }) => edits.map(({ fieldKey, direction }) => `${fieldKey} ${direction}`));
}
