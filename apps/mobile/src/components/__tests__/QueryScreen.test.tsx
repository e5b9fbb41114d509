import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { QueryScreen } from '../feedback/QueryScreen';

jest.mock('../layout/Screen', () => ({ Screen: ({ children }: { children: unknown }) => children }));

function buildForm(data: string, isFetching: boolean) {
  const query = { data, isFetching, error: null, isPaused: false, refetch: jest.fn() };
  return (
    <QueryScreen title="Edit site" query={query} isForm>
      {(name) => <Text>{name}</Text>}
    </QueryScreen>
  );
}

it('does not start a form from a cached record that is being refetched', () => {
  render(buildForm('Old name', true));
  expect(screen.queryByText('Old name')).toBeNull();
});

it('starts the form when the refetch ends', () => {
  render(buildForm('Old name', true));
  screen.rerender(buildForm('New name', false));
  expect(screen.getByText('New name')).toBeOnTheScreen();
});

it('keeps an open form during a later refetch', () => {
  render(buildForm('New name', false));
  screen.rerender(buildForm('New name', true));
  expect(screen.getByText('New name')).toBeOnTheScreen();
});
