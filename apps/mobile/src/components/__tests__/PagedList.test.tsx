import { getListColleaguesQueryKey, listColleagues } from '@crewfold/api-client';
import { createColleague, fakeServer, getApiUrl, replyWithError, replyWithPage } from '@crewfold/fake-server';
import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { useState } from 'react';

import { Button, PagedList, Row, type RowProps } from '..';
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

describe('row rendering', () => {
  const colleagues = Array.from({ length: 50 }, (_, index) =>
    createColleague({ id: `colleague-${index}`, name: `Person ${index}` }),
  );

  async function renderCountedList() {
    const renderedTitles: string[] = [];
    const onOpen = jest.fn();

    function CountedRow(props: RowProps) {
      renderedTitles.push(props.title);
      return <Row {...props} />;
    }

    function CountedList() {
      const [selection, setSelection] = useState<string>();
      const query = usePagedQuery(getListColleaguesQueryKey(), (cursor, signal) => listColleagues({ cursor }, signal));
      return (
        <>
          <Button label="Refetch" onPress={query.refetch} />
          <Button label="Select" onPress={() => setSelection('colleague-1')} />
          <PagedList
            query={query}
            renderItem={({ id, name }) => (
              <CountedRow
                title={name}
                status={{ label: id === selection ? 'Selected' : 'Active', accent: 'success' }}
                onPress={() => onOpen(id, selection)}
              />
            )}
            empty={{ icon: 'account-outline', title: 'No people yet', message: 'Add the first one.' }}
          />
        </>
      );
    }

    fakeServer.use(replyWithPage('/directory', colleagues));
    const { user } = await renderScreen(<CountedList />);
    // The last row in the viewport.
    await screen.findByText('Person 12');
    return { user, onOpen, countRenders: (title: string) => renderedTitles.filter((other) => other === title).length };
  }

  it('mounts only the rows near the viewport', async () => {
    const { countRenders } = await renderCountedList();
    expect(countRenders('Person 49')).toBe(0);
  });

  it('does not re-render a row when another record changes', async () => {
    const { user, countRenders } = await renderCountedList();
    const [first, ...others] = colleagues;
    fakeServer.use(replyWithPage('/directory', [{ ...first, name: 'Renamed' }, ...others]));

    await user.press(screen.getByRole('button', { name: 'Refetch' }));

    await screen.findByText('Renamed');
    expect(countRenders('Person 2')).toBe(1);
  });

  it("re-renders only the row that the screen's state changes", async () => {
    const { user, countRenders } = await renderCountedList();

    await user.press(screen.getByRole('button', { name: 'Select' }));

    expect(screen.getByRole('button', { name: 'Person 1, Selected' })).toBeOnTheScreen();
    expect([countRenders('Person 1'), countRenders('Person 2')]).toEqual([2, 1]);
  });

  it('calls the latest handler of a row that did not re-render', async () => {
    const { user, onOpen } = await renderCountedList();
    await user.press(screen.getByRole('button', { name: 'Select' }));

    await user.press(screen.getByRole('button', { name: /^Person 2,/ }));

    expect(onOpen).toHaveBeenCalledWith('colleague-2', 'colleague-1');
  });
});
