import {
  createAttendanceSummary,
  createCheckInEvent,
  createHome,
  fakeServer,
  recordRequests,
  replyWith,
  replyWithError,
  replyWithPage,
} from '@crewfold/fake-server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, renderApp, renderRoute } from '../../../__tests__/renderApp';
import { startClockAt } from '../../../__tests__/startClockAt';

const rejectedEvent = createCheckInEvent({
  id: 'event-2',
  at: '2027-03-08T07:44:00+04:00',
  status: 'rejected',
  reason: 'outside geofence',
  distanceM: 510,
});

startClockAt('2027-03-08T11:10:00+04:00');

describe('Attendance', () => {
  const route = { screen: 'AttendanceHome' } as const;

  function replyWithOpenShift() {
    const openCheckIn = createCheckInEvent();
    const attendance = createAttendanceSummary({ openCheckIn, todayEvents: [openCheckIn, rejectedEvent] });
    fakeServer.use(replyWith('get', '/home', createHome({ attendance })));
  }

  it("counts the open shift in the caption of Home's tile", async () => {
    replyWithOpenShift();
    await renderApp();
    expect(await screen.findByText('3 h 18 min this week')).toBeOnTheScreen();
  });

  it.each([
    ['inside', 'Inside Marina site'],
    ['outside', 'Outside Marina site'],
    ['inaccurate', 'Weak location signal'],
    ['unavailable', "Can't find your location"],
  ] as const)('describes the position "%s"', async (position, expectedTitle) => {
    await renderRoute('Attendance', route, { device: { position } });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('knows the work sites after an offline restart', async () => {
    const phone = await renderRoute('Attendance', route);
    await waitFor(async () => expect(await AsyncStorage.getItem('crewfold.queryCache')).toContain('Marina site'));
    screen.unmount();
    phone.device.setState({ isOnline: false });
    const { user } = await launchApp(phone);

    await user.press(await screen.findByRole('button', { name: /^Attendance/ }));

    expect(await screen.findByText('Inside Marina site')).toBeOnTheScreen();
  });

  it('says who adds a site when there is none', async () => {
    fakeServer.use(replyWithPage('/geofences', []));

    await renderRoute('Attendance', route);

    expect(await screen.findByText('No work sites yet')).toBeOnTheScreen();
  });

  it('links to the system settings when location is denied', async () => {
    await renderRoute('Attendance', route, { device: { locationPermission: 'denied' } });

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it("includes the open shift in today's bar", async () => {
    replyWithOpenShift();

    await renderRoute('Attendance', route);

    expect(await screen.findByLabelText('Monday, 3 h 18 min')).toBeOnTheScreen();
  });

  it("lists today's rejection with its reason and distance", async () => {
    replyWithOpenShift();

    await renderRoute('Attendance', route);

    expect(await screen.findByText('Outside geofence · 510 m away')).toBeOnTheScreen();
  });
});

describe('History', () => {
  const route = { screen: 'AttendanceHistory' } as const;

  it("shows an event in the organisation's timezone", async () => {
    fakeServer.use(replyWithPage('/attendance', [createCheckInEvent({ at: '2027-03-06T21:30:00Z' })]));

    await renderRoute('Attendance', route);

    expect(await screen.findByText('Check-in · 01:30')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  it('filters by status on the server', async () => {
    const requests = recordRequests('get', '/attendance');
    const { user } = await renderRoute('Attendance', route);

    await user.press(await screen.findByText('Rejected'));

    await waitFor(() => expect(requests.at(-1)?.query).toEqual({ status: 'rejected' }));
  });

  it('has an empty state', async () => {
    await renderRoute('Attendance', route);

    expect(await screen.findByText('No check-ins yet')).toBeOnTheScreen();
  });

  it('offers a retry when loading fails', async () => {
    fakeServer.use(replyWithError('get', '/attendance', 429));

    await renderRoute('Attendance', route);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
