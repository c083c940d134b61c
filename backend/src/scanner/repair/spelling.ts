import { classifyHeading } from '@crossweight/core/timing/headings';

const LOOKALIKE_GROUPS = ['iljI', 'mn', 'aeo', 'CG'];

/** Fixes the recognizer's habitual errors in names and headings: `llsa`, `0rla`, `MarekVexley`. */
export function repairSpelling(text: string): string {
  return text
    .replace(/(?<=\p{Ll}{2})(?<!Mac)(?=\p{Lu}\p{Ll})/gu, ' ')
    .replace(/(?<=^| )l(?=[b-df-gk-np-tvz]\p{Ll}{2})/gu, 'I')
    .replace(/(?<=^| )0(?=\p{Ll}{3})/gu, 'O');
}

/** Replaces one letter with a lookalike if that turns an unknown heading into a known one: `Tlme`, `kn/h`. */
export function repairHeading(text: string): string {
  const variants = [...text].flatMap((letter, index) =>
    [...(LOOKALIKE_GROUPS.find((group) => group.includes(letter)) ?? '')].map(
      (lookalike) => text.slice(0, index) + lookalike + text.slice(index + 1),
    ),
  );
  return [text, ...variants].find((variant) => variant.length > 2 && classifyHeading(variant) !== null) ?? text;
}
