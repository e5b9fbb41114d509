import { createMe, fakeServer, getApiUrl, recordRequests, replyWith, replyWithError } from '@crewfold/fake-server';
import { act, screen, waitFor, type userEvent } from '@testing-library/react-native';
import { http } from 'msw';

import { launchApp, renderApp } from '../../../__tests__/renderApp';
import { signIn, signOut } from '../../../store/session';

type UserEventInstance = ReturnType<typeof userEvent.setup>;

async function submitOrganisationCode(user: UserEventInstance) {
  await user.paste(await screen.findByLabelText('Organisation code'), 'AlNoor');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

async function submitCredentials(user: UserEventInstance) {
  await user.paste(await screen.findByLabelText('Username'), 'omar');
  await user.paste(screen.getByLabelText('Password'), 'correct horse');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

async function submitNewPassword(user: UserEventInstance, repeatedPassword: string) {
  await user.paste(await screen.findByLabelText('Temporary password'), 'temporary');
  await user.paste(screen.getByLabelText('New password'), 'correct horse');
  await user.paste(screen.getByLabelText('Repeat new password'), repeatedPassword);
  await user.press(screen.getByRole('button', { name: 'Save and continue' }));
}

describe('sign-in', () => {
  it('shows "Organisation not found" for an unknown code', async () => {
    const message = 'Organisation not found';
    fakeServer.use(replyWithError('post', '/auth/org', 404, { message, fields: { organisationCode: [message] } }));
    const { user } = await renderApp({ user: null });
    await submitOrganisationCode(user);
    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  it('opens Home after the code and the credentials', async () => {
    const requests = recordRequests('post', '/auth/login');
    const { user } = await renderApp({ user: null });
    await submitOrganisationCode(user);
    await submitCredentials(user);
    expect(await screen.findByText('Your modules')).toBeOnTheScreen();
    expect(requests[0]?.body).toEqual({ organisationCode: 'alnoor', username: 'omar', password: 'correct horse' });
  });

  it('keeps the username after a wrong password', async () => {
    fakeServer.use(replyWithError('post', '/auth/login', 401, { message: 'Wrong username or password.' }));
    const { user } = await renderApp({ user: null });
    await submitOrganisationCode(user);
    await submitCredentials(user);
    expect(await screen.findByText('Wrong username or password.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('omar');
  });

  it('remembers the organisation after a restart', async () => {
    const phone = await renderApp({ user: null });
    await submitOrganisationCode(phone.user);
    await screen.findByLabelText('Username');
    screen.unmount();
    await launchApp(phone);
    expect(await screen.findByText('Al Noor Contracting')).toBeOnTheScreen();
  });

  it('returns to sign-in when the session has ended on the server', async () => {
    fakeServer.use(replyWithError('get', '/home', 401), replyWithError('post', '/auth/refresh', 401));
    await renderApp();
    expect(await screen.findByLabelText('Organisation code')).toBeOnTheScreen();
  });

  it('says that the user was signed out when the session has ended on the server', async () => {
    fakeServer.use(replyWithError('get', '/home', 401), replyWithError('post', '/auth/refresh', 401));
    await renderApp();
    expect(await screen.findByText(/^You've been signed out/)).toBeOnTheScreen();
  });

  it("shows no expiry message after the user's own sign-out, even if an earlier session expired", async () => {
    fakeServer.use(replyWithError('get', '/home', 401), replyWithError('post', '/auth/refresh', 401));
    const { services } = await renderApp();
    await screen.findByLabelText('Organisation code');
    fakeServer.resetHandlers();
    await act(() => signIn(services, { organisationCode: 'alnoor', username: 'omar', password: 'password' }));
    await screen.findByText('Not checked in');

    await act(() => signOut(services));

    await screen.findByLabelText('Organisation code');
    expect(screen.queryByText(/^You've been signed out/)).toBeNull();
  });
});

describe('first password', () => {
  it('opens Home with the new tokens once the password is replaced', async () => {
    const homeRequests = recordRequests('get', '/home');
    const { user } = await renderApp({ user: { mustChangePassword: true } });
    await screen.findByText('Choose your own password');
    fakeServer.use(http.post(getApiUrl('/auth/password'), () => fakeServer.use(replyWith('get', '/me', createMe()))));
    await submitNewPassword(user, 'correct horse');
    expect(await screen.findByText('Your modules')).toBeOnTheScreen();
    await waitFor(() => expect(homeRequests[0]?.authorization).toBe('Bearer new-access-token'));
  });

  it('does not ask again for the temporary password of this sign-in', async () => {
    const requests = recordRequests('post', '/auth/password');
    const { user } = await renderApp({ user: null });
    fakeServer.use(replyWith('get', '/me', createMe({ mustChangePassword: true })));
    await submitOrganisationCode(user);
    await submitCredentials(user);
    await screen.findByText('Choose your own password');
    expect(screen.queryByLabelText('Temporary password')).toBeNull();
    await user.paste(screen.getByLabelText('New password'), 'battery staple');
    await user.paste(screen.getByLabelText('Repeat new password'), 'battery staple');

    await user.press(screen.getByRole('button', { name: 'Save and continue' }));

    await screen.findByText('Password changed');
    expect(requests[0]?.body).toEqual({ currentPassword: 'correct horse', newPassword: 'battery staple' });
  });

  it('refuses a repeated password that differs', async () => {
    const { user } = await renderApp({ user: { mustChangePassword: true } });
    await submitNewPassword(user, 'correct house');
    expect(await screen.findByText("The two passwords don't match")).toBeOnTheScreen();
  });
});
