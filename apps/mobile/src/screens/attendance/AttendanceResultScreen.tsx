import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button, DetailSection, Screen } from '../../components';
import { spacing } from '../../constants/theme';
import { useFormat, useIsOnline } from '../../hooks';
import type { AttendanceStackParamList } from '../../navigation/AttendanceStack';
import type { DomainScreenProps } from '../../navigation/types';
import { useServices } from '../../services';
import type { AttendanceEntry } from './attendanceEntries';
import { canRetry, EVENT_TEXT, formatReason, getAdvice } from './attendanceText';
import { STATUS_PILLS } from './components/EventRow';
import { Outcome, type OutcomeProps } from './components/Outcome';
import { formatDistance } from './geofenceStatus';
import { useEventResult } from './hooks/useEventResult';

const VERIFYING_OUTCOME: OutcomeProps = {
  accent: 'primary',
  title: 'Verifying…',
  message: "We're checking your face and location. It's saved, so you can leave this screen.",
};

function describeOutcome({ type, status, reason }: AttendanceEntry, isOnline: boolean): OutcomeProps {
  const { noun, past } = EVENT_TEXT[type];
  if (status === 'accepted') {
    return {
      icon: 'check-bold',
      accent: 'success',
      title: past,
      message:
        type === 'in' ? 'Your shift has started. Have a safe day.' : 'Your shift is recorded. See you next time.',
    };
  }
  if (status === 'rejected') {
    return { icon: 'close-thick', accent: 'error', title: `${noun} rejected`, message: getAdvice(reason) };
  }
  const message = isOnline
    ? "The server isn't answering. We'll keep trying, and this time is the one that counts."
    : "It will be verified when you're back online, and this time is the one that counts.";
  return { icon: 'cloud-upload-outline', accent: 'warning', title: `${noun} saved`, message };
}

export function AttendanceResultScreen({
  navigation,
  route,
}: DomainScreenProps<AttendanceStackParamList, 'AttendanceResult'>) {
  const { eventId, type } = route.params;
  const { haptics } = useServices();
  const format = useFormat();
  const isOnline = useIsOnline();
  const { entry, isVerifying } = useEventResult(eventId);
  const outcome = entry && !isVerifying ? describeOutcome(entry, isOnline) : VERIFYING_OUTCOME;
  const status = entry?.status;
  const isRetryOffered = entry?.status === 'rejected' && canRetry(entry.reason);

  useEffect(() => AccessibilityInfo.announceForAccessibility(outcome.title), [outcome.title]);

  useEffect(() => {
    if (status === 'accepted') {
      haptics.notifySuccess();
    } else if (status === 'rejected') {
      haptics.notifyError();
    }
  }, [status, haptics]);

  return (
    <Screen
      footer={
        <>
          {isRetryOffered && (
            <Button label="Try again" icon="refresh" onPress={() => navigation.replace('CheckIn', { type })} />
          )}
          <Button
            label="Done"
            variant={isRetryOffered || isVerifying ? 'outline' : 'primary'}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <View style={styles.content}>
        <Outcome {...outcome} />
        {entry && !isVerifying && (
          <DetailSection
            items={[
              { label: 'Status', value: STATUS_PILLS[entry.status].label, color: STATUS_PILLS[entry.status].accent },
              { label: 'Reason', value: formatReason(entry.reason) },
              { label: 'Time', value: format.dateTime(entry.at) },
              { label: 'Site', value: entry.geofenceName },
              {
                label: 'Distance',
                value: entry.distanceM === null ? null : `${formatDistance(entry.distanceM)} from the centre`,
              },
            ]}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm } });
