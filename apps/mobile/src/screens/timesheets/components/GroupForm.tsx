import type { Colleague } from '@crewfold/api-client';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import {
  Card,
  Columns,
  DateField,
  FieldShell,
  FilterChips,
  FormScreen,
  Input,
  Notice,
  Panel,
  RowGroup,
} from '../../../components';
import { useApiForm, useFormat } from '../../../hooks';
import { allowNumber, requireChoice } from '../../../utils/fieldSchemas';
import { formatCount, formatHours, parseHours } from '../../../utils/numbers';
import { useQueuedSave } from '../hooks/useQueuedSave';
import { useLoggedHours } from '../hooks/useTeam';
import { describeDailyExcess, HOURS_KEYBOARD, HOURS_RULES, sumHours } from '../hours';
import { groupEntryKind, workSchema } from '../timesheetQueue';
import { NO_WORK } from '../work';
import { HoursPresets } from './HoursPresets';
import { MemberHoursRow } from './MemberHoursRow';
import { WorkField } from './WorkField';

/** Outputs an entry for each of `members` who has hours. Hours typed for another team are left out. */
function createSchema(members: readonly Colleague[], loggedHoursById: ReadonlyMap<string, number>) {
  const hoursSchema = allowNumber(HOURS_RULES);
  return z.object({
    work: workSchema,
    date: requireChoice('Choose a date'),
    hoursById: z.record(z.string(), z.string().optional()).transform((textById, context) =>
      members.flatMap(({ id }) => {
        const { data: hours, error } = hoursSchema.safeParse(textById[id] ?? '');
        const message = hours ? describeDailyExcess(hours, loggedHoursById.get(id) ?? 0) : error?.issues[0]?.message;
        if (message) {
          context.addIssue({ code: 'custom', path: [id], message });
        }
        return hours ? [{ employeeId: id, hours }] : [];
      }),
    ),
  });
}

type GroupSchema = ReturnType<typeof createSchema>;
type GroupControl = Control<z.input<GroupSchema>, unknown, z.output<GroupSchema>>;

function GroupTotal({ control, members }: { control: GroupControl; members: readonly Colleague[] }) {
  const textById = useWatch({ control, name: 'hoursById' });
  const entries = members
    .map(({ id }) => ({ hours: parseHours(textById[id] ?? '') ?? 0 }))
    .filter(({ hours }) => hours);
  return (
    <Panel
      title={`${entries.length} of ${formatCount(members.length, 'person', 'people')}`}
      value={formatHours(sumHours(entries))}
      caption="Leave the hours empty for anyone who did not work."
    />
  );
}

function listTeamOptions(roster: readonly Colleague[]) {
  const departments = [...new Set(roster.map(({ department }) => department))].sort();
  return [
    { value: undefined, label: 'Everyone', count: roster.length },
    ...departments.map((value) => ({
      value,
      label: value,
      count: roster.filter(({ department }) => department === value).length,
    })),
  ];
}

interface GroupFormProps {
  roster: readonly Colleague[];
  rejectedId?: string;
  onSaved: () => void;
}

export function GroupForm({ roster, rejectedId, onSaved }: GroupFormProps) {
  const format = useFormat();
  const { rejectedItem, save } = useQueuedSave(groupEntryKind, rejectedId);
  const rejected = rejectedItem?.payload;
  // The schema depends on the date, so the date is needed before the form exists.
  const [date, setDate] = useState(rejected?.date ?? format.today());
  const [department, setDepartment] = useState<string>();
  const [sharedHours, setSharedHours] = useState('');
  const logged = useLoggedHours(date);
  const members = roster.filter((member) => department === undefined || member.department === department);
  const initialHoursById = new Map(rejected?.entries.map(({ employeeId, hours }) => [employeeId, hours]));
  const form = useApiForm({
    schema: createSchema(members, logged.hoursById),
    defaultValues: {
      work: rejected?.work ?? NO_WORK,
      date,
      hoursById: Object.fromEntries(roster.map(({ id }) => [id, String(initialHoursById.get(id) ?? '')])),
    },
    send: ({ hoursById: entries, ...values }, context) => save({ ...values, entries, note: '' }, context),
    onSuccess: onSaved,
  });
  const { control } = form;
  // Computed, so that typing re-renders the member list only when a team gains its first hours or loses its last.
  const departmentsWithHours = useWatch({
    control,
    compute: ({ hoursById }) => [
      ...new Set(roster.filter(({ id }) => hoursById[id]?.trim()).map((member) => member.department)),
    ],
  });
  const hasHours = members.some((member) => departmentsWithHours.includes(member.department));
  const teamOptions = listTeamOptions(roster);

  function setHoursForAll(text: string) {
    const textById = Object.fromEntries(members.map(({ id }) => [id, text]));
    setSharedHours(text);
    form.clearErrors('hoursById');
    form.setValue('hoursById', { ...form.getValues('hoursById'), ...textById }, { shouldDirty: true });
  }

  function selectTeam(value: string | undefined) {
    setDepartment(value);
    setSharedHours('');
    form.clearErrors('hoursById');
  }

  return (
    <FormScreen title="Team hours" form={form} submitLabel="Save team hours" isSubmitDisabled={!hasHours}>
      {rejectedItem?.reason ? <Notice tone="error" message={rejectedItem.reason} /> : null}
      {teamOptions.length > 2 && (
        <FilterChips label="Team" options={teamOptions} value={department} onChange={selectTeam} />
      )}
      <Card>
        <Columns>
          <DateField control={control} name="date" label="Date" onPicked={setDate} />
          <FieldShell label="Same for all">
            <Input
              label="Same for all"
              value={sharedHours}
              placeholder="Hours"
              keyboardType={HOURS_KEYBOARD}
              returnKeyType="done"
              selectTextOnFocus
              onChangeText={setHoursForAll}
            />
          </FieldShell>
        </Columns>
        <HoursPresets value={sharedHours} onChange={setHoursForAll} />
        <WorkField control={control} name="work" />
      </Card>
      <GroupTotal control={control} members={members} />
      <RowGroup>
        {members.map((member) => (
          <MemberHoursRow
            key={member.id}
            control={control}
            name={`hoursById.${member.id}`}
            member={member}
            loggedHours={logged.isKnown ? (logged.hoursById.get(member.id) ?? 0) : undefined}
          />
        ))}
      </RowGroup>
    </FormScreen>
  );
}
