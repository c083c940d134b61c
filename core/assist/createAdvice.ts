import type { Advice, AssistContext } from './context';
import { findLeverMentions } from './language/leverMentions';
import { findDriveLayout } from './language/measurements';
import { tokenizeText } from './language/tokenize';
import { buildCandidateCard } from './reasoning/cards';
import { diagnoseProblems } from './reasoning/diagnosis';
import { listAlternatives } from './reasoning/edits';
import { explainLevers, isExplanationRequest } from './reasoning/explanations';
import { askAboutContradiction, askForLocation, askForSymptom } from './reasoning/followUp';
import { attachEvidence, selectComparableRuns, type PastSession } from './reasoning/history';
import { listAdvisableCandidates, rankCandidates } from './reasoning/ranking';
import { createSheet } from './reasoning/sheet';
import { promoteUndos } from './reasoning/undo';

const MAX_SUGGESTION_COUNT = 5;

/** A pure function: the same `context` and `history` always give the same advice. */
export function createAdvice(context: AssistContext, history: PastSession[] = []): Advice {
  const questionTokens = tokenizeText(context.question);
  const tokens = [...tokenizeText(context.feedback.text), '.', ...questionTokens];
  const sheet = createSheet(context.templateId, { ...findDriveLayout(tokens), ...context.values }, context);
  const diagnosis = diagnoseProblems(sheet, context, tokens);

  const availableLevers = sheet.family.levers.filter((lever) => listAlternatives(sheet, lever, 'more').length > 0);
  const mentions = findLeverMentions(questionTokens, availableLevers);
  const askedMentions = mentions.filter(({ intent }) => intent === 'explain' || intent === 'ask');
  if (isExplanationRequest(sheet, questionTokens, askedMentions, diagnosis)) {
    return { suggestions: explainLevers(sheet, askedMentions).slice(0, MAX_SUGGESTION_COUNT) };
  }

  const excludedLevers = mentions.filter(({ intent }) => intent === 'exclude').map(({ lever }) => lever);
  const runs = selectComparableRuns(sheet, history, context);
  const candidates = listAdvisableCandidates(sheet, diagnosis)
    .filter(({ lever }) => !excludedLevers.includes(lever))
    .map((candidate) => attachEvidence(sheet, runs, candidate));
  // "I added stagger and now it is loose" points at the cure as clearly as a question does.
  const blamedCandidates = candidates.filter((candidate) =>
    mentions.some(
      ({ lever, direction }) => lever === candidate.lever && direction && direction !== candidate.direction,
    ),
  );
  const ranked = rankCandidates(candidates, {
    feedback: context.feedback,
    askedLevers: [...askedMentions, ...blamedCandidates].map(({ lever }) => lever),
  });
  const suggestions = promoteUndos(sheet, ranked, context.adjustments)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((candidate) => buildCandidateCard(sheet, candidate));

  const followUp =
    askAboutContradiction(diagnosis.complaints) ??
    (suggestions.length > 0
      ? askForLocation(sheet, diagnosis.complaints)
      : askForSymptom(sheet, context, diagnosis.complaints));
  return { suggestions, followUp };
}
