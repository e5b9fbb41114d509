import type { ImportReport } from '@crewfold/api-client';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatCount, formatNumber } from '../../utils/numbers';
import { Notice } from '../feedback/Notice';
import { Card, RowGroup } from '../layout/Card';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { Text } from '../primitives/Text';

function CellErrors({ report: { errorCount, cellErrors } }: { report: ImportReport }) {
  return (
    <>
      <Notice tone="error" message="Nothing can be imported yet. Fix these in your file, then choose it again." />
      <Section title={`${formatCount(errorCount, 'problem')} to fix`}>
        <RowGroup>
          {cellErrors.map(({ row, column, message }, index) => (
            <Row key={index} title={`Row ${row} · ${column}`} subtitle={message} />
          ))}
        </RowGroup>
        {errorCount > cellErrors.length && (
          <Text variant="caption" isCentered>
            These are the first {cellErrors.length}.
          </Text>
        )}
      </Section>
    </>
  );
}

function Counts({ report }: { report: ImportReport }) {
  const counts = [
    { label: 'New', count: report.createdCount, color: 'success' },
    { label: 'Changed', count: report.updatedCount, color: 'primary' },
    { label: 'Unchanged', count: report.unchangedCount, color: 'text' },
  ] as const;
  return (
    <Card style={styles.counts}>
      {counts.map(({ label, count, color }) => (
        <View key={label} accessible style={styles.count}>
          <Text variant="display" color={count > 0 ? color : 'textSecondary'} isTabular>
            {formatNumber(count)}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </Card>
  );
}

interface ImportPreviewProps {
  report: ImportReport;
  /** False for a file that is kept even when it changes no record. */
  needsChanges: boolean;
}

/** The result of a dry run: its errors by row and column, or what the import would do. */
export function ImportPreview({ report, needsChanges }: ImportPreviewProps) {
  if (report.errorCount > 0) {
    return <CellErrors report={report} />;
  }
  if (needsChanges && report.rowCount === 0) {
    return <Notice tone="warning" message="This file has no rows under its header. Add some, then choose it again." />;
  }
  return (
    <>
      <Counts report={report} />
      {needsChanges && report.unchangedCount === report.rowCount && (
        <Notice tone="success" message="Everything in this file is already up to date." />
      )}
      {report.ignoredColumns.length > 0 && (
        <Notice tone="warning" message={`Columns that will be left out: ${report.ignoredColumns.join(', ')}.`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  count: { flexGrow: 1, alignItems: 'center' },
});
