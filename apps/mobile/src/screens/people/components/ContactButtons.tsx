import type { Employee } from '@crewfold/api-client';

import { Button, Columns, useToast } from '../../../components';
import { useDialler } from '../../../hooks';
import { useServices } from '../../../services';

export function ContactButtons({ employee: { phone, email } }: { employee: Employee }) {
  const { system } = useServices();
  const showToast = useToast();
  const dialPhoneNumber = useDialler();

  async function mailPerson() {
    if (!(await system.openUrl(`mailto:${email}`))) {
      showToast('No mail app is set up on this device.', { isError: true });
    }
  }

  if (!phone && !email) {
    return null;
  }
  return (
    <Columns>
      {phone ? (
        <Button variant="outline" icon="phone-outline" label="Call" onPress={() => dialPhoneNumber(phone)} />
      ) : null}
      {email ? <Button variant="outline" icon="email-outline" label="Email" onPress={mailPerson} /> : null}
    </Columns>
  );
}
