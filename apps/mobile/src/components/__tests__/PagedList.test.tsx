import { getListColleaguesQueryKey, listColleagues } from '@crewfold/api-client';
import { createColleague, fakeServer, getApiUrl, replyWithError, replyWithPage } from '@crewfold/fake-server';
import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { PagedList, Row } from '..';
import { renderScreen } from '../../__tests__/renderApp';
import { usePagedQuery } from '../../hooks';

function ColleagueList({ isFiltered }: { isFiltered?: boolean }) {
  const query = usePagedQuery(getListColleaguesQueryKey(), (cursor, signal) => listColleagues({ cursor }, signal));
  return (
    <PagedList
      query={query}
      isFiltered={isFiltered}
      renderItem={(colleague) => <Row title={colleague.name} />}
      empty={{ icon: 'account-outline', title: 'No people yet', message: 'Add the first one.' }}
    />
  );
}

it('loads the next page with the cursor of the next URL', async () => {
  fakeServer.use(
    http.get(getApiUrl('/directory'), ({ request }) =>
      new URL(request.url).searchParams.get('cursor') === 'cD0y=='
        ? HttpResponse.json({ results: [createColleague({ id: 'second', name: 'Second page' })], next: null })
        : HttpResponse.json({ results: [createColleague()], next: getApiUrl('/directory?cursor=cD0y%3D%3D') }),
    ),
  );
  await renderScreen(<ColleagueList />);
  expect(await screen.findByText('Second page')).toBeOnTheScreen();
});

it.each([
  [false, 'No people yet'],
  [true, 'No results'],
])('with no items and isFiltered=%s shows "%s"', async (isFiltered, expected) => {
  fakeServer.use(replyWithPage('/directory', []));
  await renderScreen(<ColleagueList isFiltered={isFiltered} />);
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each([
  [403, 'Not allowed'],
  [429, "Couldn't load this"],
])('after a %d shows "%s"', async (status, expected) => {
  fakeServer.use(replyWithError('get', '/directory', status));
  await renderScreen(<ColleagueList />);
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('asks for a connection while offline with nothing cached', async () => {
  await renderScreen(<ColleagueList />, { device: { isOnline: false } });
  expect(await screen.findByText('Connection needed')).toBeOnTheScreen();
});
