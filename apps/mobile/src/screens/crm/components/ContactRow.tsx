import type { Lead } from '@crewfold/api-client';

import { Row, RowGroup, useToast } from '../../../components';
import { useServices } from '../../../services';

/** Calls the contact when tapped. It renders nothing without a name or a number. */
export function ContactRow({ contactName, contactPhone }: Pick<Lead, 'contactName' | 'contactPhone'>) {
  const { system } = useServices();
  const showToast = useToast();

  async function callContact() {
    if (!(await system.dialPhoneNumber(contactPhone))) {
      showToast("This device can't make calls.", { isError: true });
    }
  }

  if (!contactName && !contactPhone) {
    return null;
  }
  return (
    <RowGroup>
      {contactPhone ? (
        <Row
          icon="phone-outline"
          accent="success"
          title={`Call ${contactName}`.trim()}
          subtitle={contactPhone}
          onPress={callContact}
        />
      ) : (
        <Row icon="account-outline" accent="slate" title={contactName} subtitle="No phone number" />
      )}
    </RowGroup>
  );
}
