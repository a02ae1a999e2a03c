import { expect } from 'vitest';

/** Waits until `socket` has received `expected`, a `{name, payload}`, and then closes it. */
export async function expectSocketEvent(socket, expected): Promise<void> {
  await expect.poll(() => socket.heard, { timeout: 20_000 }).toContainEqual(expected);
  socket.close();
}
