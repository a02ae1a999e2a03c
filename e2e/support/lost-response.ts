import type { Phone } from './phone.js';

export const UNREACHABLE = /^Cannot reach Cuetown/;

/** Forwards each POST to `path`, and aborts it in the browser if the server accepted it. */
export const dropResponses = (phone: Phone, path: string) =>
  phone.page.route(`**${path}`, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    const response = await route.fetch();
    await (response.ok() ? route.abort() : route.fulfill({ response }));
  });
