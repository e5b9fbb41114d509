import { getGetOvertimePreviewQueryKey } from '@crewfold/api-client';
import { screen } from '@testing-library/react-native';

import { renderRoute } from '../../../__tests__/renderApp';
import { isPersistedKey } from '../../../store/queryCache';

async function renderWithAmount(amount: string) {
  const { user } = await renderRoute('Request', { screen: 'OvertimeForm' });
  await user.paste(await screen.findByLabelText('Extra time'), amount);
  return user;
}

it('previews the cash that the employee gets', async () => {
  await renderWithAmount('4');

  expect(await screen.findByText('AED 625.00')).toBeOnTheScreen();
});

it('never stores the preview on the phone', () => {
  expect(isPersistedKey(getGetOvertimePreviewQueryKey())).toBe(false);
});

it("refuses an amount outside the unit's range", async () => {
  const user = await renderWithAmount('8');
  await user.press(screen.getByRole('radio', { name: 'Days' }));

  await user.press(screen.getByRole('button', { name: 'Send request' }));

  expect(await screen.findByText('Enter between 1 and 5 days')).toBeOnTheScreen();
});
