import type { Lead } from '@crewfold/api-client';

import { Row, RowGroup } from '../../../components';
import { useDialler } from '../../../hooks';

/** Calls the contact when tapped. It renders nothing without a name or a number. */
export function ContactRow({ contactName, contactPhone }: Pick<Lead, 'contactName' | 'contactPhone'>) {
  const dialPhoneNumber = useDialler();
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
          onPress={() => dialPhoneNumber(contactPhone)}
        />
      ) : (
        <Row icon="account-outline" accent="slate" title={contactName} subtitle="No phone number" />
      )}
    </RowGroup>
  );
}
