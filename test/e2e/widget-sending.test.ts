import { MAX_LENGTH, SEND_TIMEOUT_MS } from '@baton/core/limits';
import { expect } from '@playwright/test';
import { getFunctionUrl } from '../../dev/stack/stack';
import { stack } from '../support/stack';
import { readMessages, readNotifications } from '../support/store';
import { FIRST_MESSAGE, readSingleConversation, test } from '../support/widget-fixtures';
import type { TestWorkspace } from '../support/workspace';
import { WidgetPage } from './pages/widget';

const VISITOR_FUNCTION_URL = getFunctionUrl(stack, 'visitor');

test.use({ workspaceSettings: { default_mode: 'human' } });

async function readStoredBodies(workspace: TestWorkspace): Promise<string[]> {
  const { id } = await readSingleConversation(workspace);
  return (await readMessages(workspace.id, id)).map(({ body }) => body);
}

test('sends one message when Send is tapped five times', async ({ widget, workspace }) => {
  await widget.open();
  await widget.composer.fill(FIRST_MESSAGE);

  await widget.sendButton.evaluate((button: HTMLElement) => {
    for (let tapCount = 0; tapCount < 5; tapCount++) button.click();
  });

  await widget.sendMessage('Second');
  expect(await readStoredBodies(workspace)).toEqual([FIRST_MESSAGE, 'Second']);
});

test('starts one conversation, with one alert, when two tabs send a first message together', async ({
  widget,
  workspace,
}) => {
  const secondTab = await widget.openSecondTab();
  let releaseSignIn = () => {};
  const signInGate = new Promise<void>((resolve) => (releaseSignIn = resolve));
  await widget.page
    .context()
    .route(/accounts:signUp/, (route) => signInGate.then(() => route.continue()));
  await widget.submitMessage('From the first tab');
  await secondTab.submitMessage('From the second tab');
  await expect
    .poll(() => widget.page.evaluate(async () => (await navigator.locks.query()).pending))
    .toHaveLength(1);

  releaseSignIn();

  await expect(widget.messages).toHaveCount(2);
  await expect(secondTab.messages).toHaveCount(2);
  expect(await readStoredBodies(workspace)).toEqual(['From the first tab', 'From the second tab']);
  const notifications = await readNotifications(workspace.id, workspace.operator.id);
  expect(notifications.filter(({ type }) => type === 'new_conversation')).toHaveLength(1);
});

test('delivers queued messages in order after a reload', async ({
  widget,
  workspace,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const bodies = ['One', 'Two', 'Three'];
  await widget.page.clock.setFixedTime(Date.now());
  await widget.page.route(VISITOR_FUNCTION_URL, (route) => route.abort());
  for (const body of bodies) await widget.submitMessage(body);
  await expect(widget.getMessage('Sending…')).toContainText(bodies);

  await widget.page.reload();
  await widget.page.unroute(VISITOR_FUNCTION_URL);

  await expect(widget.messages).toContainText(bodies);
  expect(await readStoredBodies(workspace)).toEqual(bodies);
});

test('fails a message at 15 s when its response is lost, and Retry stores no second copy', async ({
  widget,
  workspace,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  await widget.page.clock.install();
  await widget.page.route(VISITOR_FUNCTION_URL, (route) => route.fetch().then(() => route.abort()));
  await Promise.all([
    widget.page.waitForEvent('requestfailed'),
    widget.submitMessage(FIRST_MESSAGE),
  ]);
  await widget.page.clock.fastForward(SEND_TIMEOUT_MS);
  await expect(widget.getMessage(FIRST_MESSAGE)).toContainText('Not sent');
  await widget.page.unrouteAll({ behavior: 'ignoreErrors' });

  await widget.retryButton.click();

  await expect(widget.messages).toHaveCount(1);
  await expect(widget.getMessage(FIRST_MESSAGE)).toHaveCount(1);
  expect(await readStoredBodies(workspace)).toEqual([FIRST_MESSAGE]);
});

test('keeps a refused message, with the reason, until it is discarded', async ({ openShop }) => {
  const widget = new WidgetPage(await openShop({ widgetKey: 'unknown-key' }));
  await widget.submitMessage(FIRST_MESSAGE);
  await expect(widget.getMessage(FIRST_MESSAGE).getByRole('alert')).toHaveText(
    'Chat is not set up for this site.',
  );

  await widget.getButton('Discard').click();

  await expect(widget.getMessage(FIRST_MESSAGE)).toBeHidden();
});

test('keeps the draft across a reload', async ({ widget }) => {
  await widget.open();
  await widget.composer.fill('Half a quest');

  await widget.page.reload();

  await expect(widget.composer).toHaveValue('Half a quest');
});

test('keeps text that is over the limit and says why it cannot be sent', async ({ widget }) => {
  const text = 'a'.repeat(MAX_LENGTH.messageBody + 1);

  await widget.open();
  await widget.composer.fill(text);
  await widget.composer.press('Enter');

  await expect(widget.composer).toHaveAccessibleDescription(
    'A message can be at most 5,000 characters.',
  );
  await expect(widget.composer).toHaveValue(text);
});

test('sends nothing when Enter confirms an input method’s candidate', async ({
  widget,
  workspace,
}) => {
  await widget.open();
  await widget.composer.focus();
  const devtools = await widget.page.context().newCDPSession(widget.page);
  await devtools.send('Input.imeSetComposition', {
    text: 'はな',
    selectionStart: 2,
    selectionEnd: 2,
  });

  await devtools.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter' });
  await devtools.send('Input.insertText', { text: '花' });
  await widget.composer.press('Enter');

  await expect(widget.messages).toContainText(['花']);
  expect(await readStoredBodies(workspace)).toEqual(['花']);
});
