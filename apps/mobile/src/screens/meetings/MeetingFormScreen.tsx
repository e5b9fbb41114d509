import { createMeeting, updateMeeting, useGetMeeting, type Meeting } from '@crewfold/api-client';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  Card,
  Columns,
  DateField,
  EmployeesField,
  FormScreen,
  QueryScreen,
  Text,
  TextField,
  TimeField,
} from '../../components';
import { MEETING_PATHS } from '../../constants/stalePaths';
import { useApiForm, useFormat, type Format } from '../../hooks';
import type { MeetingsStackParamList } from '../../navigation/MeetingsStack';
import type { DomainScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../store/sessionStore';
import { allowText, listRecords, requireText } from '../../utils/fieldSchemas';
import { OverlapWarning } from './components/OverlapWarning';
import { getDefaultTimes, getMovedEnd } from './meetingTimes';

const schema = z
  .object({
    title: requireText('Enter a title', 120),
    date: z.string(),
    start: z.string(),
    end: z.string(),
    inviteeIds: listRecords(),
    location: allowText(),
    notes: allowText(2000),
  })
  .refine(({ start, end }) => end > start, { path: ['end'], message: 'The end must be after the start' });

type FormValues = z.input<typeof schema>;

function buildNewValues(date: string, format: Format): FormValues {
  const times = getDefaultTimes(date === format.today() ? format.time(Date.now()) : null);
  return { title: '', date, ...times, inviteeIds: [], location: '', notes: '' };
}

function buildSavedValues({ title, start, end, invitees, location, notes }: Meeting, format: Format): FormValues {
  return {
    title,
    date: format.dateOf(start),
    start: format.time(start),
    end: format.time(end),
    inviteeIds: invitees.map(({ id, name }) => ({ id, name })),
    location,
    notes,
  };
}

interface MeetingFormProps {
  /** Undefined creates a meeting. */
  meetingId?: string;
  defaultValues: FormValues;
  onSaved: (meeting: Meeting) => void;
}

function MeetingForm({ meetingId, defaultValues, onSaved }: MeetingFormProps) {
  const format = useFormat();
  const { employeeId } = useCurrentUser();
  const form = useApiForm({
    schema,
    defaultValues,
    send: ({ date, start, end, ...values }, { id }) => {
      const body = { ...values, start: format.toTimestamp(date, start), end: format.toTimestamp(date, end) };
      return meetingId ? updateMeeting(meetingId, body) : createMeeting({ id, ...body });
    },
    invalidates: MEETING_PATHS,
    successMessage: meetingId ? 'Meeting updated' : 'Meeting scheduled',
    onSuccess: onSaved,
  });
  const { control, setValue } = form;
  const [date, start, end] = useWatch({ control, name: ['date', 'start', 'end'] });

  return (
    <FormScreen
      title={meetingId ? 'Edit meeting' : 'New meeting'}
      submitLabel={meetingId ? 'Save changes' : 'Schedule meeting'}
      form={form}
    >
      <Card>
        <TextField control={control} name="title" label="Title" placeholder="What is it about?" />
        <DateField control={control} name="date" label="Date" />
        <Columns>
          <TimeField
            control={control}
            name="start"
            label="Start"
            onPicked={(pickedStart) =>
              setValue('end', getMovedEnd({ start, end }, pickedStart), { shouldDirty: true, shouldValidate: true })
            }
          />
          <TimeField control={control} name="end" label="End" onPicked={() => void form.trigger('end')} />
        </Columns>
        <Text variant="caption">Timezone: {format.timezone.replaceAll('_', ' ')}</Text>
        {end > start && (
          <OverlapWarning
            from={format.toTimestamp(date, start)}
            to={format.toTimestamp(date, end)}
            meetingId={meetingId}
          />
        )}
      </Card>
      <Card>
        <EmployeesField
          control={control}
          name="inviteeIds"
          label="Invitees"
          placeholder="Choose colleagues"
          hint="They get a notice, and an email if they have an address."
          excludedIds={[employeeId]}
          isClearable
        />
        <TextField
          control={control}
          name="location"
          label="Location"
          placeholder="Optional"
          icon="map-marker-outline"
        />
        <TextField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
      </Card>
    </FormScreen>
  );
}

export function NewMeetingScreen({ route, navigation }: DomainScreenProps<MeetingsStackParamList, 'NewMeeting'>) {
  const format = useFormat();
  return (
    <MeetingForm
      defaultValues={buildNewValues(route.params.date, format)}
      onSaved={({ start }) => navigation.popTo('Tabs', { screen: 'Calendar', params: { date: format.dateOf(start) } })}
    />
  );
}

export function EditMeetingScreen({ route, navigation }: DomainScreenProps<MeetingsStackParamList, 'EditMeeting'>) {
  const format = useFormat();
  const query = useGetMeeting(route.params.id);
  return (
    <QueryScreen title="Edit meeting" query={query} isForm>
      {(meeting) => (
        <MeetingForm
          meetingId={meeting.id}
          defaultValues={buildSavedValues(meeting, format)}
          onSaved={() => navigation.goBack()}
        />
      )}
    </QueryScreen>
  );
}
