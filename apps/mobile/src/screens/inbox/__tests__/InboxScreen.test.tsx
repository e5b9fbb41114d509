import {
  createHome,
  createHomeFigures,
  createLetterRecord,
  createMeeting,
  createNotice,
  createOrganisation,
  createPayslipDetail,
  createProjectTask,
  createRequest,
  fakeServer,
  recordRequests,
  replyWith,
  replyWithNetworkError,
  replyWithPage,
} from '@crewfold/fake-server';
import { screen, waitFor } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';

const OVERTIME = { unit: 'hours', amount: 4, compensation: 'cash', leaveDays: 0, isPaid: false } as const;
const CORRECTION = { checkInTime: '08:00', checkOutTime: '17:00' };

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

it.each([
  { target: 'leave', path: '/requests', record: createRequest(), expectedText: 'Family visit' },
  {
    target: 'overtime',
    path: '/requests',
    record: createRequest({ kind: 'overtime', leave: null, overtime: OVERTIME }),
    expectedText: 'Compensation',
  },
  {
    target: 'correction',
    path: '/requests',
    record: createRequest({ kind: 'correction', leave: null, correction: CORRECTION }),
    expectedText: '17:00',
  },
  { target: 'meeting', path: '/meetings', record: createMeeting(), expectedText: 'Organiser' },
  { target: 'letter', path: '/letters', record: createLetterRecord(), expectedText: 'LTR-2027-0001' },
  {
    target: 'payslip',
    path: '/payslips',
    record: createPayslipDetail({ status: 'posted' }),
    expectedText: 'Monthly basic',
  },
  { target: 'task', path: '/tasks', record: createProjectTask(), expectedText: 'Fix brackets' },
] as const)('opens the $target that a notice is about', async ({ target, path, record, expectedText }) => {
  fakeServer.use(
    replyWithPage('/notices', [createNotice({ title: 'A notice', target, targetId: record.id })]),
    replyWith('get', `${path}/${record.id}`, record),
  );
  const { user } = await renderRoute('Inbox', { screen: 'InboxHome' });
  await user.press(await screen.findByRole('button', { name: /A notice/ }));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  { target: 'leave', enabledModule: 'attendance' },
  { target: 'overtime', enabledModule: 'attendance' },
  { target: 'correction', enabledModule: 'hr' },
] as const)('explains a $target notice whose module is disabled', async ({ target, enabledModule }) => {
  fakeServer.use(replyWithPage('/notices', [createNotice({ title: 'A notice', target })]));
  const organisation = createOrganisation({ enabledModules: [enabledModule] });
  const { user } = await renderRoute('Inbox', { screen: 'InboxHome' }, { user: { organisation } });
  await user.press(await screen.findByRole('button', { name: /A notice/ }));
  expect(await screen.findByText(/your admin has turned its module off/)).toBeOnTheScreen();
});
