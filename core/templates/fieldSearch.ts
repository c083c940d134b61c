import type { FieldGroup, FieldSection } from './types';

const PLURAL_SUFFIX = /\Bs$/;

/** The sections of `groups` that contain one of `fieldKeys`. */
export function filterSections(groups: FieldGroup[], fieldKeys: readonly string[]): FieldSection[] {
  const includedKeys = new Set(fieldKeys);
  return groups
    .flatMap((group) => group.sections)
    .filter((section) => section.fieldKeys.some((key) => includedKeys.has(key)));
}

/** The keys of the fields for which each word of `searchText` starts a word of the key, label or section label. */
export function searchFields(groups: FieldGroup[], searchText: string): string[] {
  const searchWords = splitWords(searchText);
  return groups.flatMap((group) =>
    group.fields
      .filter(({ key, label }) => {
        const section = group.sections.find(({ fieldKeys }) => fieldKeys.includes(key));
        const words = splitWords([key, label, section?.label].join(' '));
        return (
          searchWords.length > 0 &&
          searchWords.every((searchWord) =>
            words.some((word) => word.startsWith(searchWord.replace(PLURAL_SUFFIX, ''))),
          )
        );
      })
      .map((field) => field.key),
  );
}

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s_,()-]+/)
    .filter(Boolean);
}
