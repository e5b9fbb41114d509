import { createMe, NATIONAL_DAY } from '@crewfold/fake-server';
import { screen } from '@testing-library/react-native';

import { renderApp, renderRoute } from '../../../__tests__/renderApp';

it('shows holidays to an employee without the editing controls', async () => {
  await renderRoute('Holidays', undefined);

  expect(await screen.findByText(NATIONAL_DAY.name)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /holiday|Remove/ })).toBeNull();
});

it('lets HR edit holidays from Home without the hr module', async () => {
  const organisation = { ...createMe().organisation, enabledModules: ['attendance' as const] };
  const { user } = await renderApp({ user: { roles: ['hr'], organisation } });

  await user.press(await screen.findByRole('button', { name: /^Holidays/ }));

  expect(await screen.findByRole('button', { name: 'New holiday' })).toBeOnTheScreen();
});
