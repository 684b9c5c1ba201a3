import { expect } from '@playwright/test';
import { findAccessibilityViolations } from '../support/accessibility';
import { readConversations } from '../support/store';
import { DESKTOP_CONTEXT_OPTIONS, FIRST_MESSAGE, test } from '../support/widget-fixtures';

const HOSTILE_CSS = `
  html { font-size: 40px; }
  body { transform: translateX(30px); overflow: hidden; }
  *, *::before, *::after {
    color: red !important; background: lime !important; font: italic 30px/3 serif !important;
    letter-spacing: 4px !important; text-transform: uppercase !important; direction: rtl !important;
    opacity: 0.5 !important; --surface: red !important; --viewport-height: 1px !important;
  }
  :empty, :not(:defined), button, dialog { display: none !important; }
`;

test.use({ workspaceSettings: { default_mode: 'human' } });

test('fills a phone’s screen', async ({ widget }) => {
  await widget.open();

  await expect
    .poll(() => widget.panel.boundingBox())
    .toEqual({ x: 0, y: 0, ...widget.page.viewportSize() });
});

test('looks the same under hostile host CSS', async ({ widget }) => {
  await widget.open();
  const expectedImage = await widget.panel.screenshot({ animations: 'disabled' });

  await widget.page.addStyleTag({ content: HOSTILE_CSS });

  const image = await widget.panel.screenshot({ animations: 'disabled' });
  expect(image.equals(expectedImage)).toBe(true);
});

test('follows the browser’s default font size', async ({ widget }) => {
  const session = await widget.page.context().newCDPSession(widget.page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await widget.page.reload();

  await widget.open();

  await expect(widget.thread).toHaveCSS('font-size', '30px');
});

test('works without the APIs that plain http pages lack', async ({ widget }) => {
  await widget.page.addInitScript(() => {
    Object.defineProperty(window, 'isSecureContext', { value: false });
    Reflect.deleteProperty(Navigator.prototype, 'locks');
    Reflect.deleteProperty(Crypto.prototype, 'randomUUID');
    Reflect.deleteProperty(Crypto.prototype, 'subtle');
  });
  await widget.page.reload();

  await widget.submitMessage(FIRST_MESSAGE);

  await expect(widget.messages).toContainText([FIRST_MESSAGE]);
});

test('works when the browser blocks storage', async ({ widget }) => {
  await widget.page.addInitScript(() => {
    const throwSecurityError = () => {
      throw new DOMException('Access is denied.', 'SecurityError');
    };
    Object.defineProperty(window, 'localStorage', { get: throwSecurityError });
    Object.defineProperty(window, 'sessionStorage', { get: throwSecurityError });
    indexedDB.open = throwSecurityError;
  });
  await widget.page.reload();

  await widget.submitMessage(FIRST_MESSAGE);

  await expect(widget.messages).toContainText([FIRST_MESSAGE]);
});

test('has no accessibility violations in light or dark', async ({ widget, chat }) => {
  await chat.sendReply('See https://example.com/delivery');
  await widget.saveContact({ email: 'invalid' });
  await chat.resolveConversation();
  await expect(widget.thread).toContainText('This conversation is resolved.');

  for (const colorScheme of ['light', 'dark'] as const) {
    await widget.page.emulateMedia({ colorScheme });
    expect(await findAccessibilityViolations(widget.page), colorScheme).toEqual([]);
  }
});

test.describe('on a desktop', () => {
  test.use(DESKTOP_CONTEXT_OPTIONS);

  test('moves focus to the composer on opening, and back to the launcher on Escape', async ({
    widget,
  }) => {
    await widget.launcher.press('Enter');
    await expect(widget.composer).toBeFocused();

    await widget.page.keyboard.press('Escape');

    await expect(widget.panel).toBeHidden();
    await expect(widget.launcher).toBeFocused();
  });

  test('stays open on the next page without taking focus', async ({ widget }) => {
    await widget.open();

    await widget.page.getByRole('link', { name: 'Care', exact: true }).click();

    await expect(widget.page).toHaveURL(/\/care$/);
    await expect(widget.composer).toBeVisible();
    await expect(widget.composer).not.toBeFocused();
  });

  test('becomes a new visitor through the demo shop’s link', async ({ widget, workspace }) => {
    await widget.sendMessage(FIRST_MESSAGE);
    await widget.page.getByRole('link', { name: 'New visitor' }).click();
    await expect(widget.launcher).toHaveAttribute('aria-expanded', 'false');

    await widget.sendMessage('Hello from someone else');

    expect(await readConversations(workspace.id)).toHaveLength(2);
  });
});
