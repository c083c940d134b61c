const HTML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

const BASE_STYLES = `
  @page { margin: 10mm; }
  * { box-sizing: border-box; }
  body { margin: 0; color: #111; font: 10pt/1.3 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
`;

/** Markup that is already escaped. */
export interface Html {
  markup: string;
}

type Interpolation = Html | string | number | false | null | undefined | Interpolation[];

function renderInterpolation(value: Interpolation): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderInterpolation).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => HTML_ENTITIES[character] ?? character);
}

/** A tagged template that escapes every interpolated string. Nested `html` results and arrays of them are kept. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Html {
  return { markup: strings.map((literal, index) => literal + renderInterpolation(values[index])).join('') };
}

/** `styles` is trusted CSS. `title` also names the saved PDF. */
export function buildPrintDocument({ title, styles, body }: { title: string; styles: string; body: Html }): string {
  const head = `<meta charset="utf-8"><title>${renderInterpolation(title)}</title><style>${BASE_STYLES}${styles}</style>`;
  return `<!doctype html><html lang="en"><head>${head}</head><body>${body.markup}</body></html>`;
}
