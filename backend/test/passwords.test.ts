import { execFileSync } from 'node:child_process';
import bcrypt from 'bcrypt';
import { expect, test } from 'vitest';

const PASSWORDS_MODULE_URL = new URL('../dist/auth/passwords.js', import.meta.url).href;

test('hashPassword uses bcrypt cost 11', () => {
  // A child process has not loaded fast-password-hash.js, which lowers the cost in this one.
  const script = `
    import { hashPassword } from ${JSON.stringify(PASSWORDS_MODULE_URL)};
    process.stdout.write(await hashPassword('a long password'));
  `;

  const hash = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    encoding: 'utf8',
  });

  expect(bcrypt.getRounds(hash)).toBe(11);
});
