import type { PayrollRun } from '@crewfold/api-client';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Gradient, Hero } from '../../../components';
import { radius, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks';
import { formatEmployeeCount } from '../payrollText';
import { buildRunHero } from './runHero';

/** In dp at the default text size. */
const MIN_HEIGHT_FOR_PINNED_TOTALS = 760;

/** Whether a run's totals fit in the screen's pinned hero and still leave room for rows. */
export function useHasPinnedTotals(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_HEIGHT_FOR_PINNED_TOTALS;
}

/** The totals as a card that scrolls with the list, for a screen that cannot pin them. */
export function RunTotals({ run }: { run: PayrollRun }) {
  const format = useFormat();
  return (
    <Gradient style={styles.card}>
      <Hero {...buildRunHero(`Net pay · ${formatEmployeeCount(run.payslipCount)}`, run, format)} />
    </Gradient>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.lg, borderRadius: radius.card } });
