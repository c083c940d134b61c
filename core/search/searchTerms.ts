import type { ClassTemplate } from '../templates/types';
import { foldText } from './foldText';

export const MAX_QUERY_LENGTH = 100;

/** The folded words of `query`. No character has a special meaning. */
export function splitSearchTerms(query: string): string[] {
  return [...new Set(foldText(query.slice(0, MAX_QUERY_LENGTH)).match(/\S+/g))];
}

/**
 * The matching rule: every term is in `text` or in `context` (the track and vehicle names), and at least one is in
 * `text`. So "cedar slick" finds the slick sessions at that track, while "cedar" does not list all of its sessions.
 */
export function isSearchMatch(terms: string[], text: string, context = ''): boolean {
  const [foldedText, foldedContext] = [foldText(text), foldText(context)];
  return (
    terms.some((term) => foldedText.includes(term)) &&
    terms.every((term) => foldedText.includes(term) || foldedContext.includes(term))
  );
}

/** `term`, and the stored form of each chip that the class labels with it: a kart's "Push" is stored as `tight`. */
export function listTermVariants(term: string, template: ClassTemplate): string[] {
  const chipWords = Object.values(template.handlingChips)
    .flat()
    .filter((chip) => foldText(chip.label).includes(term))
    .map((chip) => foldText(chip.id.replaceAll('_', ' ')))
    .filter((words) => !words.includes(term));
  return [term, ...new Set(chipWords)];
}
