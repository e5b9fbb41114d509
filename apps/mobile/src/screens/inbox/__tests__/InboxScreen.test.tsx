import {
  createHome,
  createHomeFigures,
  createNotice,
  fakeServer,
  recordRequests,
  replyWith,
  replyWithNetworkError,
  replyWithPage,
} from '@crewfold/fake-server';
import { screen, waitFor } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';

function renderInbox() {
  fakeServer.use(
    replyWith('get', '/home', createHome({ figures: createHomeFigures({ unreadNoticeCount: 1 }) })),
    replyWithPage('/notices', [createNotice()]),
  );
  return renderRoute('Inbox', { screen: 'InboxHome' });
}

it('marks a notice as read when it is opened', async () => {
  const requests = recordRequests('post', '/notices/notice-1/read');
  const { user } = await renderInbox();
  await user.press(await screen.findByRole('button', { name: /^Unread, Layla Haddad invited you/ }));
  await waitFor(() => expect(requests).toHaveLength(1));
});

it('opens the record even when marking its notice fails', async () => {
  fakeServer.use(replyWithNetworkError('post', '/notices/:id/read'));
  const { user } = await renderInbox();
  await user.press(await screen.findByRole('button', { name: /Layla Haddad invited you/ }));
  expect(await screen.findByText('Organiser')).toBeOnTheScreen();
});

it('clears the unread count when all are marked as read', async () => {
  const { user } = await renderInbox();
  const button = await screen.findByRole('button', { name: 'Mark all as read' });
  fakeServer.use(replyWith('get', '/home', createHome()));
  await user.press(button);
  expect(await screen.findByRole('radio', { name: 'Unread · 0' })).toBeOnTheScreen();
});

it('asks the server for unread notices only', async () => {
  const { user } = await renderInbox();
  await screen.findByText(/invited you/);
  const requests = recordRequests('get', '/notices');
  await user.press(screen.getByRole('radio', { name: /^Unread/ }));
  await waitFor(() => expect(requests[0]?.query).toEqual({ isUnread: 'true' }));
});
