/* Important declarations inside a shadow root override those of the host page. */
:host {
  all: initial !important;
  display: contents !important;
}

:host::before,
:host::after {
  content: none !important;
}

/* The host page controls rem. Font sizes are in em, so they follow the browser's default size. */
.root {
  --page: #f5f5f7;
  --surface: #fff;
  --field: #f5f5f7;
  --text: #1d1d1f;
  --secondary: #636366;
  --line: #d2d2d7;
  --hairline: #e5e5ea;
  --accent-fill: #0071e3;
  --accent: #06c;
  --accent-tint: #e8f2fe;
  --ai: #4338ca;
  --ai-tint: #eef2ff;
  --error: #d70015;
  --error-tint: #fef2f2;
  --small-text: calc(13em / 15);

  inset: auto 20px max(20px, env(safe-area-inset-bottom)) auto;
  overflow: visible;
  color: var(--text);
  color-scheme: light dark;
  direction: ltr;
  font:
    0.9375em/calc(4em / 3) Inter,
    system-ui,
    sans-serif;
  -webkit-tap-highlight-color: transparent;
}

@media (prefers-color-scheme: dark) {
  .root {
    --page: #0b0b0d;
    --surface: #151518;
    --field: #1c1c1e;
    --text: #f5f5f7;
    --secondary: #c7c7cc;
    --line: #3a3a3c;
    --hairline: #2c2c2e;
    --accent: #2997ff;
    --accent-tint: #10243a;
    --ai: #a5b4fc;
    --ai-tint: #1e1b4b;
    --error: #ff6961;
    --error-tint: #2d1213;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

svg {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

button {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  border-radius: 22px;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.launcher {
  width: 56px;
  height: 56px;
  background: var(--accent-fill);
  color: #fff;
  box-shadow: 0 6px 20px #003c7a52;
}

.launcher svg {
  scale: 1.3;
}

.launcher[aria-busy='true'] svg {
  animation: spin 1s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.badge:not(:empty) {
  position: absolute;
  inset: -6px -6px auto auto;
  min-width: 24px;
  padding: 0 4px;
  border: 2px solid #fff;
  border-radius: 12px;
  background: #d70015;
  font-size: 12px;
  line-height: 20px;
}

@media (prefers-reduced-motion) {
  * {
    animation: none !important;
  }
}

@media print {
  .root {
    display: none;
  }
}
