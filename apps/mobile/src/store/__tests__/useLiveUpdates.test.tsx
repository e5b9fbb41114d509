import { FakeSocket } from '@crewfold/dev-app/src/fakes';
import { createHome, createHomeFigures, fakeServer, replyWith } from '@crewfold/fake-server';
import { act, screen } from '@testing-library/react-native';

import { launchApp, renderApp } from '../../__tests__/renderApp';
import { signOut } from '../session';

async function renderConnectedApp() {
  const phone = await renderApp();
  screen.unmount();
  const sockets: FakeSocket[] = [];
  jest.spyOn(phone.services, 'createSocket').mockImplementation((url) => {
    const socket = new FakeSocket(url);
    sockets.push(socket);
    return socket;
  });
  fakeServer.use(replyWithUnreadCount(1));
  await launchApp(phone);
  await screen.findByRole('button', { name: 'Inbox, 1 unread' });
  const getSocket = () => sockets.at(-1)!;
  act(() => getSocket().simulateMessage({ type: 'ready' }));
  return { ...phone, getSocket };
}

function replyWithUnreadCount(unreadNoticeCount: number) {
  return replyWith('get', '/home', createHome({ figures: createHomeFigures({ unreadNoticeCount }) }));
}

it('keeps the token out of the socket URL', async () => {
  const { getSocket } = await renderConnectedApp();
  expect(getSocket().url).toBe('ws://api.crewfold.test/api/v1/live');
});

it('refetches a path that the server reports as stale', async () => {
  const { getSocket } = await renderConnectedApp();
  fakeServer.use(replyWithUnreadCount(2));
  act(() => getSocket().simulateMessage({ type: 'stale', paths: ['/home'] }));
  expect(await screen.findByRole('button', { name: 'Inbox, 2 unread' })).toBeOnTheScreen();
});

it('refetches after reconnecting', async () => {
  const { getSocket, device } = await renderConnectedApp();
  act(() => device.setState({ isOnline: false }));
  fakeServer.use(replyWithUnreadCount(2));
  act(() => device.setState({ isOnline: true }));
  act(() => getSocket().simulateMessage({ type: 'ready' }));
  expect(await screen.findByRole('button', { name: 'Inbox, 2 unread' })).toBeOnTheScreen();
});

it('closes the socket at sign-out', async () => {
  const { getSocket, services } = await renderConnectedApp();
  await act(() => signOut(services));
  expect(getSocket().isClosed).toBe(true);
});
