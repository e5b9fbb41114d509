import { deleteHoliday, getListHolidaysQueryKey, listHolidays, type Holiday } from '@crewfold/api-client';
import { getYear, parseISO } from 'date-fns';
import { useState } from 'react';

import { IconButton, PagedList, Row, Screen, Stepper, useConfirm } from '../../components';
import { ACCESS } from '../../constants/access';
import { HOLIDAY_PATHS } from '../../constants/stalePaths';
import { useAccess, useApiAction, useDisclosure, useFormat, usePagedQuery } from '../../hooks';
import { DateBadge } from './components/DateBadge';
import { HolidaySheet } from './components/HolidaySheet';

export function HolidaysScreen() {
  const format = useFormat();
  const confirm = useConfirm();
  const canEdit = useAccess(ACCESS.editHolidays);
  const sheet = useDisclosure();
  const [year, setYear] = useState(() => getYear(parseISO(format.today())));
  const [editedHoliday, setEditedHoliday] = useState<Holiday | null>(null);
  const params = { from: `${year}-01-01`, to: `${year}-12-31` };
  const query = usePagedQuery(getListHolidaysQueryKey(params), (cursor, signal) =>
    listHolidays({ ...params, cursor }, signal),
  );
  const removal = useApiAction({
    send: (id: string) => deleteHoliday(id),
    invalidates: HOLIDAY_PATHS,
    successMessage: 'Holiday removed',
  });

  function openSheet(holiday: Holiday | null) {
    setEditedHoliday(holiday);
    sheet.open();
  }

  async function confirmRemoval({ id, name, date }: Holiday) {
    const message = `Leave that covers ${format.date(date)} will count it as a working day again.`;
    if (await confirm({ title: `Remove ${name}?`, message, confirmLabel: 'Remove', isDestructive: true })) {
      removal.mutate(id);
    }
  }

  return (
    <Screen
      title="Holidays"
      isScrollable={false}
      actions={
        canEdit && <IconButton icon="plus" label="New holiday" variant="solid" onPress={() => openSheet(null)} />
      }
      toolbar={<Stepper title={String(year)} unit="year" onStep={(step) => setYear(year + step)} />}
    >
      <PagedList
        query={query}
        renderItem={(holiday) => (
          <Row
            leading={<DateBadge date={holiday.date} accent={holiday.date < format.today() ? 'slate' : 'pink'} />}
            title={holiday.name}
            subtitle={format.date(holiday.date, 'weekday')}
            onPress={canEdit ? () => openSheet(holiday) : undefined}
            action={
              canEdit && (
                <IconButton
                  icon="trash-can-outline"
                  variant="plain"
                  label={`Remove ${holiday.name}`}
                  onPress={() => confirmRemoval(holiday)}
                />
              )
            }
          />
        )}
        empty={{
          icon: 'party-popper',
          accent: 'pink',
          title: `No holidays in ${year}`,
          message: canEdit
            ? 'Add them, so that they never count as leave or absence.'
            : 'They appear here once HR adds them.',
          action: canEdit ? { label: 'Add a holiday', icon: 'plus', onPress: () => openSheet(null) } : undefined,
        }}
      />
      <HolidaySheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        holiday={editedHoliday}
        onSaved={({ date }) => setYear(getYear(parseISO(date)))}
      />
    </Screen>
  );
}
