import { ApiError } from '@crewfold/api-client';
import { screen, within } from '@testing-library/react-native';

import { renderScreen } from '../../__tests__/renderApp';
import { Board } from '../board/Board';
import { getColumnIndex, getScrollDirection } from '../board/geometry';

const CARD = { id: 'card-1', title: 'Dune Towers' };
const COLUMNS = [
  { stage: 'open', title: 'Open', count: 1, value: 'AED 320,000', emptyMessage: 'Nothing is open' },
  { stage: 'won', title: 'Won', count: 0, emptyMessage: 'Nothing is won' },
];

interface BoardOptions {
  move?: () => Promise<unknown>;
  confirmMove?: () => boolean;
  isLocked?: () => boolean;
}

function renderBoard({ move = () => Promise.resolve(), confirmMove, isLocked }: BoardOptions) {
  return renderScreen(
    <Board
      columns={COLUMNS}
      source={{
        getQueryKey: (stage) => ['/cards', stage],
        list: async (stage) => ({ results: stage === 'open' ? [CARD] : [] }),
        getTitle: (card) => card.title,
        renderDetails: () => null,
        isLocked,
      }}
      onOpen={() => {}}
      move={move}
      confirmMove={confirmMove}
      invalidates={['/cards']}
    />,
  );
}

async function moveCardToWon(options: BoardOptions) {
  const { user } = await renderBoard(options);
  await user.press(await screen.findByRole('button', { name: 'Move Dune Towers' }));
  await user.press(await screen.findByRole('radio', { name: 'Won' }));
}

it('shows a card in its new column while the move is being saved', async () => {
  let finishMove = () => {};
  await moveCardToWon({ move: () => new Promise<void>((resolve) => (finishMove = resolve)) });
  expect(await screen.findByText('Nothing is open')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing is won')).toBeNull();
  finishMove();
  await screen.findByText('Moved to Won');
});

it('puts the card back and says why when the move is refused', async () => {
  const error = new ApiError({ code: 'stock', detail: 'qty 3 exceeds 2', message: 'Not enough stock.' }, 422);
  await moveCardToWon({ move: () => Promise.reject(error) });
  expect(await screen.findByText('Not enough stock.')).toBeOnTheScreen();
  expect(await within(screen.getByLabelText('Open')).findByText('Dune Towers')).toBeOnTheScreen();
});

it('saves nothing when confirmMove declines', async () => {
  const move = jest.fn();
  await moveCardToWon({ move, confirmMove: () => false });
  expect(move).not.toHaveBeenCalled();
});

it('offers no menu on a locked card', async () => {
  await renderBoard({ isLocked: () => true });
  await screen.findByText('Dune Towers');
  expect(screen.queryByRole('button', { name: 'Move Dune Towers' })).toBeNull();
});

it.each([
  [-50, 0],
  [300, 0],
  [320, 1],
  [5000, 3],
])('maps contentX %d to column %d', (contentX, expectedIndex) => {
  expect(getColumnIndex(contentX, 300, 4)).toBe(expectedIndex);
});

it.each([
  [10, -1],
  [200, 0],
  [380, 1],
])('scrolls a pointer at %d in direction %d', (pointerX, expectedDirection) => {
  expect(getScrollDirection(pointerX, 390)).toBe(expectedDirection);
});
