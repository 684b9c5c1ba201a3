/** Unlike a style element, a constructed stylesheet is allowed by any Content Security Policy. */
export function adoptStylesheet(shadowRoot: ShadowRoot, cssText: string): void {
  const stylesheet = new CSSStyleSheet();
  stylesheet.replaceSync(cssText);
  shadowRoot.adoptedStyleSheets.push(stylesheet);
}
