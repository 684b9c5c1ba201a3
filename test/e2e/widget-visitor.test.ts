import { MAX_LENGTH } from '@baton/core/limits';
import { presenceSchema } from '@baton/core/models/activity';
import { pageViewSchema, visitorSchema } from '@baton/core/models/visitor';
import { getPageViewsPath, getWorkspaceCollectionPath } from '@baton/core/paths';
import { TYPING_TTL_MS } from '@baton/core/presence';
import { expect, type Page } from '@playwright/test';
import { getOrigin } from '../../dev/stack/stack';
import { stack } from '../support/stack';
import { firestore, readCollection } from '../support/store';
import { FIRST_MESSAGE, readSingleConversation, startChat, test } from '../support/widget-fixtures';
import type { TestWorkspace } from '../support/workspace';

const SHOP_ORIGIN = getOrigin(stack, 'shop');

test.use({ workspaceSettings: { default_mode: 'human' } });

function readVisitors(workspace: TestWorkspace) {
  return readCollection(getWorkspaceCollectionPath(workspace.id, 'visitors'), visitorSchema);
}

async function readPageViews(workspace: TestWorkspace) {
  const { visitor_id } = await readSingleConversation(workspace);
  const pageViews = await readCollection(
    getPageViewsPath(workspace.id, visitor_id),
    pageViewSchema,
  );
  return pageViews.sort((first, second) => first.viewed_at - second.viewed_at);
}

function pushRoute(page: Page, route: { path: string; title: string }) {
  return page.evaluate(({ path, title }) => {
    history.pushState(null, '', path);
    document.title = title;
  }, route);
}

test('contacts no backend before the first message', async ({ widget }) => {
  const requestedOrigins = new Set<string>();
  widget.page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));

  await widget.saveContact({ name: 'Mara Olsen' });
  await widget.composer.fill(FIRST_MESSAGE);
  await widget.page.reload({ waitUntil: 'networkidle' });

  expect([...requestedOrigins]).toEqual([SHOP_ORIGIN]);
});

test.describe('name and email', () => {
  test('go with the first message', async ({ widget, workspace }) => {
    await widget.saveContact({ name: ' Zoë Ødegård ', email: 'Zoe@Example.com ' });

    await widget.sendMessage(FIRST_MESSAGE);

    expect(await readVisitors(workspace)).toMatchObject([
      { name: 'Zoë Ødegård', email: 'zoe@example.com' },
    ]);
  });

  test('can be added during a conversation', async ({ widget, workspace }) => {
    await widget.sendMessage(FIRST_MESSAGE);

    await widget.saveContact({ name: 'Mara Olsen' });

    await expect
      .poll(() => readVisitors(workspace))
      .toMatchObject([{ name: 'Mara Olsen', email: null }]);
  });

  test('stay in the form, with an error, when the address is invalid', async ({ widget }) => {
    await widget.saveContact({ email: 'mara@' });

    await expect(widget.getField('Email')).toHaveAccessibleDescription(
      'Enter a valid email address.',
    );
    await expect(widget.getField('Email')).toHaveValue('mara@');
  });
});

test.describe('page views', () => {
  test('go with the first message, without queries or fragments', async ({ widget }) => {
    await expect(widget.launcher).toBeVisible();
    await widget.page.goto(`${SHOP_ORIGIN}/care?token=secret#light`, {
      referer: `${SHOP_ORIGIN}/?q=secret`,
    });

    const [request] = await Promise.all([
      widget.page.waitForRequest('**/visitor'),
      widget.submitMessage(FIRST_MESSAGE),
    ]);

    expect(request.postDataJSON().data.pages).toMatchObject([
      { url: `${SHOP_ORIGIN}/`, referrer: null },
      {
        url: `${SHOP_ORIGIN}/care`,
        title: 'Plant care · Fern & Field',
        referrer: `${SHOP_ORIGIN}/`,
      },
    ]);
  });

  test('follow a single-page site’s navigation during a conversation', async ({
    widget,
    workspace,
  }) => {
    await widget.sendMessage(FIRST_MESSAGE);

    await pushRoute(widget.page, { path: '/basket', title: 'Basket' });

    await expect
      .poll(() => readPageViews(workspace))
      .toMatchObject([
        { url: `${SHOP_ORIGIN}/` },
        { url: `${SHOP_ORIGIN}/basket`, title: 'Basket' },
      ]);
  });

  test('are clipped when the title or address is over the limit', async ({ widget, workspace }) => {
    await widget.sendMessage(FIRST_MESSAGE);

    await pushRoute(widget.page, { path: `/${'p'.repeat(3000)}`, title: 't'.repeat(1000) });

    await expect
      .poll(async () => (await readPageViews(workspace))[1])
      .toMatchObject({
        url: `${SHOP_ORIGIN}/`.padEnd(MAX_LENGTH.pageUrl, 'p'),
        title: 't'.repeat(MAX_LENGTH.pageTitle),
      });
  });
});

test('publishes the visitor’s presence as they read, type and leave', async ({ widget, chat }) => {
  const readPresence = () => readCollection(chat.getCollectionPath('presence'), presenceSchema);
  await expect.poll(readPresence).toMatchObject([{ is_viewing: true, typing: null, seen_seq: 1 }]);

  await widget.composer.fill('And on Sun');
  await expect.poll(readPresence).toMatchObject([{ typing: 'reply' }]);

  await widget.close();
  await expect.poll(readPresence).toMatchObject([{ is_viewing: false, typing: null, seen_seq: 1 }]);
});

test('expires typing dots by the server’s clock when the device’s is 5 minutes fast', async ({
  widget,
  workspace,
}) => {
  await widget.page.clock.install({ time: Date.now() + 5 * 60_000 });
  const chat = await startChat(widget, workspace);

  await firestore
    .collection(chat.getCollectionPath('reply_typing'))
    .doc(workspace.operator.id)
    .set({ updated_at: new Date() });
  await expect(widget.typingIndicator).toBeVisible();

  await widget.page.clock.fastForward(TYPING_TTL_MS);
  await expect(widget.typingIndicator).toBeHidden();
});
