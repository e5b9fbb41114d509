import { getListPayslipsQueryKey, listPayslips, useGetGratuityBalance } from '@crewfold/api-client';

import { PagedList, Row, Screen } from '../../../components';
import { useFormat, usePagedQuery } from '../../../hooks';
import type { PayrollStackParamList } from '../../../navigation/PayrollStack';
import type { DomainScreenProps } from '../../../navigation/types';
import { formatMonthName } from '../../../utils/dates';
import { summarisePayslip } from '../payrollText';

export function PayslipListScreen({ navigation }: DomainScreenProps<PayrollStackParamList, 'PayslipList'>) {
  const format = useFormat();
  const query = usePagedQuery(getListPayslipsQueryKey(), (cursor, signal) => listPayslips({ cursor }, signal));
  const gratuityQuery = useGetGratuityBalance();
  const gratuity = gratuityQuery.data;
  const latest = query.items[0];
  const isEmpty = query.isLoaded && !latest;
  const gratuityFigure = { label: 'Gratuity to date', value: gratuity && format.money(gratuity.toDate) };
  const payHero = {
    label: latest ? `Net pay · ${format.month(latest.month)}` : 'Net pay',
    value: latest && format.money(latest.net),
    figures: [gratuityFigure],
  };

  return (
    <Screen title="Payslips" isScrollable={false} hero={isEmpty ? gratuityFigure : payHero}>
      <PagedList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), gratuityQuery.refetch()]) }}
        getGroupTitle={(payslip) => payslip.month.slice(0, 4)}
        renderItem={(payslip) => (
          <Row
            icon="cash-multiple"
            accent="teal"
            title={formatMonthName(payslip.month)}
            subtitle={summarisePayslip(payslip, format)}
            value={format.amount(payslip.net)}
            onPress={() => navigation.navigate('PayslipDetail', { id: payslip.id })}
          />
        )}
        empty={{
          icon: 'cash-multiple',
          title: 'No payslips yet',
          message: "You'll be told here when HR posts your first month.",
        }}
      />
    </Screen>
  );
}
