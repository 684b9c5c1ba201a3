.thread {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: 16px 16px 4px;
  overflow: hidden auto;
  overflow-anchor: none;
  overflow-wrap: anywhere;
  overscroll-behavior: contain;
  scrollbar-width: thin;
}

.thread > .chip {
  align-self: center;
}

.welcome {
  margin: auto -16px;
  padding: 40px 16px;
  background: radial-gradient(closest-side, var(--accent-tint), transparent);
  color: var(--secondary);
  text-align: center;
}

.tiles {
  display: flex;
  align-items: end;
  justify-content: center;
  margin-bottom: 20px;
}

.tiles svg {
  width: 52px;
  height: 52px;
  padding: 13px;
  border: 1px solid var(--hairline);
  border-radius: 38%;
  background: var(--surface);
}

.tiles svg:first-child {
  color: var(--ai);
  rotate: -10deg;
}

.tiles svg:nth-child(2) {
  z-index: 1;
  width: 68px;
  height: 68px;
  margin: 0 -8px;
  padding: 16px;
  border: 0;
  background: var(--accent-fill);
  color: #fff;
  box-shadow: 0 8px 24px #0071e352;
}

.tiles svg:last-child {
  color: var(--accent);
  rotate: 10deg;
}

h3 {
  margin-bottom: 8px;
  color: var(--text);
  font-size: 1.6em;
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: -0.5px;
}

.message {
  margin-top: 4px;
}

:not(.visitor) + .visitor {
  margin-top: 12px;
}

.sender {
  display: flex;
  align-items: center;
  gap: 6px;
  margin: 12px 0 6px;
  color: var(--accent);
  font-size: var(--small-text);
  font-weight: 600;
}

.sender bdi {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.sender svg {
  padding: 4px;
  border-radius: 38%;
  background: var(--accent);
  color: var(--surface);
}

.bubble {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 8px;
  width: fit-content;
  max-width: 84%;
  padding: 8px 12px;
  border: 1px solid var(--hairline);
  border-radius: 16px 16px 16px 6px;
  background: var(--surface);
  white-space: pre-wrap;
}

small {
  margin-left: auto;
  color: var(--secondary);
  font-size: 0.8em;
}

.ai {
  --accent: var(--ai);
}

.ai .bubble {
  border-color: #818cf84d;
  background: var(--ai-tint);
}

.visitor .bubble {
  --secondary: #fff;

  margin-left: auto;
  border-color: var(--accent-fill);
  border-radius: 16px 16px 6px;
  background: var(--accent-fill);
  color: #fff;
}

.failed .bubble {
  --secondary: var(--error);

  border-color: var(--error);
  background: var(--error-tint);
  color: var(--text);
}

.failure {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: 0 12px;
  color: var(--secondary);
  text-align: end;
}

.failure > * {
  font-size: var(--small-text);
}

.typing {
  gap: 4px;
  margin-top: 12px;
  padding: 15px;
}

.typing i {
  padding: 3px;
  border-radius: 50%;
  background: var(--secondary);
  animation: pulse 0.6s infinite alternate;
}

.typing i:nth-child(2) {
  animation-delay: 0.2s;
}

.typing i:nth-child(3) {
  animation-delay: 0.4s;
}

@keyframes pulse {
  to {
    opacity: 0.3;
  }
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-top: 12px;
  padding: 12px;
  border-radius: 16px;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: calc(14em / 15);
}

.jump {
  position: sticky;
  bottom: 0;
  margin-top: -44px;
  box-shadow: 0 0 0 3px var(--page);
}
