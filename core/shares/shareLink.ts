import { normalizeShareCode, SHARE_CODE_LENGTH } from './shareCode';

const SHARE_PATH = 'app/shared/';
const LINK_PATTERN = new RegExp(`/${SHARE_PATH}([a-z0-9-]+)`, 'i');
const WELL_FORMED_CODE = new RegExp(`^[A-Z0-9]{${SHARE_CODE_LENGTH}}$`);

export function buildShareLink(serverUrl: string, code: string): string {
  return `${serverUrl}/${SHARE_PATH}${code}`;
}

/** The link that opens the installed phone app. */
export function buildAppLink(code: string): string {
  return `crossweight://${SHARE_PATH}${code}`;
}

/**
 * Returns the normalized code in `text`, which is a code, a link or a message that holds a link.
 * A character outside the alphabet is accepted: such a code is merely unknown to the server.
 */
export function extractShareCode(text: string): string | null {
  const code = normalizeShareCode(LINK_PATTERN.exec(text)?.[1] ?? text);
  return WELL_FORMED_CODE.test(code) ? code : null;
}
