/** Fixes the recognizer's habitual errors in names and headings: `llsa`, `0rla`, `MarekVexley`. */
export function repairSpelling(text: string): string {
  return text
    .replace(/(?<=\p{Ll}{2})(?<!Mac)(?=\p{Lu}\p{Ll})/gu, ' ')
    .replace(/(?<=^| )l(?=[b-df-gk-np-tvz]\p{Ll}{2})/gu, 'I')
    .replace(/(?<=^| )0(?=\p{Ll}{3})/gu, 'O');
}
