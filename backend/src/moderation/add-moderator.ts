import { checkInput, Email } from '@cuetown/contract';
import { DataSource } from 'typeorm';
import { Account } from '../accounts/entities/account.entity.js';
import { databaseOptions } from '../config/database.js';

class Arguments {
  @Email() email!: string;
}

async function addModerator(databaseUrl: string | undefined, addresses: string[]): Promise<string> {
  const {
    dto: { email },
    faults,
  } = checkInput(Arguments, { email: addresses.join(' ') });
  if (faults.email) throw new Error('Give one e-mail address: npm run moderator:add -- name@example.com');
  if (!databaseUrl) throw new Error("Set DATABASE_URL to the address of Cuetown's database.");

  const source = await new DataSource(databaseOptions(databaseUrl))
    .initialize()
    .catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new Error(`The database at DATABASE_URL cannot be reached: ${message || code}`);
    });
  try {
    const account = await source.manager.findOneBy(Account, { email });
    if (!account) throw new Error(`No account has the address ${email}: sign up in the app first.`);
    if (!account.emailProvenAt)
      throw new Error(`${email} is not confirmed yet: use the link or code that Cuetown mailed to it first.`);
    if (account.status !== 'active')
      throw new Error(`The account of ${email} is suspended or being deleted.`);
    await source.manager.update(Account, account.id, { isModerator: true });
    const password = account.passwordHash
      ? 'with their password'
      : 'once they have set a password in the app';
    return `${email} is now a moderator, and can sign in at /moderation ${password}.`;
  } finally {
    await source.destroy();
  }
}

try {
  console.log(await addModerator(process.env.DATABASE_URL, process.argv.slice(2)));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
