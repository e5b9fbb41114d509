import { toApiError, type ImportReport } from '@crewfold/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { TableImport } from '../../hooks/useTableImport';
import { formatCount, formatNumber } from '../../utils/numbers';
import { EmptyState } from '../feedback/EmptyState';
import { Notice } from '../feedback/Notice';
import { SkeletonRows } from '../feedback/Skeleton';
import { RowGroup } from '../layout/Card';
import { IdentityCard } from '../layout/IdentityCard';
import { Row } from '../layout/Row';
import { Screen } from '../layout/Screen';
import { Button } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import { ImportPreview } from './ImportPreview';

const FILE_REFUSAL_STATUSES = [400, 413, 422];

interface ImportScreenProps<Report extends ImportReport> {
  title: string;
  /** Says what the file should hold. */
  description: string;
  tableImport: TableImport<Report>;
  /** Shown until a file is chosen, such as a template to download. */
  children?: ReactNode;
  /** Shown under the counts of a file without errors, such as its first rows. */
  renderPreview?: (report: Report) => ReactNode;
  /** Shown after the import, such as a next step. */
  renderNextSteps?: (report: Report) => ReactNode;
  /** Replaces "Import 12 rows", and allows submitting a file that changes no record. */
  submitLabel?: string;
}

function describeResult({ createdCount, updatedCount, unchangedCount }: ImportReport): string {
  const counts = Object.entries({ added: createdCount, changed: updatedCount, unchanged: unchangedCount });
  const parts = counts.filter(([, count]) => count > 0).map(([label, count]) => `${formatNumber(count)} ${label}`);
  return parts.join(' · ') || 'Your file is saved.';
}

function PreviewError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { status, message } = toApiError(error);
  const isFileRefused = FILE_REFUSAL_STATUSES.some((refusalStatus) => refusalStatus === status);
  return (
    <Notice tone="error" message={message} action={isFileRefused ? undefined : { label: 'Retry', onPress: onRetry }} />
  );
}

function ImportFooter({
  tableImport,
  submitLabel,
}: Pick<ImportScreenProps<ImportReport>, 'tableImport' | 'submitLabel'>) {
  const { file, previewReport: report, importError, isImporting, importFile, pickFile } = tableImport;
  const changeCount = report ? report.createdCount + report.updatedCount : 0;
  const canImport = report?.errorCount === 0 && (changeCount > 0 || submitLabel !== undefined);
  if (!canImport) {
    return (
      <Button icon="file-upload-outline" label={file ? 'Choose another file' : 'Choose a file'} onPress={pickFile} />
    );
  }
  return (
    <>
      {importError ? <Notice tone="error" message={toApiError(importError).message} /> : null}
      <Button
        label={submitLabel ?? `Import ${formatCount(changeCount, 'row')}`}
        isLoading={isImporting}
        onPress={importFile}
      />
    </>
  );
}

/** The steps of every import: choose a file, read its preview, and import all of it or nothing. */
export function ImportScreen<Report extends ImportReport>(props: ImportScreenProps<Report>) {
  const { title, description, tableImport, children, renderPreview, renderNextSteps, submitLabel } = props;
  const { file, previewReport, previewError, importedReport } = tableImport;
  const navigation = useNavigation();

  if (importedReport) {
    return (
      <Screen title={title} footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <EmptyState
          icon="check-circle-outline"
          accent="success"
          title="Imported"
          message={describeResult(importedReport)}
        />
        {renderNextSteps?.(importedReport)}
      </Screen>
    );
  }
  const footer = <ImportFooter tableImport={tableImport} submitLabel={submitLabel} />;
  if (!file) {
    return (
      <Screen title={title} footer={footer}>
        <IdentityCard icon="file-table-outline" accent="success" title="From Excel or CSV" subtitle={description} />
        {children}
      </Screen>
    );
  }
  const isChecking = !previewReport && !previewError;
  const rowCount = previewReport ? formatCount(previewReport.rowCount, 'row') : 'Not imported';
  return (
    <Screen title={title} footer={footer}>
      <RowGroup>
        <Row
          icon="file-table-outline"
          accent="success"
          title={file.name}
          subtitle={isChecking ? 'Checking…' : rowCount}
          action={
            <IconButton
              icon="file-replace-outline"
              label="Change the file"
              isDisabled={tableImport.isImporting}
              onPress={tableImport.pickFile}
            />
          }
        />
      </RowGroup>
      {isChecking && <SkeletonRows rowCount={3} />}
      {previewError ? <PreviewError error={previewError} onRetry={tableImport.retryPreview} /> : null}
      {previewReport && <ImportPreview report={previewReport} needsChanges={submitLabel === undefined} />}
      {previewReport?.errorCount === 0 && renderPreview?.(previewReport)}
    </Screen>
  );
}
