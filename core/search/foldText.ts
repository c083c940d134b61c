const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u2060]/g;

/** A form of `text` for matching, in which letter case, accents, quote style and Unicode composition do not differ. */
export function foldText(text: string): string {
  return (
    text
      .normalize('NFKD')
      // Both directions, because neither alone unifies ẞ, ß and SS, or σ and ς.
      .toLowerCase()
      .toUpperCase()
      .replace(COMBINING_ACCENTS, '')
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
  );
}
