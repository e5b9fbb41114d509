import type { Colleague } from '@crewfold/api-client';
import { useRef, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import {
  Card,
  Columns,
  DateField,
  FieldList,
  FieldShell,
  FilterChips,
  FormScreen,
  Input,
  Notice,
  Panel,
  SearchField,
  type FieldListHandle,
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

/** A shorter roster is quicker to scroll than to search. */
const MIN_SEARCHABLE_COUNT = 15;

/** Outputs an entry for everyone in `roster` who has hours, whichever team is on screen. */
function createSchema(roster: readonly Colleague[], loggedHoursById: ReadonlyMap<string, number>) {
  const hoursSchema = allowNumber(HOURS_RULES);
  return z.object({
    work: workSchema,
    date: requireChoice('Choose a date'),
    hoursById: z.record(z.string(), z.string().optional()).transform((textById, context) =>
      roster.flatMap(({ id }) => {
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

function GroupTotal({ control, roster }: { control: GroupControl; roster: readonly Colleague[] }) {
  const textById = useWatch({ control, name: 'hoursById' });
  const entries = roster
    .map(({ id, department }) => ({ department, hours: parseHours(textById[id] ?? '') ?? 0 }))
    .filter(({ hours }) => hours > 0);
  const departments = [...new Set(entries.map(({ department }) => department))].sort();
  return (
    <Panel
      title={formatCount(entries.length, 'person', 'people')}
      value={formatHours(sumHours(entries))}
      caption={departments.join(', ') || 'Leave out anyone who did not work.'}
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
  const { rejectedItem, saveEntry } = useQueuedSave(groupEntryKind, rejectedId);
  const rejected = rejectedItem?.payload;
  // The schema depends on the date, so the date is needed before the form exists.
  const [date, setDate] = useState(rejected?.date ?? format.today());
  const [department, setDepartment] = useState<string>();
  const [sharedHours, setSharedHours] = useState('');
  const [search, setSearch] = useState('');
  const [invalidIds, setInvalidIds] = useState<ReadonlySet<string>>(new Set());
  const listRef = useRef<FieldListHandle>(null);
  const logged = useLoggedHours(date);
  const isInTeam = (member: Colleague) => department === undefined || member.department === department;
  const initialHoursById = new Map(rejected?.entries.map(({ employeeId, hours }) => [employeeId, hours]));
  const form = useApiForm({
    schema: createSchema(roster, logged.hoursById),
    defaultValues: {
      work: rejected?.work ?? NO_WORK,
      date,
      hoursById: Object.fromEntries(roster.map(({ id }) => [id, String(initialHoursById.get(id) ?? '')])),
    },
    send: ({ hoursById: entries, ...values }, context) => saveEntry({ ...values, entries, note: '' }, context),
    onSuccess: onSaved,
    onInvalid: (errors) => {
      setInvalidIds(new Set(Object.keys(errors.hoursById ?? {})));
      listRef.current?.scrollToFirstRow();
    },
  });
  const { control } = form;
  // Computed, so that typing does not re-render the member list.
  const hasHours = useWatch({
    control,
    compute: ({ hoursById }) => Object.values(hoursById).some((text) => text?.trim()),
  });
  const isListed = (member: Colleague) =>
    search === '' ? isInTeam(member) : member.name.toLowerCase().includes(search.toLowerCase());
  // The last submit's errors come first, so that no team, search or long roster hides one.
  const listedMembers = [
    ...roster.filter(({ id }) => invalidIds.has(id)),
    ...roster.filter((member) => !invalidIds.has(member.id) && isListed(member)),
  ];
  const teamOptions = listTeamOptions(roster);

  function setHoursForAll(text: string) {
    const textById = Object.fromEntries(roster.filter(isInTeam).map(({ id }) => [id, text]));
    setSharedHours(text);
    form.clearErrors('hoursById');
    form.setValue('hoursById', { ...form.getValues('hoursById'), ...textById }, { shouldDirty: true });
  }

  function selectTeam(value: string | undefined) {
    setDepartment(value);
    setSharedHours('');
  }

  function searchMembers(text: string) {
    setSearch(text);
    listRef.current?.scrollToTop();
  }

  const sharedFields = (
    <>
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
      <GroupTotal control={control} roster={roster} />
    </>
  );

  return (
    <FormScreen
      title="Team hours"
      form={form}
      submitLabel="Save team hours"
      isSubmitDisabled={!hasHours}
      isScrollable={false}
    >
      <FieldList
        ref={listRef}
        items={listedMembers}
        header={
          <>
            {/* Search results would otherwise be under the keyboard. */}
            {search === '' && sharedFields}
            {roster.length >= MIN_SEARCHABLE_COUNT && <SearchField label="Search your team" onSearch={searchMembers} />}
          </>
        }
        renderItem={(member) => (
          <MemberHoursRow
            control={control}
            name={`hoursById.${member.id}`}
            member={member}
            loggedHours={logged.isKnown ? (logged.hoursById.get(member.id) ?? 0) : undefined}
          />
        )}
      />
    </FormScreen>
  );
}
