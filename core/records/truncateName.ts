import { MAX_NAME_LENGTH } from './fields';

/** Fits a generated name into a record, without splitting a surrogate pair. */
export function truncateName(name: string): string {
  return name.slice(0, MAX_NAME_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
}
