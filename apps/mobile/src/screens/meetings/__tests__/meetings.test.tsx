import type { CalendarMonth } from '@crewfold/api-client';
import {
  createCalendarMonth,
  createColleague,
  createHome,
  createMeeting,
  fakeServer,
  getApiUrl,
  recordRequests,
  replyWith,
  replyWithError,
  replyWithPage,
} from '@crewfold/fake-server';
import { screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { renderApp, renderRoute } from '../../../__tests__/renderApp';

const OWN_MEETING = createMeeting({ organiser: createColleague({ id: 'employee-1', name: 'Omar Saleh' }) });

function renderCalendar(date: string, calendar: Partial<CalendarMonth> = {}) {
  fakeServer.use(replyWith('get', '/calendar', createCalendarMonth(calendar)));
  return renderRoute('Tabs', { screen: 'Calendar', params: { date } });
}

async function renderFilledForm() {
  const app = await renderRoute('Meetings', { screen: 'NewMeeting', params: { date: '2030-03-08' } });
  await app.user.paste(await screen.findByLabelText('Title'), 'Snag list');
  return app;
}

function renderDetail() {
  return renderRoute('Meetings', { screen: 'MeetingDetail', params: { id: 'meeting-1' } });
}

describe('calendar', () => {
  it("shows a meeting on its date and time in the organisation's timezone", async () => {
    const meetings = [createMeeting({ start: '2027-03-31T21:30:00Z', end: '2027-03-31T22:00:00Z' })];
    await renderCalendar('2027-04-01', { meetings });
    expect(await screen.findByText('01:30 to 02:00')).toBeOnTheScreen();
  });

  it('shows approved leave on a day inside its range', async () => {
    const leave = [{ id: 'leave-1', typeName: 'Annual', from: '2027-03-08', to: '2027-03-10', halfDay: false }];
    await renderCalendar('2027-03-09', { leave });
    expect(await screen.findByText(/^Annual · 8 to 10 March/)).toBeOnTheScreen();
  });

  it('shows the agenda of the day that is pressed', async () => {
    const holidays = [{ id: 'holiday-1', date: '2027-03-10', name: 'Eid al-Fitr' }];
    const { user } = await renderCalendar('2027-03-01', { holidays });
    await user.press(await screen.findByRole('radio', { name: /10 March.*Eid al-Fitr/ }));
    expect(await screen.findByText('Eid al-Fitr')).toBeOnTheScreen();
  });

  it('loads the next month across a year end', async () => {
    const { user } = await renderCalendar('2030-12-31');
    await screen.findByText('Nothing planned');
    const requests = recordRequests('get', '/calendar');
    await user.press(screen.getByRole('button', { name: 'Next month' }));
    await waitFor(() => expect(requests[0]?.query).toEqual({ month: '2031-01' }));
  });
});

describe('form', () => {
  it("sends the times in the organisation's timezone", async () => {
    const requests = recordRequests('post', '/meetings');
    const { user } = await renderFilledForm();
    await user.press(screen.getByRole('button', { name: 'Schedule meeting' }));
    await waitFor(() =>
      expect(requests[0]?.body).toMatchObject({ start: '2030-03-08T05:00:00.000Z', end: '2030-03-08T06:00:00.000Z' }),
    );
  });

  it('refuses an end before the start', async () => {
    const { user } = await renderFilledForm();
    await user.press(screen.getByRole('button', { name: /^End/ }));
    await user.paste(await screen.findByLabelText('Picker time'), '08:00');
    await user.press(screen.getByRole('button', { name: 'Confirm' }));
    expect(await screen.findByText('The end must be after the start')).toBeOnTheScreen();
  });

  it('warns of an overlap and still saves', async () => {
    fakeServer.use(replyWithPage('/meetings', [createMeeting()]));
    const { user } = await renderFilledForm();
    await screen.findByText(/^This overlaps Handover review, 14:00 to 15:00/);
    await user.press(screen.getByRole('button', { name: 'Schedule meeting' }));
    expect(await screen.findByText('Meeting scheduled')).toBeOnTheScreen();
  });

  it('does not count the edited meeting as an overlap', async () => {
    fakeServer.use(replyWithPage('/meetings', [OWN_MEETING, createMeeting({ id: 'meeting-2', title: 'Tender' })]));
    await renderRoute('Meetings', { screen: 'EditMeeting', params: { id: 'meeting-1' } });
    expect(await screen.findByText('This overlaps Tender, 14:00 to 15:00. You can still save it.')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('offers an invitee no actions', async () => {
    await renderDetail();
    await screen.findByText('Organiser');
    expect(screen.queryByRole('button', { name: /^(Edit|Cancel) meeting$/ })).toBeNull();
  });

  it('lets the organiser cancel after confirming', async () => {
    fakeServer.use(replyWith('get', '/meetings/:id', OWN_MEETING));
    const { user } = await renderDetail();
    await user.press(await screen.findByRole('button', { name: 'Cancel meeting' }));
    await user.press(await screen.findByRole('button', { name: 'Yes, cancel' }));
    expect(await screen.findByText('Meeting cancelled')).toBeOnTheScreen();
  });

  it('tells a removed invitee why the meeting is gone', async () => {
    fakeServer.use(replyWithError('get', '/meetings/:id', 404));
    await renderDetail();
    expect(await screen.findByText("You're no longer invited")).toBeOnTheScreen();
  });

  it('opens from the next meeting on Home', async () => {
    fakeServer.use(replyWith('get', '/home', createHome({ nextMeeting: createMeeting() })));
    const { user } = await renderApp();
    await user.press(await screen.findByRole('button', { name: /^Handover review/ }));
    expect(await screen.findByText('Organiser')).toBeOnTheScreen();
  });
});

it('replaces a meeting on Home once it has ended', async () => {
  const endedMeeting = createMeeting({ start: '2020-03-08T10:00:00Z', end: '2020-03-08T11:00:00Z' });
  const homes = [
    createHome({ nextMeeting: endedMeeting }),
    createHome({ nextMeeting: createMeeting({ title: 'Tender' }) }),
  ];
  fakeServer.use(...homes.map((home) => http.get(getApiUrl('/home'), () => HttpResponse.json(home), { once: true })));
  await renderApp();
  expect(await screen.findByText('Tender')).toBeOnTheScreen();
});
