import { useAccountStore } from '../context/account';
import { closeLogin, signIn, signOut } from '../context/login';
import { installAdapters } from '../platform/adapters';
import { createFakeAdapters } from '../testing/fakeAdapters';
import { installFakeApi, ProblemResponse } from '../testing/fakeApi';
import { buildUser } from '../testing/records';
import { importAttachment } from './attachments';
import { enqueueRequest, getOutboxItems } from './outbox';

let adapters;

const signInAs = (id) => signIn({ token: id, user: buildUser({ id }) });
const runRetries = () => jest.advanceTimersByTimeAsync(60_000);
const queueComment = (body) =>
  enqueueRequest({ kind: 'comment', input: { targetType: 'update', targetId: 'update-1', body } });

async function queuePostWithImage(userId, body) {
  const image = await importAttachment(userId, {
    uri: 'file:///picked.jpg',
    name: 'picked.jpg',
    mime: 'image/jpeg',
  });
  await enqueueRequest({ kind: 'post', input: { kind: 'life', body, recipients: [] } }, [image]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  adapters = createFakeAdapters();
  installAdapters(adapters);
  installFakeApi({});
  await signInAs('first');
});

afterEach(closeLogin);

test('a refused item stays with its text and does not block the next', async () => {
  const storedBodies = [];
  installFakeApi({
    'POST /comments': ({ body }) => {
      if (body.body === 'refused') throw new ProblemResponse(409, 'session_ended');
      storedBodies.push(body.body);
      return body;
    },
  });

  await queueComment('refused');
  await queueComment('accepted');
  await runRetries();

  expect(storedBodies).toEqual(['accepted']);
  expect(getOutboxItems()).toMatchObject([
    { input: { body: 'refused' }, rejection: { code: 'session_ended' } },
  ]);
});

test('a 401 signs out and keeps the outbox for the same user only', async () => {
  installFakeApi({
    'POST /comments': () => Promise.reject(new ProblemResponse(401, 'unauthenticated')),
  });
  await queueComment('kept');
  await runRetries();
  expect(useAccountStore.getState().account).toBeUndefined();
  installFakeApi({});

  await signInAs('second');
  expect(getOutboxItems()).toEqual([]);
  await closeLogin();
  await signInAs('first');

  expect(getOutboxItems()).toMatchObject([{ input: { body: 'kept' } }]);
});

test("a Wi-Fi sign-in page's 200 does not count as delivery", async () => {
  installFakeApi({ 'POST /updates': () => '<html>Sign in to the Wi-Fi</html>' });

  await enqueueRequest({ kind: 'post', input: { kind: 'life', body: 'kept', recipients: [] } });
  await runRetries();

  expect(getOutboxItems()).toEqual([expect.not.objectContaining({ rejection: expect.anything() })]);
});

test('an image that the server has since deleted is uploaded again', async () => {
  const keys = ['expired', 'fresh'];
  const postUpdates = jest.fn(({ body }) =>
    body.imageKeys[0] === 'fresh'
      ? { updates: [] }
      : Promise.reject(new ProblemResponse(422, 'invalid_media_key'))
  );
  installFakeApi({ 'POST /media': () => ({ key: keys.shift() }), 'POST /updates': postUpdates });

  await queuePostWithImage('first', 'photo');
  await runRetries();

  expect(postUpdates).toHaveBeenCalledTimes(2);
  expect(getOutboxItems()).toEqual([]);
});

test('an item whose image file is gone is refused, not retried without end', async () => {
  await queuePostWithImage('first', 'photo');
  adapters.storedPaths.clear();

  await runRetries();

  expect(getOutboxItems()).toMatchObject([{ rejection: { code: 'invalid_media_key' } }]);
});

test('signing out deletes unsent images', async () => {
  await queuePostWithImage('first', 'photo');

  await signOut();

  expect(adapters.storedPaths.size).toBe(0);
});

/** A linear congruential generator, so that a seed repeats a run. */
function createRandom(seed) {
  let state = seed * 7919;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** Stores a write once for each Idempotency-Key, and fails at random while `failureRate` is above 0. */
function installUnreliableServer(random) {
  const server = { failureRate: 0.2, stored: [] };
  const bodiesByKey = new Map();
  const failAtRandom = (failure) => {
    if (random() < server.failureRate) throw failure;
  };
  const makeUnreliable = (handle) => async (request) => {
    await new Promise((resolve) => setTimeout(resolve, random() * 400));
    failAtRandom(new Error('request dropped'));
    failAtRandom(new ProblemResponse(random() < 0.5 ? 503 : 429, 'internal_error'));
    const response = handle(request);
    failAtRandom(new Error('response lost'));
    return response;
  };
  const storeWrite = ({ body, headers }) => {
    if (body.body.endsWith('refused')) throw new ProblemResponse(404, 'not_found');
    const key = headers['Idempotency-Key'];
    if (!bodiesByKey.has(key)) {
      bodiesByKey.set(key, JSON.stringify(body));
      server.stored.push({ text: body.body, sender: headers.Authorization.replace('Bearer ', '') });
    }
    if (bodiesByKey.get(key) !== JSON.stringify(body))
      throw new ProblemResponse(409, 'idempotency_conflict');
    return body;
  };
  installFakeApi({
    'POST /comments': makeUnreliable(storeWrite),
    'POST /updates': makeUnreliable((request) => storeWrite(request) && { updates: [] }),
    'POST /media': makeUnreliable(() => ({ key: String(random()) })),
  });
  return server;
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'under drops, lost responses, 5xx, restarts and user changes, each item arrives once and in order, or stays visible (seed %i)',
  async (seed) => {
    const random = createRandom(seed);
    const server = installUnreliableServer(random);
    const written = { first: [], second: [] };
    let userId = 'first';

    for (let index = 0; index < 40; index += 1) {
      const text = `${index} ${random() < 0.15 ? 'refused' : 'valid'}`;
      written[userId].push(text);
      await (random() < 0.3 ? queuePostWithImage(userId, text) : queueComment(text));
      await jest.advanceTimersByTimeAsync(random() * 2000);
      if (random() < 0.3) {
        await closeLogin();
        userId = random() < 0.5 ? 'first' : 'second';
        await signInAs(userId);
      }
    }

    server.failureRate = 0;
    for (const [id, texts] of Object.entries(written)) {
      await closeLogin();
      await signInAs(id);
      await runRetries();
      expect(server.stored.filter(({ sender }) => sender === id).map(({ text }) => text)).toEqual(
        texts.filter((text) => text.endsWith('valid'))
      );
      expect(getOutboxItems().map((item) => [item.input.body, item.rejection?.code])).toEqual(
        texts.filter((text) => text.endsWith('refused')).map((text) => [text, 'not_found'])
      );
    }
  }
);
