import { readFileSync } from 'node:fs';
import { renderPage } from '../http/page';
import { SHOP_WORKSPACE } from '../seed/shop-workspace';
import type { Stack } from '../stack/stack';
import type { ShopPage } from './pages';
import { TryThis } from './TryThis';

export const WIDGET_PATH = '/baton';

const stylesheet = readFileSync(new URL('shop.css', import.meta.url), 'utf8');

// Clear-Site-Data would do the same, but browsers ignore it on plain http, as with `--lan`.
const NEW_VISITOR_SCRIPT = `
  localStorage.clear();
  sessionStorage.clear();
  indexedDB.open('firebaseLocalStorageDb').onsuccess = ({ target: { result: database } }) => {
    const storeName = database.objectStoreNames[0];
    if (!storeName) return location.replace('/');
    const transaction = database.transaction(storeName, 'readwrite');
    transaction.objectStore(storeName).clear();
    transaction.oncomplete = () => location.replace('/');
  };
`;

export function renderShopPage(
  { title, content }: ShopPage,
  widgetKey: string,
  stack: Stack,
): string {
  return renderPage(
    { title: `${title} · ${SHOP_WORKSPACE.name}`, stylesheet },
    <>
      <div class="shop">
        <header>
          <a class="brand" href="/">
            {SHOP_WORKSPACE.name}
          </a>
          <nav>
            <a href="/plants">Plants</a>
            <a href="/care">Care</a>
            <a href="/delivery">Delivery</a>
            <a href="#try-this">Try this</a>
          </nav>
        </header>
        <main>{content}</main>
        <footer>
          {SHOP_WORKSPACE.name} is a made-up shop for trying Baton. Nothing here is for sale.
        </footer>
      </div>
      <TryThis stack={stack} />
      <script
        src={`${WIDGET_PATH}/widget.js`}
        data-widget-key={widgetKey}
        data-title={SHOP_WORKSPACE.name}
        async
      />
    </>,
  );
}

/** Erases the widget's stored state and login, then returns to the home page. */
export function renderNewVisitorPage(): string {
  return renderPage(
    { title: 'New visitor', stylesheet },
    <script dangerouslySetInnerHTML={{ __html: NEW_VISITOR_SCRIPT }} />,
  );
}
