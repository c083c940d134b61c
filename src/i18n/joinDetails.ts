/** Joins the non-empty parts of a detail line: "Jun 12 · Blue 360". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
