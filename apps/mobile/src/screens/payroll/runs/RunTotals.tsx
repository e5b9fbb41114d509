import type { PayrollRun } from '@crewfold/api-client';
import { StyleSheet } from 'react-native';

import { Gradient, Hero } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks';
import { formatEmployeeCount } from '../payrollText';
import { buildRunHero } from './runHero';

/** Goes in a list's header. Pinned as the screen's hero, it would leave a small phone no room for rows. */
export function RunTotals({ run }: { run: PayrollRun }) {
  const format = useFormat();
  return (
    <Gradient style={styles.card}>
      <Hero {...buildRunHero(`Net pay · ${formatEmployeeCount(run.payslipCount)}`, run, format)} />
    </Gradient>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.lg, borderRadius: radius.card } });
