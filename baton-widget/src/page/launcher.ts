// Plain DOM, so that a visitor who never opens the panel does not download Preact.
import { ICON_PATHS, type IconName } from '../icons';
import type { State } from '../store/state';
import type { Store } from '../store/store';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

interface Launcher {
  button: HTMLButtonElement;
  panelContainer: HTMLElement;
  closePanel: () => void;
}

export function mountLauncher(shadowRoot: ShadowRoot, store: Store): Launcher {
  const root = appendElement(shadowRoot, document.createElement('div'), {
    class: 'root',
    popover: 'manual',
    lang: 'en',
  });
  const button = appendElement(root, document.createElement('button'), {
    class: 'launcher',
    'aria-label': 'Chat with us',
    'aria-describedby': 'unread',
  });
  const icon = appendElement(button, document.createElementNS(SVG_NAMESPACE, 'svg'), {
    viewBox: '0 0 24 24',
    'aria-hidden': 'true',
  });
  const iconPath = appendElement(icon, document.createElementNS(SVG_NAMESPACE, 'path'));
  const badge = appendElement(button, document.createElement('span'), { class: 'badge' });
  const unreadStatus = appendElement(root, document.createElement('span'), {
    id: 'unread',
    class: 'visually-hidden',
    role: 'status',
  });
  const panelContainer = appendElement(root, document.createElement('div'));

  function renderState(): void {
    const state = store.getState();
    const unreadCount = state.isOpen ? 0 : state.unreadCount;
    const unreadText = describeUnread(unreadCount);
    button.ariaExpanded = String(state.isOpen);
    button.ariaBusy = String(state.isOpen && !state.isPanelLoaded);
    iconPath.setAttribute('d', ICON_PATHS[getIconName(state)]);
    // Screen readers announce every write to a live region.
    if (unreadStatus.textContent === unreadText) return;
    unreadStatus.textContent = unreadText;
    badge.textContent = unreadCount > 0 ? String(unreadCount) : '';
  }

  function closePanel(): void {
    store.update({ isOpen: false });
    button.focus();
  }

  button.addEventListener('click', () => {
    store.update({
      isOpen: !store.getState().isOpen,
      isOpenedByVisitor: true,
      isScrolledUp: false,
    });
  });
  store.subscribe(renderState);
  renderState();
  // The top layer is unaffected by the host page's transforms, overflow and z-index.
  root.showPopover();
  return { button, panelContainer, closePanel };
}

function appendElement<Child extends Element>(
  parent: Node,
  child: Child,
  attributes: Record<string, string> = {},
): Child {
  for (const [name, value] of Object.entries(attributes)) child.setAttribute(name, value);
  return parent.appendChild(child);
}

function getIconName({ isOpen, isPanelLoaded }: State): IconName {
  if (!isOpen) return 'chat';
  return isPanelLoaded ? 'collapse' : 'spinner';
}

function describeUnread(unreadCount: number): string {
  if (unreadCount === 0) return '';
  return `${unreadCount} unread ${unreadCount === 1 ? 'message' : 'messages'}`;
}
