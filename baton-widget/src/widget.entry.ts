import { startWidget } from './page/start';

const script = document.currentScript as HTMLScriptElement;

if (document.readyState === 'loading') {
  document.addEventListener('DOMContentLoaded', () => startWidget(script));
} else {
  startWidget(script);
}
