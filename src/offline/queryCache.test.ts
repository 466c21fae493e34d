import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';

import { prependCachedItems, queryClient, readCachedItems, refreshTopics } from './queryCache';

const queryKey = ['alerts'];
const buildList = (ids) => ({ pages: [{ items: ids.map((id) => ({ id })) }], pageParams: [''] });
const readIds = () => readCachedItems(queryKey).map(({ id }) => id);

/** Starts a request that answers `['old']` when the returned function is called. Later ones also hold 'new'. */
function startSlowRequest() {
  let respond;
  const queryFn = jest
    .fn(async () => buildList(['new', 'old']))
    .mockReturnValueOnce(new Promise((resolve) => (respond = () => resolve(buildList(['old'])))));
  new QueryObserver(queryClient, {
    queryKey,
    queryFn,
    staleTime: 0,
    meta: { refreshOn: ['alert'] },
  }).subscribe(() => undefined);
  return respond;
}

afterEach(() => queryClient.clear());

test('a change during the first load is not missed', async () => {
  const respond = startSlowRequest();

  const refresh = refreshTopics(['alert']);
  respond();
  await refresh;

  expect(readIds()).toEqual(['new', 'old']);
});

test('an earlier reload does not remove an item that arrived live', async () => {
  queryClient.setQueryData(queryKey, buildList(['old']));
  const respond = startSlowRequest();

  prependCachedItems(queryKey, [{ id: 'new' }]);
  respond();
  await new Promise(setImmediate);

  expect(readIds()).toEqual(['new', 'old']);
});

describe('a paged list whose first item changes', () => {
  let observer;
  let firstId;

  beforeEach(async () => {
    firstId = 'old';
    observer = new InfiniteQueryObserver(queryClient, {
      queryKey,
      queryFn: async ({ pageParam }) => ({ items: [{ id: pageParam || firstId }] }),
      staleTime: 0,
      initialPageParam: '',
      getNextPageParam: (_page, pages) => (pages.length === 1 ? 'second' : undefined),
      meta: { refreshOn: ['alert'] },
    });
    observer.subscribe(() => undefined);
    await new Promise(setImmediate);
    firstId = 'new';
  });

  test('keeps the next page that was loading', async () => {
    await Promise.all([observer.fetchNextPage(), refreshTopics(['alert'])]);

    expect(readIds()).toEqual(['new', 'second']);
  });

  test('gets the change although the next page is requested during the reload', async () => {
    await Promise.all([refreshTopics(['alert']), observer.fetchNextPage()]);

    expect(readIds()).toEqual(['new', 'second']);
  });
});
