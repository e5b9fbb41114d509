import { useState } from 'react';

import { SegmentedControl, toOptions } from '../../components';
import { ACCESS } from '../../constants/access';
import { useAccess } from '../../hooks';
import type { TimesheetsStackParamList } from '../../navigation/TimesheetsStack';
import type { DomainScreenProps } from '../../navigation/types';
import { OwnHoursPanel } from './components/OwnHoursPanel';
import { TeamPanel } from './components/TeamPanel';
import { TimecardPanel } from './components/TimecardPanel';
import { useOfflineChoices } from './hooks/useOfflineChoices';

const SEGMENT_LABELS = { own: 'My hours', team: 'Team', timecard: 'Timecard' };

export function TimesheetScreen({ navigation }: DomainScreenProps<TimesheetsStackParamList, 'TimesheetHome'>) {
  useOfflineChoices();
  const isManager = useAccess(ACCESS.groupTimesheets);
  const [segment, setSegment] = useState<keyof typeof SEGMENT_LABELS>('own');
  const segments = toOptions(SEGMENT_LABELS).filter(({ value }) => value !== 'team' || isManager);
  const toolbar = <SegmentedControl options={segments} value={segment} onChange={setSegment} />;

  switch (segment) {
    case 'own':
      return (
        <OwnHoursPanel toolbar={toolbar} onLogHours={(date, work) => navigation.navigate('LogHours', { date, work })} />
      );
    case 'team':
      return (
        <TeamPanel
          toolbar={toolbar}
          onLogHours={() => navigation.navigate('GroupTimesheet')}
          onOpenMember={({ id, name }, date) => navigation.navigate('MemberTimesheet', { employeeId: id, name, date })}
        />
      );
    case 'timecard':
      return <TimecardPanel toolbar={toolbar} onLink={() => navigation.navigate('LinkTimecard')} />;
  }
}
