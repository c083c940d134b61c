import { CORNER_PHASES, type Feedback } from '../records/feedback';

export const MAX_RATING = 5;

/** The mean of the rated phases; `null` if none is rated. */
export function calculateMeanRating(feedback: Feedback | null): number | null {
  const ratings = CORNER_PHASES.flatMap((phase) => feedback?.[`${phase}Rating`] ?? []);
  return ratings.length === 0 ? null : ratings.reduce((total, rating) => total + rating) / ratings.length;
}
