import { useListRequests, type PayrollRun } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../../components';
import { ACCESS } from '../../../constants/access';
import { useAccess, useFormat } from '../../../hooks';

/** What a draft leaves out: an earlier draft's figures, and overtime that nobody has decided. */
export function DraftNotices({ run: { month, earlierDraftMonth } }: { run: PayrollRun }) {
  const navigation = useNavigation();
  const format = useFormat();
  const overtimeQuery = useListRequests(
    { scope: 'team', kind: 'overtime', status: 'pending', order: 'oldest' },
    { query: { enabled: useAccess(ACCESS.leave) } },
  );
  const hasUndecidedOvertime = overtimeQuery.data?.results.some(
    ({ overtime, startDate }) => overtime?.compensation === 'cash' && startDate.slice(0, 7) <= month,
  );
  return (
    <>
      {earlierDraftMonth && (
        <Notice
          tone="warning"
          message={`${format.month(earlierDraftMonth)} is still a draft. Until it is posted, its overtime also shows here and its gratuity is not in the totals to date.`}
        />
      )}
      {hasUndecidedOvertime && (
        <Notice
          tone="warning"
          message="Overtime that is waiting for a decision is not in this draft."
          action={{
            label: 'Decide',
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Requests', params: { scope: 'team' } }, { pop: true }),
          }}
        />
      )}
    </>
  );
}
