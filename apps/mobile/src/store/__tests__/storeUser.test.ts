import { createMe } from '@crewfold/fake-server';

import { storeUser } from '../session';
import { useSessionStore } from '../sessionStore';

it('keeps the identity of a user who has not changed', async () => {
  await storeUser(createMe());
  const expectedUser = useSessionStore.getState().user;

  await storeUser(createMe());

  expect(useSessionStore.getState().user).toBe(expectedUser);
});
