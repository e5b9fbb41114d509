import { createOrganisation } from '@crewfold/fake-server';
import { screen } from '@testing-library/react-native';

import { renderRoute } from '../../__tests__/renderApp';

it('shows "Not allowed" in place of the screens of a disabled module', async () => {
  const user = { organisation: createOrganisation({ enabledModules: [] }) };
  await renderRoute('Attendance', { screen: 'AttendanceHome' }, { user });
  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});
