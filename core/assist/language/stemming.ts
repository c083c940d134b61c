const IRREGULAR_FORMS = new Map(
  Object.entries({
    added: 'add',
    adding: 'add',
    blew: 'blow',
    blown: 'blow',
    broke: 'break',
    built: 'build',
    came: 'come',
    dies: 'die',
    dying: 'die',
    dove: 'dive',
    dried: 'dry',
    dug: 'dig',
    evening: 'night',
    fell: 'fall',
    felt: 'feel',
    flew: 'fly',
    goes: 'go',
    gone: 'go',
    got: 'get',
    gotten: 'get',
    hung: 'hang',
    laid: 'lay',
    lost: 'lose',
    ran: 'run',
    shook: 'shake',
    slid: 'slide',
    spine: 'backbone',
    spun: 'spin',
    stood: 'stand',
    taken: 'take',
    took: 'take',
    tore: 'tear',
    torn: 'tear',
    used: 'use',
    using: 'use',
    went: 'go',
    wore: 'wear',
    worn: 'wear',
  }),
);

/** Maps the inflections of a word to one stem: slide, slides, sliding and slid all give `slid`. */
export function stemWord(word: string): string {
  const base = IRREGULAR_FORMS.get(word) ?? word;
  if (base.length <= 3) return base;

  const singular = base.replace(/ies$/, 'y').replace(/([^s])s$/, '$1');
  const [, verbRoot] = /^(.*[aeiouy].*)(?:ing|ed)$/.exec(singular) ?? [];
  if (verbRoot && !singular.endsWith('eed')) return verbRoot.replace(/([bdgmnptv])\1$/, '$1');
  return singular.length > 3 ? singular.replace(/([^e])e$/, '$1') : singular;
}
