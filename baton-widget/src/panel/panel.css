button[aria-disabled='true'] {
  opacity: 0.4;
  cursor: default;
}

.chip {
  max-width: 100%;
  padding: 4px 16px;
  border: 1px solid var(--hairline);
  background: var(--surface);
  color: var(--accent);
}

@media (hover) {
  .chip:hover {
    border-color: var(--accent);
  }
}

.primary,
.logo {
  background: var(--accent-fill);
  color: #fff;
}

.error {
  color: var(--error);
}

.chip,
.error,
.header p,
.contact p,
label {
  font-size: var(--small-text);
}

.panel {
  --viewport-top: 0;
  --viewport-left: 0px;
  --viewport-width: 100vw;
  --viewport-height: 100dvh;

  position: fixed;
  inset: auto 20px 88px auto;
  display: flex;
  flex-direction: column;
  width: 392px;
  height: min(680px, 100dvh - 108px);
  max-width: none;
  max-height: none;
  overflow: hidden;
  border-radius: 24px;
  background: var(--page);
  box-shadow:
    0 0 0 1px var(--hairline),
    0 16px 56px #0003;
  animation: enter 0.18s ease-out;
}

@keyframes enter {
  from {
    opacity: 0;
    translate: 0 16px;
  }
}

@media (max-width: 480px), (max-height: 480px) {
  .panel {
    /* A right-to-left host page uses the right inset and ignores the left one. */
    inset: var(--viewport-top) calc(-1 * var(--viewport-left)) auto var(--viewport-left);
    width: var(--viewport-width);
    height: var(--viewport-height);
    border-radius: 0;
  }
}

.header {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 12px;
  padding: max(12px, env(safe-area-inset-top)) 8px 12px 16px;
  border-bottom: 1px solid var(--hairline);
  background: var(--surface);
  color: var(--secondary);
}

.logo {
  display: flex;
  padding: 9px;
  border-radius: 38%;
}

h2 {
  overflow: hidden;
  color: var(--text);
  font-size: calc(16em / 15);
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
  padding: 8px;
  text-align: center;
  text-wrap: balance;
}

.contact {
  display: grid;
  gap: 8px;
  padding: 16px 16px 4px;
  overflow: auto;
  border-top: 1px solid var(--hairline);
  border-radius: 24px 24px 0 0;
  background: var(--surface);
  color: var(--secondary);
}

.contact .actions {
  padding-inline: 0;
}

.contact .chip {
  flex: 1;
}

/* iOS zooms the page when a field with a font size under 16px receives focus. */
input,
textarea,
.autosize::after {
  box-sizing: border-box;
  width: 100%;
  padding: 11px 16px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--field);
  color: var(--text);
  font-size: calc(16em / 15);
}

label input {
  font-size: calc(16em / 13);
}

:is(input, textarea, .thread):focus-visible {
  outline-offset: -2px;
}

[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

::placeholder {
  overflow: hidden;
  color: var(--secondary);
  white-space: nowrap;
}

.composer {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  gap: 6px 8px;
  padding: 6px 12px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--hairline);
  background: var(--surface);
}

.composer .error {
  grid-column: span 2;
}

.autosize {
  position: relative;
}

.autosize::after {
  content: attr(data-text) ' ';
  display: block;
  max-height: 120px;
  overflow: hidden;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  visibility: hidden;
}

textarea {
  position: absolute;
  height: 100%;
  border-radius: 22px;
  resize: none;
}
