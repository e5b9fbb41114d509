import type { OneTimeLogin } from '@crewfold/api-client';
import { View } from 'react-native';

import { Card, Sheet, Text } from '../../components';
import { useCurrentUser } from '../../store/sessionStore';

interface OneTimeLoginSheetProps {
  login: OneTimeLogin | null;
  onClose: () => void;
}

/** One person's sign-in details, so that HR can show them without showing anyone else's. */
export function OneTimeLoginSheet({ login, onClose }: OneTimeLoginSheetProps) {
  const { organisation } = useCurrentUser();
  const details = {
    'Organisation code': organisation.code,
    Username: login?.username,
    'One-time password': login?.password,
  };
  return (
    <Sheet title={login?.name ?? ''} subtitle={login?.department} isOpen={login !== null} onClose={onClose}>
      <Card>
        {Object.entries(details).map(([label, value]) => (
          <View key={label}>
            <Text variant="caption">{label}</Text>
            <Text variant="header" selectable>
              {value}
            </Text>
          </View>
        ))}
      </Card>
      <Text variant="caption">They choose their own password when they first sign in, and then leave this list.</Text>
    </Sheet>
  );
}
