import type { BrowserContext, ConsoleMessage, Request, WebError } from '@playwright/test';

/** Chromium's own console messages for a failed request. */
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection)/;

const EXTERNAL_URL_PATTERN = /^http(?!:\/\/127\.0\.0\.1:)/;

/**
 * Appends each uncaught error, console warning and request to another host to `problems`. Returns a function that
 * removes the listeners.
 */
export function recordProblems(context: BrowserContext, problems: string[]): () => void {
  function recordUncaughtError(webError: WebError) {
    problems.push(webError.error().stack);
  }
  function recordExternalRequest(request: Request) {
    if (EXTERNAL_URL_PATTERN.test(request.url())) problems.push(request.url());
  }
  function recordConsoleWarning(message: ConsoleMessage) {
    const isWarning = ['error', 'warning'].includes(message.type());
    if (isWarning && !NETWORK_ERROR_PATTERN.test(message.text())) problems.push(message.text());
  }

  context.on('weberror', recordUncaughtError);
  context.on('request', recordExternalRequest);
  context.on('console', recordConsoleWarning);
  return () => {
    context.off('weberror', recordUncaughtError);
    context.off('request', recordExternalRequest);
    context.off('console', recordConsoleWarning);
  };
}
