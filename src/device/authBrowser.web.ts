export function getReturnUrl(): string {
  return window.location.origin + window.location.pathname;
}

/** Leaves the page: a popup would be a second tab, cut off from its opener. Resolves only if Back restores the page. */
export function openAuthBrowser(authorizationUrl: string): Promise<string | null> {
  window.location.assign(authorizationUrl);
  return new Promise((resolve) => window.addEventListener('pageshow', () => resolve(null), { once: true }));
}

/** Also removes the fragment, and the single-use code in it, from the address bar. */
export async function getLaunchUrl(): Promise<string | null> {
  const { href, pathname, search } = window.location;
  window.history.replaceState(window.history.state, '', pathname + search);
  return href;
}
