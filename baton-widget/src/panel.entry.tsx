import { render } from 'preact';
import { createActions } from './panel/actions';
import panelStyles from './panel/panel.css';
import { PanelRoot } from './panel/PanelRoot';
import threadStyles from './panel/thread.css';
import { adoptStylesheet } from './stylesheet';
import type { PanelOptions } from './types';

export function startPanel({ title, container, store, loadChat, onClose }: PanelOptions): void {
  adoptStylesheet(container.getRootNode() as ShadowRoot, panelStyles + threadStyles);
  const actions = createActions(store, loadChat);
  render(<PanelRoot title={title} store={store} actions={actions} onClose={onClose} />, container);
  store.update({ isPanelLoaded: true });
}
