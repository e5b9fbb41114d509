import { createDeviceStore, createFakeServices } from '@crewfold/dev-app/src/fakes';
import { FAKE_API_URL } from '@crewfold/fake-server';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { ServicesProvider } from '../../../services';
import { useReorderEvents } from '../useReorderEvents';

const MOVE = { from: 0, to: 2 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function dropRow(move = MOVE) {
  const services = createFakeServices(FAKE_API_URL, createDeviceStore());
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesProvider services={services}>{children}</ServicesProvider>
  );
  const onMove = jest.fn();
  const { result } = renderHook(() => useReorderEvents(onMove), { wrapper });
  await act(async () => {
    result.current.eventProps.onDragEnd(move);
    jest.runAllTicks();
  });
  return { onMove, reportReorder: () => act(() => result.current.eventProps.onReorder(move)) };
}

function runTimers() {
  act(() => jest.advanceTimersByTime(1000));
}

it('moves a row once when the list reports the reorder', async () => {
  const { onMove, reportReorder } = await dropRow();
  reportReorder();
  runTimers();
  expect(onMove.mock.calls).toEqual([[MOVE]]);
});

it('moves a row when the list reports no reorder', async () => {
  const { onMove } = await dropRow();
  runTimers();
  expect(onMove.mock.calls).toEqual([[MOVE]]);
});

it('moves a row once when the list reports the reorder after the timeout', async () => {
  const { onMove, reportReorder } = await dropRow();
  runTimers();
  reportReorder();
  expect(onMove.mock.calls).toEqual([[MOVE]]);
});

it('does not move a row that is dropped at its own index', async () => {
  const { onMove } = await dropRow({ from: 1, to: 1 });
  runTimers();
  expect(onMove).not.toHaveBeenCalled();
});
