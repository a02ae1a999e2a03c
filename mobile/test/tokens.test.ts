import { Paths } from 'expo-file-system';
import { phoneTokens } from '../src/platform/native/tokens';

test('read returns the tokens that this installation wrote', async () => {
  await phoneTokens.write('tokens');

  expect(await phoneTokens.read()).toBe('tokens');
});

test('read discards the tokens that the keychain kept from an earlier installation', async () => {
  await phoneTokens.write('tokens');
  for (const entry of Paths.document.list()) entry.delete();

  expect(await phoneTokens.read()).toBeNull();
});
