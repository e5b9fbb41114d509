import { createMarinaGeofence, fakeServer, recordRequests, replyWith } from '@crewfold/fake-server';
import { screen, waitFor } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';

const route = { screen: 'SiteForm' } as const;

it('saves a site at the current position', async () => {
  fakeServer.use(replyWith('post', '/geofences', createMarinaGeofence()));
  const requests = recordRequests('post', '/geofences');
  const position = { lat: 25.1, lng: 55.2, accuracyM: 5, isMocked: false };
  const { user } = await renderRoute('Attendance', route, { user: { roles: ['hr'] }, device: { position } });

  await user.paste(await screen.findByLabelText('Name'), 'Yard');
  await user.press(screen.getByRole('button', { name: 'Use my position' }));
  await user.press(screen.getByRole('button', { name: 'Save site' }));

  await waitFor(() => expect(requests[0]?.body).toMatchObject({ name: 'Yard', lat: 25.1, lng: 55.2, radiusM: 200 }));
});

it('offers the settings when location access is denied', async () => {
  const { user } = await renderRoute('Attendance', route, {
    user: { roles: ['hr'] },
    device: { locationPermission: 'denied' },
  });

  await user.press(await screen.findByRole('button', { name: 'Use my position' }));

  expect(await screen.findByText('Location access needed')).toBeOnTheScreen();
});

it('is not allowed without the hr role', async () => {
  await renderRoute('Attendance', route, { user: { roles: ['manager'] } });

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});
