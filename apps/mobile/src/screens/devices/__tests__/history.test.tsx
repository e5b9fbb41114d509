import {
  createFakeMetricHistory,
  createOrganisation,
  fakeServer,
  recordRequests,
  replyWith,
  replyWithError,
  replyWithPage,
} from '@crewfold/fake-server';
import { screen, waitFor } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';
import { splitAtGaps } from '../history/historyPaths';

function renderHistory() {
  const user = { roles: ['operator' as const], organisation: createOrganisation({ enabledModules: ['factory'] }) };
  return renderRoute(
    'Devices',
    { screen: 'MetricHistory', params: { id: 'device-1', metric: 'temperature' } },
    { user },
  );
}

it('weights the average by the number of readings', async () => {
  await renderHistory();

  expect(await screen.findByText('190 °C')).toBeOnTheScreen();
});

it('marks a reading that is above the limit', async () => {
  await renderHistory();

  expect(await screen.findByText('Above limit')).toBeOnTheScreen();
});

it('requests the chosen period', async () => {
  const requests = recordRequests('get', '/devices/:id/history');
  const { user } = await renderHistory();

  await user.press(await screen.findByRole('tab', { name: 'Week' }));

  await waitFor(() => expect(requests.at(-1)?.query).toEqual({ metric: 'temperature', period: 'week' }));
});

it('names a period without readings', async () => {
  fakeServer.use(replyWith('get', '/devices/:id/history', createFakeMetricHistory({ intervals: [] })));

  await renderHistory();

  expect(await screen.findByText('No readings in the last day.')).toBeOnTheScreen();
});

it('says when the metric has never been read', async () => {
  fakeServer.use(replyWithPage('/devices/:id/readings', []));

  await renderHistory();

  expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
});

it('keeps the readings when the chart fails', async () => {
  fakeServer.use(replyWithError('get', '/devices/:id/history', 422));

  await renderHistory();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('220 °C')).toBeOnTheScreen();
});

it.each([
  [24, 1],
  [23, 2],
])('with a gap limit of %d minutes, draws intervals 24 minutes apart as %d lines', (minutes, expectedCount) => {
  expect(splitAtGaps(createFakeMetricHistory().intervals, minutes * 60_000)).toHaveLength(expectedCount);
});
