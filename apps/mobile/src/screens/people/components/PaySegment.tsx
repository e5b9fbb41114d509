import { getListPayRatesQueryKey, listPayRates, type Employee } from '@crewfold/api-client';

import { Button, DetailSection, ListFooter, ListPlaceholder, Row, RowGroup, Section } from '../../../components';
import { useDisclosure, useFormat, usePagedQuery } from '../../../hooks';
import { BankDetailsSheet } from './BankDetailsSheet';
import { PayChangeSheet } from './PayChangeSheet';

function PayRates({ employeeId }: { employeeId: string }) {
  const format = useFormat();
  const query = usePagedQuery(getListPayRatesQueryKey(employeeId), (cursor, signal) =>
    listPayRates(employeeId, { cursor }, signal),
  );
  const currentMonth = format.currentMonth();
  if (query.items.length === 0) {
    const empty = { icon: 'cash', title: 'No pay set', message: 'Payroll pays nothing until you set it.' } as const;
    return <ListPlaceholder query={query} empty={empty} />;
  }
  return (
    <>
      <RowGroup>
        {query.items.map(({ id, effectiveMonth, monthlyBasic, monthlyAllowances }) => (
          <Row
            key={id}
            title={`From ${format.month(effectiveMonth)}`}
            subtitle={
              monthlyAllowances
                ? `${format.amount(monthlyBasic)} + ${format.amount(monthlyAllowances)} allowances`
                : 'Basic only'
            }
            value={format.amount(monthlyBasic + monthlyAllowances)}
            status={effectiveMonth > currentMonth ? { label: 'Scheduled', accent: 'blue' } : null}
          />
        ))}
      </RowGroup>
      <ListFooter query={query} />
      {query.hasNextPage && <Button variant="text" label="Show earlier" onPress={query.loadNextPage} />}
    </>
  );
}

export function PaySegment({ employee }: { employee: Employee }) {
  const { monthlyBasic, monthlyAllowances, iban, openingGratuity } = employee;
  const format = useFormat();
  const paySheet = useDisclosure();
  const bankSheet = useDisclosure();
  return (
    <>
      <Section title="Monthly pay" action={{ label: 'Change pay', onPress: paySheet.open }}>
        <DetailSection
          items={[
            { label: 'Basic', value: format.money(monthlyBasic) },
            { label: 'Allowances', value: format.money(monthlyAllowances) },
            { label: 'Total', value: format.money(monthlyBasic + monthlyAllowances), isTotal: true },
          ]}
        />
      </Section>
      <Section title="Bank and gratuity" action={{ label: 'Edit', onPress: bankSheet.open }}>
        <DetailSection
          items={[
            { label: 'IBAN', value: iban.match(/.{1,4}/g)?.join(' ') ?? 'Not added' },
            { label: 'Opening gratuity', value: format.money(openingGratuity) },
          ]}
        />
      </Section>
      <Section title="Pay history">
        <PayRates employeeId={employee.id} />
      </Section>
      <PayChangeSheet employee={employee} isOpen={paySheet.isOpen} onClose={paySheet.close} />
      <BankDetailsSheet employee={employee} isOpen={bankSheet.isOpen} onClose={bankSheet.close} />
    </>
  );
}
