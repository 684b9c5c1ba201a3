import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';

const DEFAULT_STYLESHEET = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 40rem; margin: 0 auto; padding: 24px; overflow-wrap: anywhere; }
  form, label { display: grid; gap: 8px; margin-block: 8px; }
  input, button { min-height: 44px; padding: 0 16px; border-radius: 12px; font: inherit; }
  input { border: 1px solid #8e8e93; }
  button { border: 0; background: #0071e3; color: #fff; font-weight: 600; cursor: pointer; }
`;

interface PageOptions {
  title: string;
  /** CSS text that replaces the default stylesheet. */
  stylesheet?: string;
  /** Additional elements of `<head>`. */
  head?: ComponentChildren;
}

/** Renders a complete HTML document for a stand-in server. */
export function renderPage(
  { title, stylesheet = DEFAULT_STYLESHEET, head }: PageOptions,
  body: ComponentChildren,
): string {
  return `<!doctype html>${renderToString(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        {/* An empty icon prevents the request for /favicon.ico. */}
        <link rel="icon" href="data:," />
        <style dangerouslySetInnerHTML={{ __html: stylesheet }} />
        {head}
      </head>
      <body>{body}</body>
    </html>,
  )}`;
}
