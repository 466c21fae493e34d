import { installAdapters } from '../platform/adapters';
import { createFakeAdapters } from '../testing/fakeAdapters';
import { installFakeApi } from '../testing/fakeApi';
import { buildUser } from '../testing/records';
import { signIn, signOut } from './login';

const signInAs = (id) => signIn({ token: id, user: buildUser({ id }) });

test('the token of an offline sign-out is revoked although another user signs in and out', async () => {
  installAdapters(createFakeAdapters());
  installFakeApi({});
  await signInAs('first');
  await signOut();
  const revokedTokens = [];
  installFakeApi({
    'POST /auth/sign-out': ({ headers }) => void revokedTokens.push(headers.Authorization),
  });

  await signInAs('second');
  await signOut();

  expect(revokedTokens).toEqual(['Bearer first', 'Bearer second']);
});
