import type { BrowserContext, ConsoleMessage } from '@playwright/test';
import { LOOPBACK_ADDRESS } from '../../dev/stack/stack';
import { stack } from './stack';

const LOOPBACK_HOSTS = [LOOPBACK_ADDRESS, 'localhost'];
// 503 is the status of the refusal AI_UNAVAILABLE.
const REFUSAL_STATUS_PATTERN = /^Failed to load resource: .* status of (4\d\d|503)\b/;

/** What Chromium and the Firestore SDK log while the network is down. */
export const NETWORK_ERROR_PATTERNS = [
  /^Failed to load resource/,
  /net::ERR_/,
  /Could not reach Cloud Firestore backend/,
  // The SDK's own connectivity probe. Chromium's resolver rules keep it from leaving the machine.
  /^Request to an external host: https:\/\/www\.google\.com\/images\/cleardot\.gif/,
];

/** Records console errors, uncaught exceptions and requests to hosts other than loopback. */
export class BrowserErrorLog {
  readonly #errors: string[] = [];
  readonly #allowedPatterns: RegExp[] = [];

  watchContext(context: BrowserContext): void {
    context.on('console', (message) => {
      if (message.type() === 'error' && !isRefusedRequest(message)) {
        this.#errors.push(`${message.text()} (${message.location().url})`);
      }
    });
    context.on('weberror', (webError) => {
      const { stack: stackTrace, message } = webError.error();
      this.#errors.push(`Uncaught ${stackTrace || message}`);
    });
    context.on('request', (request) => {
      const { hostname } = new URL(request.url());
      // `data:` and `blob:` URLs have no host.
      if (hostname && !LOOPBACK_HOSTS.includes(hostname)) {
        this.#errors.push(`Request to an external host: ${request.url()}`);
      }
    });
  }

  allowErrors(patterns: RegExp[]): void {
    this.#allowedPatterns.push(...patterns);
  }

  getUnexpectedErrors(): string[] {
    return this.#errors.filter(
      (error) => !this.#allowedPatterns.some((pattern) => pattern.test(error)),
    );
  }
}

/** Chromium logs every error status, including refusals that the app handles. */
function isRefusedRequest(message: ConsoleMessage): boolean {
  if (!REFUSAL_STATUS_PATTERN.test(message.text())) return false;
  const port = Number(new URL(message.location().url).port);
  return port === stack.ports.auth || port === stack.ports.functions;
}
