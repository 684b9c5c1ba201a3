// The interfaces between the three bundles. An open page can load `panel.js` and `chat.js` from a
// later release, so changes to these types and to the store must be backward compatible.
import type { Store } from './store/store';

export type Unsubscribe = () => void;

export interface Chat {
  /** Sends, in order, every outbox message whose delivery state is `sending`. */
  flushOutbox(): void;
  askForHuman(): Promise<void>;
}

/** The exports of `chat.js`. */
export interface ChatModule {
  startChat: (widgetKey: string, store: Store) => Chat;
}

export interface PanelOptions {
  title: string;
  /** An element inside the widget's shadow root. */
  container: HTMLElement;
  store: Store;
  loadChat: () => Promise<Chat>;
  onClose: () => void;
}

/** The exports of `panel.js`. */
export interface PanelModule {
  startPanel: (options: PanelOptions) => void;
}
