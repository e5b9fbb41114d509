import {
  createCheckInEvent,
  fakeServer,
  recordRequests,
  replyWith,
  replyWithError,
  replyWithNetworkError,
} from '@crewfold/fake-server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { launchApp, renderApp, renderRoute } from '../../../__tests__/renderApp';
import { recordClockReading } from '../clockGuard';

type RenderOptions = Parameters<typeof renderApp>[0];
type Phone = Awaited<ReturnType<typeof renderApp>>;

function openCheckIn(options?: RenderOptions) {
  return renderRoute('Attendance', { screen: 'CheckIn', params: { type: 'in' } }, options);
}

async function pressButton({ user }: Phone, name: string) {
  await user.press(await screen.findByRole('button', { name, disabled: false }));
}

async function getStoredSelfieKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('selfie'));
}

async function checkInOfflineFromHome() {
  const phone = await renderApp();
  await screen.findByText('Not checked in');
  act(() => phone.device.setState({ isOnline: false }));
  await pressButton(phone, 'Check in');
  await pressButton(phone, 'Take selfie');
  await screen.findByText('Check-in saved');
  return phone;
}

describe('online', () => {
  it('checks in from Home in two taps', async () => {
    const phone = await renderApp();

    await pressButton(phone, 'Check in');
    await pressButton(phone, 'Take selfie');

    expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  });

  it('deletes the selfie from the phone once it is verified', async () => {
    await pressButton(await openCheckIn(), 'Take selfie');
    await screen.findByText('Accepted');

    await waitFor(async () => expect(await getStoredSelfieKeys()).toEqual([]));
  });

  it('shows the reason for a rejection', async () => {
    fakeServer.use(
      replyWithError('post', '/attendance', 422, { message: 'outside geofence' }),
      replyWith('get', '/attendance/:id', createCheckInEvent({ status: 'rejected', reason: 'outside geofence' })),
    );

    await pressButton(await openCheckIn({ device: { position: 'outside' } }), 'Take selfie');

    expect(await screen.findByText('Outside geofence')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('keeps the event when the server cannot be reached', async () => {
    fakeServer.use(replyWithNetworkError('post', '/face/verify'));

    await pressButton(await openCheckIn(), 'Take selfie');

    expect(await screen.findByText(/We'll keep trying/)).toBeOnTheScreen();
  });

  it('queues nothing without a position', async () => {
    await pressButton(await openCheckIn({ device: { position: 'unavailable' } }), 'Take selfie');

    expect(await screen.findByText(/couldn't find your location/)).toBeOnTheScreen();
    expect(await getStoredSelfieKeys()).toEqual([]);
  });
});

describe('offline', () => {
  it('verifies a saved check-in after reconnecting', async () => {
    const { device } = await checkInOfflineFromHome();

    act(() => device.setState({ isOnline: true }));

    expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  });

  it('offers a check-out on Home after a restart', async () => {
    const phone = await checkInOfflineFromHome();
    await waitFor(async () => expect(await AsyncStorage.getItem('crewfold.queryCache')).toContain('openCheckIn'));
    screen.unmount();

    await launchApp(phone);

    expect(await screen.findByRole('button', { name: 'Check out' })).toBeOnTheScreen();
    expect(screen.getByText("You're offline. 1 check-in is waiting to sync.")).toBeOnTheScreen();
  });

  it('reports on Home a check-in that is rejected later', async () => {
    const phone = await checkInOfflineFromHome();
    screen.unmount();
    fakeServer.use(replyWithError('post', '/attendance', 422, { message: 'outside geofence' }));
    phone.device.setState({ isOnline: true });

    await launchApp(phone);

    expect(await screen.findByText(/was rejected: outside geofence/)).toBeOnTheScreen();
  });

  it('offers a correction, from its time, for a check-in that is rejected later', async () => {
    const phone = await checkInOfflineFromHome();
    screen.unmount();
    fakeServer.use(replyWithError('post', '/attendance', 422, { message: 'outside geofence' }));
    phone.device.setState({ isOnline: true });
    const { user } = await launchApp(phone);

    await user.press(await screen.findByRole('button', { name: 'Correct it' }));

    expect(await screen.findByRole('button', { name: /^Check-in, \d\d:\d\d/ })).toBeOnTheScreen();
  });

  it('refuses a check-in when the clock has been set back', async () => {
    await recordClockReading({ nowMs: Date.now() + 3_600_000, isOnline: false });

    await pressButton(await openCheckIn({ device: { isOnline: false } }), 'Take selfie');

    expect(await screen.findByText(/clock has been set back/)).toBeOnTheScreen();
    expect(await getStoredSelfieKeys()).toEqual([]);
  });
});

describe('permissions', () => {
  it.each([
    [{ cameraPermission: 'denied' }, 'Camera access needed'],
    [{ locationPermission: 'denied' }, 'Location access needed'],
    [{ locationPermission: 'approximate' }, 'Precise location needed'],
    [{ locationPermission: 'disabled' }, 'Location is turned off'],
  ] as const)('blocks the check-in with %j', async (device, expectedTitle) => {
    await openCheckIn({ device });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take selfie' })).toBeNull();
  });

  it('asks for permissions that were never requested', async () => {
    await openCheckIn({ device: { cameraPermission: 'undetermined', locationPermission: 'undetermined' } });

    expect(await screen.findByRole('button', { name: 'Take selfie' })).toBeOnTheScreen();
  });

  it('opens the system settings', async () => {
    const phone = await openCheckIn({ device: { cameraPermission: 'denied' } });
    const openSettings = jest.spyOn(phone.services.system, 'openSettings');

    await pressButton(phone, 'Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('continues when the user returns with the permission granted', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const { device } = await openCheckIn({ device: { locationPermission: 'denied' } });
    await screen.findByText('Location access needed');

    await act(async () => {
      device.setState({ locationPermission: 'granted' });
      addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
    });

    expect(await screen.findByRole('button', { name: 'Take selfie' })).toBeOnTheScreen();
  });

  it('continues on Android when location is turned on in the notification shade', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const { device } = await openCheckIn({ device: { locationPermission: 'disabled' } });
    await screen.findByText('Location is turned off');
    platform.restore();

    await act(async () => {
      device.setState({ locationPermission: 'granted' });
      addEventListener.mock.calls.filter(([type]) => type === 'focus').forEach(([, listener]) => listener('active'));
    });

    expect(await screen.findByRole('button', { name: 'Take selfie' })).toBeOnTheScreen();
  });

  it('sends nothing when location is revoked while the camera is open', async () => {
    const requests = recordRequests('post', '/face/verify');
    const phone = await openCheckIn();
    await screen.findByText('Inside Marina site');
    await act(async () => phone.device.setState({ locationPermission: 'denied' }));

    await pressButton(phone, 'Take selfie');

    expect(await screen.findByText('Location access needed')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });
});

describe('without an enrolled face', () => {
  const options = { user: { isFaceEnrolled: false } };

  async function submitEnrolment() {
    const phone = await openCheckIn(options);
    await pressButton(phone, 'Open camera');
    await pressButton(phone, 'Take selfie');
  }

  it('opens enrolment', async () => {
    await openCheckIn(options);

    expect(await screen.findByText('Enrol your face')).toBeOnTheScreen();
  });

  it('confirms the enrolment', async () => {
    await submitEnrolment();

    expect(await screen.findByText('Face enrolled')).toBeOnTheScreen();
  });

  it('shows why a selfie was refused', async () => {
    fakeServer.use(replyWithError('post', '/face/enrol', 422, { message: 'No face found.' }));

    await submitEnrolment();

    expect(await screen.findByText('No face found.')).toBeOnTheScreen();
  });

  it('treats a repeat after a lost response as enrolled', async () => {
    fakeServer.use(replyWithError('post', '/face/enrol', 409, { code: 'face_already_enrolled' }));

    await submitEnrolment();

    expect(await screen.findByText('Face enrolled')).toBeOnTheScreen();
  });

  it('needs a connection to enrol', async () => {
    await openCheckIn({ ...options, device: { isOnline: false } });

    expect(await screen.findByRole('button', { name: 'Open camera' })).toBeDisabled();
  });
});
