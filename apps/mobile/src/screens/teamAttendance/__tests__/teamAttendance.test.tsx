import type { DayStateCounts, TeamMember } from '@crewfold/api-client';
import {
  createCheckInEvent,
  createRequest,
  fakeServer,
  recordRequests,
  replyWith,
  replyWithError,
  replyWithPage,
} from '@crewfold/fake-server';
import { screen } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';

describe('Team attendance', () => {
  const counts: DayStateCounts = { present: 3, notIn: 1, onLeave: 1, missingCheckOut: 0, dayOff: 2 };

  it('counts the present among those who are due in or on leave', async () => {
    fakeServer.use(
      replyWith('get', '/attendance/team/counts', counts),
      replyWithPage<TeamMember>('/attendance/team', []),
    );

    await renderRoute('Attendance', { screen: 'Team' }, { user: { roles: ['manager'] } });

    expect(await screen.findByText('3 of 5')).toBeOnTheScreen();
  });

  it('keeps the typed search when nobody matches it', async () => {
    const member: TeamMember = {
      id: 'employee-3',
      name: 'Priya Nair',
      jobTitle: '',
      department: 'Projects',
      state: 'not_in',
      shifts: [],
    };
    fakeServer.use(replyWith('get', '/attendance/team/counts', counts), replyWithPage('/attendance/team', [member]));
    const { user } = await renderRoute('Attendance', { screen: 'Team' }, { user: { roles: ['manager'] } });
    await screen.findByText('Priya Nair');
    fakeServer.use(replyWithPage<TeamMember>('/attendance/team', []));

    await user.paste(screen.getByLabelText('Search people'), 'Zed');

    await screen.findByText('No results');
    expect(screen.getByDisplayValue('Zed')).toBeOnTheScreen();
  });
});

describe('Correction form', () => {
  const draft = { date: '2027-01-04', checkInTime: '20:00', checkOutTime: '05:00' };

  it('says that a night shift ends the next day', async () => {
    await renderRoute('Attendance', { screen: 'CorrectionForm', params: draft });

    expect(await screen.findByText('Ends the next day')).toBeOnTheScreen();
    expect(screen.getByText(/^9 h/)).toBeOnTheScreen();
  });

  it('keeps the input when the server refuses it', async () => {
    fakeServer.use(replyWithError('post', '/attendance/corrections', 422, { message: 'These times overlap.' }));
    const requests = recordRequests('post', '/attendance/corrections');
    const { user } = await renderRoute('Attendance', { screen: 'CorrectionForm', params: draft });

    await user.paste(await screen.findByLabelText('Reason'), 'Phone died');
    await user.press(screen.getByRole('button', { name: 'Send request' }));

    expect(await screen.findByText('These times overlap.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Phone died')).toBeOnTheScreen();
    expect(requests[0]?.body).toMatchObject(draft);
  });
});

it('opens the pending correction of a day in the month', async () => {
  const correction = { checkInTime: '07:00', checkOutTime: '16:30' };
  const request = createRequest({ kind: 'correction', leave: null, correction, startDate: '2027-03-04' });
  const days = [{ date: '2027-03-04', state: 'not_in', minutes: 0, shifts: [] }];
  fakeServer.use(
    replyWith('get', '/attendance/month', { employeeName: 'Omar Saleh', minutes: 0, days }),
    replyWithPage('/requests', [request]),
    replyWith('get', '/requests/request-1', request),
  );
  const { user } = await renderRoute('Attendance', { screen: 'Month' });

  await user.press(await screen.findByRole('button', { name: /Correction sent$/ }));

  expect(await screen.findByText('Waiting for a decision')).toBeOnTheScreen();
});

it('lets HR record the attendance of a rejected check-in from its selfie', async () => {
  const event = createCheckInEvent({ employeeId: 'employee-3', status: 'rejected', at: '2027-03-08T07:05:00+04:00' });
  fakeServer.use(
    replyWithPage('/attendance/review', [{ ...event, employeeName: 'Priya Nair' }]),
    replyWith('get', '/attendance/review/:id/selfie', { selfie: null, reference: null }),
  );
  const { user } = await renderRoute('Attendance', { screen: 'Review' }, { user: { roles: ['hr'] } });
  await user.press(await screen.findByRole('button', { name: /^Priya Nair/ }));

  await user.press(await screen.findByRole('button', { name: 'Record their attendance' }));

  expect(await screen.findByRole('button', { name: 'Check-in, 07:05' })).toBeOnTheScreen();
});
