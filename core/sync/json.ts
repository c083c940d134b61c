export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Deep equality of JSON values. Key order is ignored, because PostgreSQL's `jsonb` does not keep it. */
export function isJsonEqual(left: unknown, right: unknown): boolean {
  if (Array.isArray(left) && Array.isArray(right)) {
    return left.length === right.length && left.every((item, index) => isJsonEqual(item, right[index]));
  }
  if (isJsonObject(left) && isJsonObject(right)) {
    return Object.keys({ ...left, ...right }).every((key) => isJsonEqual(left[key], right[key]));
  }
  return left === right;
}

// JSON.stringify escapes exactly the unpaired surrogates. An escaped backslash is matched so that it is skipped.
const UNSTORABLE_ESCAPE = /\\(?:\\|u0000|ud[89a-f][0-9a-f]{2})/g;

/** Replaces NUL and unpaired surrogates, which no text column can hold, with U+FFFD in `JSON.stringify` output. */
export function replaceUnstorableCharacters(json: string): string {
  return json.replace(UNSTORABLE_ESCAPE, (escape) => (escape === '\\\\' ? escape : '\uFFFD'));
}
