import { fakeServer, replyWithError } from '@crewfold/fake-server';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../__tests__/renderApp';

async function submitReset(repeatedPassword: string) {
  const { user } = await renderApp({ user: null });
  await user.paste(await screen.findByLabelText('Organisation code'), 'alnoor');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
  await user.paste(await screen.findByLabelText('Username'), 'omar');
  await user.press(screen.getByRole('button', { name: 'Forgot your password?' }));
  await user.press(await screen.findByRole('button', { name: 'Email me a code' }));
  await user.paste(await screen.findByLabelText('Code'), '12345678');
  await user.paste(screen.getByLabelText('New password'), 'a-new-password');
  await user.paste(screen.getByLabelText('Repeat new password'), repeatedPassword);
  await user.press(screen.getByRole('button', { name: 'Save password' }));
}

it('keeps the new password when the code is wrong', async () => {
  fakeServer.use(replyWithError('post', '/auth/password-reset/confirm', 422, { fields: { code: ['Wrong code.'] } }));
  await submitReset('a-new-password');
  expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a-new-password');
});

it('refuses two different passwords', async () => {
  await submitReset('another-password');
  expect(await screen.findByText("The two passwords don't match")).toBeOnTheScreen();
});
