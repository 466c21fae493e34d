import { act, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../testing/records';
import { renderApp } from '../testing/renderApp';
import { useAccountStore } from './account';
import { savePushEnabled } from './profile';

test('two settings are both kept when their responses arrive out of order', async () => {
  let user = buildUser();
  const responders = [];
  await renderApp({
    handlers: {
      'GET /me': () => ({ user, serverTime: '2027-01-15T05:00:00.000Z' }),
      'PATCH /me': ({ body }) => {
        const savedUser = { ...user, pushEnabled: { ...user.pushEnabled, ...body.pushEnabled } };
        user = savedUser;
        return new Promise((resolve) => responders.push(() => resolve(savedUser)));
      },
    },
  });
  await screen.findByText('Day 12');
  const saves = [savePushEnabled({ life: false }), savePushEnabled({ academic: false })];
  await waitFor(() => expect(responders).toHaveLength(2));

  for (const index of [1, 0]) {
    responders[index]();
    await act(() => saves[index]);
  }

  await waitFor(() =>
    expect(useAccountStore.getState().account.user.pushEnabled).toEqual({
      life: false,
      academic: false,
    })
  );
});
