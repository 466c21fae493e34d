import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../testing/fakeAdapters';
import { buildStudent } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const CONTACT = {
  address: 'Maribago, Cebu',
  emergencyPhone: '+63 32 555 0142',
  campLat: 10,
  campLng: 124,
};

async function openMap(mapAdapter) {
  const student = buildStudent();
  await renderApp({
    adapters: {
      ...createFakeAdapters(),
      map: { getLocationPermission: async () => 'requestable', ...mapAdapter },
    },
    handlers: {
      'GET /students': () => ({
        items: [{ ...student, session: { ...student.session, ...CONTACT } }],
      }),
    },
  });
  fireEvent.press(await screen.findByLabelText('Map'));
  await screen.findByText(CONTACT.address);
}

test('a build without a map still shows the address and the emergency number', async () => {
  await openMap({ MapCanvas: undefined });

  expect(screen.getByLabelText(`Call ${CONTACT.emergencyPhone}`)).toBeOnTheScreen();
  expect(screen.queryByLabelText('My location')).toBeNull();
});

test('the position is read on a tap and not before', async () => {
  const readPosition = jest.fn(async () => ({ latitude: 11, longitude: 124 }));
  await openMap({ MapCanvas: () => null, readPosition });
  expect(readPosition).not.toHaveBeenCalled();

  fireEvent.press(screen.getByLabelText('My location'));

  expect(await screen.findByText('111 km from you')).toBeOnTheScreen();
});
