import { createWidgetHandler } from '@baton/backend/handlers/widget.handler';
import { watchWidget } from '@baton/widget/bundle';
import express, { type Request, type Response } from 'express';
import { startHttpServer, type Closeable } from '../http/listen';
import { SHOP_WORKSPACE } from '../seed/shop-workspace';
import { resolveFromRoot, resolveStackOutput } from '../stack/paths';
import type { Stack } from '../stack/stack';
import { renderNewVisitorPage, renderShopPage, WIDGET_PATH } from './layout';
import { SHOP_PAGES } from './pages';

const WIDGET_KEY_COOKIE_PATTERN = /\bwidget_key=([\w-]+)/;

/** Serves the demo shop and the dev build of the widget, which it rebuilds on source changes. */
export async function startShop(stack: Stack): Promise<Closeable> {
  const outputDirectory = resolveStackOutput(stack, 'widget');
  const bundler = await watchWidget({
    chatEntryPath: resolveFromRoot('dev/widget/chat.entry.ts'),
    outputDirectory,
    environment: { BATON_STACK: stack.name },
  });

  const app = express();
  app.use(WIDGET_PATH, createWidgetHandler(outputDirectory));
  app.get('/new-visitor', (_request, response) => response.send(renderNewVisitorPage()));
  for (const page of SHOP_PAGES) {
    app.get(page.path, (request, response) => {
      const widgetKey = resolveWidgetKey(request, response);
      response.send(renderShopPage(page, widgetKey, { ...stack, host: request.hostname }));
    });
  }

  const server = await startHttpServer(stack, 'shop', app);
  return {
    async close() {
      await Promise.all([server.close(), bundler.close()]);
    },
  };
}

/** `?widget_key=` selects a workspace, and a session cookie keeps that choice for other pages. */
function resolveWidgetKey(request: Request, response: Response): string {
  const { widget_key: requestedKey } = request.query;
  if (typeof requestedKey === 'string' && requestedKey !== '') {
    response.cookie('widget_key', requestedKey);
    return requestedKey;
  }
  return request.headers.cookie?.match(WIDGET_KEY_COOKIE_PATTERN)?.[1] ?? SHOP_WORKSPACE.widget_key;
}
