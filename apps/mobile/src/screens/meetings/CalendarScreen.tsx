import { useGetCalendar } from '@crewfold/api-client';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type CompositeNavigationProp, type RouteProp } from '@react-navigation/native';
import { useMemo } from 'react';

import { Button, IconButton, QueryView, Screen, Section, SkeletonRows } from '../../components';
import { useFormat, useNow } from '../../hooks';
import type { RootNavigation, TabParamList } from '../../navigation/types';
import { listMonthDates } from '../../utils/dates';
import { buildAgendas } from './agenda';
import { AgendaList } from './components/AgendaList';
import { MonthView } from './components/MonthView';

type CalendarNavigation = CompositeNavigationProp<BottomTabNavigationProp<TabParamList, 'Calendar'>, RootNavigation>;

export function CalendarScreen() {
  const navigation = useNavigation<CalendarNavigation>();
  const { params } = useRoute<RouteProp<TabParamList, 'Calendar'>>();
  const format = useFormat();
  const today = format.dateOf(useNow());
  const selectedDate = params?.date ?? today;
  const month = selectedDate.slice(0, 7);
  const query = useGetCalendar({ month });
  const agendas = useMemo(
    () => query.data && buildAgendas(query.data, listMonthDates(month), format),
    [query.data, month, format],
  );
  const selectedAgenda = agendas?.get(selectedDate);

  function openForm() {
    navigation.navigate('Meetings', { screen: 'NewMeeting', params: { date: selectedDate } });
  }

  return (
    <Screen
      title="Calendar"
      onRefresh={query.refetch}
      actions={
        <>
          {selectedDate !== today && (
            <Button variant="text" label="Today" onPress={() => navigation.setParams({ date: undefined })} />
          )}
          <IconButton icon="plus" label="Schedule a meeting" variant="solid" onPress={openForm} />
        </>
      }
    >
      <MonthView
        selectedDate={selectedDate}
        agendas={agendas}
        onSelectDate={(date) => navigation.setParams({ date })}
      />
      <Section title={format.relativeDate(selectedDate)}>
        <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />}>
          {() => selectedAgenda && <AgendaList agenda={selectedAgenda} onSchedule={openForm} />}
        </QueryView>
      </Section>
    </Screen>
  );
}
