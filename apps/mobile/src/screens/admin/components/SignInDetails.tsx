import { setStringAsync } from 'expo-clipboard';

import { Button, DetailSection, Notice, useToast } from '../../../components';
import { useCurrentUser } from '../../../store/sessionStore';

export interface Credentials {
  username: string;
  password: string;
}

/** What a person needs for their first sign-in. The server keeps only a hash, so this is shown once. */
export function SignInDetails({ username, password }: Credentials) {
  const showToast = useToast();
  const items = [
    { label: 'Organisation code', value: useCurrentUser().organisation.code },
    { label: 'Username', value: username },
    { label: 'Temporary password', value: password },
  ];

  async function copyDetails() {
    await setStringAsync(items.map(({ label, value }) => `${label}: ${value}`).join('\n'));
    showToast('Copied');
  }

  return (
    <>
      <Notice
        tone="success"
        message="Pass these on now. The password isn't shown again, and they replace it when they sign in."
      />
      <DetailSection items={items} />
      <Button variant="outline" icon="content-copy" label="Copy details" onPress={copyDetails} />
    </>
  );
}
