import { findSendingMessage } from '../store/outbox';
import { createStore } from '../store/store';
import { adoptStylesheet } from '../stylesheet';
import type { ChatModule, PanelModule } from '../types';
import { mountLauncher } from './launcher';
import { createModuleLoader } from './module-loader';
import { trackPageViews } from './page-views';
import rootStyles from './root.css';

const HOST_TAG_NAME = 'baton-widget';

export function startWidget(script: HTMLScriptElement): void {
  const { widgetKey, title } = script.dataset;
  if (!widgetKey) throw new Error('Baton: the script tag has no data-widget-key attribute.');
  // Tag managers and single-page sites can run the snippet more than once.
  if (document.querySelector(HOST_TAG_NAME)) return;

  const host = document.body.appendChild(document.createElement(HOST_TAG_NAME));
  const shadowRoot = host.attachShadow({ mode: 'open' });
  adoptStylesheet(shadowRoot, rootStyles);
  const store = createStore(widgetKey);
  const { button, panelContainer, closePanel } = mountLauncher(shadowRoot, store);

  const loadChat = createModuleLoader(
    new URL('chat.js', script.src),
    store,
    ({ startChat }: ChatModule) => startChat(widgetKey, store),
  );
  const loadPanel = createModuleLoader(
    new URL('panel.js', script.src),
    store,
    ({ startPanel }: PanelModule) =>
      startPanel({
        title: title || 'Chat with us',
        container: panelContainer,
        store,
        loadChat,
        onClose: closePanel,
      }),
  );

  function loadRequiredModules(): void {
    const state = store.getState();
    if (!state.isOpen && !state.workspaceId && !findSendingMessage(state)) return;
    void loadPanel();
    void loadChat();
  }

  button.addEventListener('pointerenter', () => void loadPanel());
  button.addEventListener('focus', () => void loadPanel());
  store.subscribe(loadRequiredModules);
  loadRequiredModules();
  trackPageViews(store);
}
