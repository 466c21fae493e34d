import { MAX_CACHE_CHARACTERS, serializeBoundedCache } from './cachePersistence';

function serializeQueries(states) {
  const queries = states.map((state, index) => ({ queryKey: [index], state }));
  return JSON.parse(serializeBoundedCache({ clientState: { queries } })).clientState.queries;
}

test('the cache keeps the most recent queries that fit', () => {
  const data = '가'.repeat(MAX_CACHE_CHARACTERS * 0.4);

  const stored = serializeQueries([1, 3, 2].map((dataUpdatedAt) => ({ data, dataUpdatedAt })));

  expect(stored.map(({ state }) => state.dataUpdatedAt)).toEqual([3, 2]);
});

test('a long list is stored with its first two pages', () => {
  const [{ state }] = serializeQueries([
    { data: { pages: [1, 2, 3], pageParams: ['', 'b', 'c'] } },
  ]);

  expect(state.data).toEqual({ pages: [1, 2], pageParams: ['', 'b'] });
});

test('data whose last reload failed is restored without the error', () => {
  const [{ state }] = serializeQueries([
    { data: 'cached', status: 'error', error: new Error('offline') },
  ]);

  expect(state).toMatchObject({ data: 'cached', status: 'success', error: null });
});
