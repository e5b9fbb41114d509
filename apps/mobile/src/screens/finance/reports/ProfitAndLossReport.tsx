import type { ProfitAndLoss, ReportRow } from '@crewfold/api-client';
import { StyleSheet } from 'react-native';

import { Card, DetailRow, Icon, Row, RowGroup, Section, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { CostChart } from './CostChart';
import { MonthlyChart } from './MonthlyChart';

interface ProfitAndLossReportProps {
  report: ProfitAndLoss;
  periodText: string;
  onOpenAccount: (row: ReportRow) => void;
}

export function ProfitAndLossReport({ report, periodText, onOpenAccount }: ProfitAndLossReportProps) {
  const format = useFormat();
  const isLoss = report.netProfit < 0;
  const sections = [
    { type: 'income', title: 'Income', total: report.totalIncome },
    { type: 'expense', title: 'Costs', total: report.totalCosts },
  ];
  return (
    <>
      <Card style={styles.headline}>
        <Text variant="label">{isLoss ? 'Net loss' : 'Net profit'}</Text>
        <Text variant="display" color={isLoss ? 'error' : 'success'} numberOfLines={1} adjustsFontSizeToFit>
          {format.money(Math.abs(report.netProfit))}
        </Text>
        <Text variant="caption">{periodText}</Text>
      </Card>
      <MonthlyChart months={report.months} />
      <CostChart rows={report.rows} />
      {sections.map(({ type, title, total }) => (
        <Section key={type} title={title}>
          <RowGroup>
            {report.rows
              .filter((row) => row.type === type)
              .map((row) => (
                <Row
                  key={row.accountId}
                  title={row.name}
                  value={format.amount(row.amount)}
                  trailing={<Icon name="chevron-right" color="textSecondary" />}
                  onPress={() => onOpenAccount(row)}
                />
              ))}
            <DetailRow label={`Total ${title.toLowerCase()}`} value={format.money(total)} isTotal />
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ headline: { gap: 2 } });
