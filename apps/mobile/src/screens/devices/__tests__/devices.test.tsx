import { createFakeDevice, createOrganisation, fakeServer, recordRequests, replyWithPage } from '@crewfold/fake-server';
import { screen } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';
import { buildSparklinePath } from '../sparklinePath';

function buildOptions(role: 'admin' | 'operator') {
  return { user: { roles: [role], organisation: createOrganisation({ enabledModules: ['factory'] }) } };
}

it('marks a stale reading on the manufacturing hub', async () => {
  fakeServer.use(replyWithPage('/devices', [createFakeDevice({ isStale: true })]));

  await renderRoute('Bundles', { screen: 'BundleHub', params: { bundle: 'factory' } }, buildOptions('operator'));

  expect(await screen.findByRole('button', { name: 'Curing oven, Stale, Temperature 188.5 °C' })).toBeOnTheScreen();
});

it('shows the key of a device that was just registered', async () => {
  const { user } = await renderRoute('Devices', { screen: 'DeviceForm' }, buildOptions('admin'));

  await user.paste(await screen.findByLabelText('Name'), 'Curing oven');
  await user.press(screen.getByRole('button', { name: 'Register device' }));

  expect(await screen.findByText('cfd_canned_key')).toBeOnTheScreen();
});

it('offers an operator no key actions', async () => {
  await renderRoute('Devices', { screen: 'Device', params: { id: 'device-1' } }, buildOptions('operator'));

  await screen.findByText('Curing oven');
  expect(screen.queryByRole('button', { name: /key$/ })).toBeNull();
});

it('saves a negative threshold', async () => {
  const requests = recordRequests('post', '/devices/:id/thresholds');
  const { user } = await renderRoute(
    'Devices',
    { screen: 'Device', params: { id: 'device-1' } },
    buildOptions('operator'),
  );

  await user.press(await screen.findByRole('button', { name: /^Limits/ }));
  await user.paste(screen.getByLabelText('Lowest'), '-18');
  await user.press(screen.getByRole('button', { name: 'Save limits' }));

  await screen.findByText('Limits saved');
  expect(requests[0]?.body).toEqual({ metric: 'temperature', minValue: -18, maxValue: 210, unit: '°C' });
});

it('breaks the sparkline at an hour without readings', () => {
  expect(buildSparklinePath([0, 10, null, 5], 30, 10, 0)).toBe('M0.0,10.0h0.01L10.0,0.0M30.0,5.0h0.01');
});

it('draws a constant value at half height', () => {
  expect(buildSparklinePath([7, 7], 30, 10, 0)).toBe('M0.0,5.0h0.01L30.0,5.0');
});
