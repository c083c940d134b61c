import type { Cures, Lever } from './types';

/** A shared lever with the cures that hold in one family only. */
export function addCures(lever: Lever, more: Cures, less: Cures): Lever {
  return {
    ...lever,
    more: { ...lever.more, helps: { ...lever.more.helps, ...more } },
    less: { ...lever.less, helps: { ...lever.less.helps, ...less } },
  };
}
