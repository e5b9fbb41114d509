import { cancelMeeting, useGetMeeting, type Meeting } from '@crewfold/api-client';

import {
  Button,
  DetailSection,
  EmptyState,
  IconButton,
  IdentityCard,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Section,
  TextSection,
  useConfirm,
} from '../../components';
import { MEETING_PATHS } from '../../constants/stalePaths';
import { useApiAction, useFormat } from '../../hooks';
import type { MeetingsStackParamList } from '../../navigation/MeetingsStack';
import type { DomainScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store/sessionStore';
import { formatDuration } from '../../utils/numbers';
import { formatMeetingTime } from './agenda';

function MeetingDetails({ meeting }: { meeting: Meeting }) {
  const format = useFormat();
  const { title, start, end, location, notes, organiser, invitees, isCancelled } = meeting;
  return (
    <>
      <IdentityCard
        icon="account-group-outline"
        accent={isCancelled ? 'slate' : 'primary'}
        title={title}
        subtitle={format.date(format.dateOf(start), 'weekday')}
        status={isCancelled ? { label: 'Cancelled', accent: 'error' } : null}
      />
      <DetailSection
        items={[
          { label: 'Time', value: formatMeetingTime(meeting, format) },
          { label: 'Length', value: formatDuration((Date.parse(end) - Date.parse(start)) / 60_000) },
          { label: 'Location', value: location },
        ]}
      />
      <TextSection title="Notes" text={notes} />
      <Section title={`People · ${invitees.length + 1}`}>
        <RowGroup>
          {[organiser, ...invitees].map(({ id, name, jobTitle, department }) => (
            <Row
              key={id}
              avatarName={name}
              title={name}
              subtitle={jobTitle || department}
              status={id === organiser.id ? { label: 'Organiser', accent: 'primary' } : null}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export function MeetingDetailScreen({ route, navigation }: DomainScreenProps<MeetingsStackParamList, 'MeetingDetail'>) {
  const { id } = route.params;
  const { employeeId } = useCurrentUser();
  const confirm = useConfirm();
  const query = useGetMeeting(id);
  const cancellation = useApiAction({
    send: () => cancelMeeting(id),
    invalidates: MEETING_PATHS,
    successMessage: 'Meeting cancelled',
  });
  const canChange = query.data?.organiser.id === employeeId && !query.data.isCancelled;

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: 'Cancel this meeting?',
      message: "It leaves everyone's calendar, and the invitees are told.",
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      cancellation.mutate();
    }
  }

  return (
    <Screen
      title="Meeting"
      onRefresh={query.refetch}
      actions={
        canChange && (
          <IconButton
            icon="pencil-outline"
            label="Edit meeting"
            onPress={() => navigation.navigate('EditMeeting', { id })}
          />
        )
      }
      footer={
        canChange && (
          <Button
            variant="danger"
            label="Cancel meeting"
            isLoading={cancellation.isPending}
            onPress={() => void confirmCancellation()}
          />
        )
      }
    >
      {query.error?.status === 404 ? (
        <EmptyState
          icon="calendar-remove-outline"
          accent="slate"
          title="You're no longer invited"
          message="The organiser took you off this meeting, so it isn't on your calendar."
        />
      ) : (
        <QueryView query={query}>{(meeting) => <MeetingDetails meeting={meeting} />}</QueryView>
      )}
    </Screen>
  );
}
