import { importEmployees, type EmployeeImportReport } from '@crewfold/api-client';
import { ActivityIndicator } from 'react-native-paper';

import { ImportScreen, Row, RowGroup, Section, Text, type RowProps } from '../../components';
import { PEOPLE_PATHS } from '../../constants/stalePaths';
import { useFormat, useShareDownload, useTableImport } from '../../hooks';
import type { PeopleImportStackParamList } from '../../navigation/PeopleImportStack';
import type { DomainScreenProps } from '../../navigation/types';
import { formatNumber } from '../../utils/numbers';

const LOGINS_ROW = {
  icon: 'key-outline',
  accent: 'warning',
  title: 'Issue logins',
  subtitle: 'One-time passwords for everyone without a login',
} as const;

function DownloadRow({ path, ...rowProps }: RowProps & { path: string }) {
  const share = useShareDownload();
  return (
    <Row
      {...rowProps}
      trailing={share.isPending ? <ActivityIndicator size="small" aria-label="Downloading" /> : undefined}
      onPress={() => share.isPending || share.mutate({ path, name: 'people.xlsx' })}
    />
  );
}

function SampleSection({ report, isNew }: { report: EmployeeImportReport; isNew: boolean }) {
  const format = useFormat();
  const rows = report.sampleRows.filter((row) => row.isNew === isNew);
  const hiddenCount = (isNew ? report.createdCount : report.updatedCount) - rows.length;
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={isNew ? 'New people' : 'Changes'}>
      <RowGroup>
        {rows.map((row) => (
          <Row
            key={row.employeeNumber}
            avatarName={row.name}
            title={row.name}
            subtitle={
              isNew
                ? `${row.employeeNumber} · ${row.department} · ${format.money(row.monthlyBasic)}\nFrom ${format.date(row.joinDate)}`
                : `${row.employeeNumber} · ${row.changedColumns.join(', ')}`
            }
          />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <Text variant="caption" isCentered>
          And {formatNumber(hiddenCount)} more
        </Text>
      )}
    </Section>
  );
}

export function ImportPeopleScreen({ navigation }: DomainScreenProps<PeopleImportStackParamList, 'ImportPeople'>) {
  const tableImport = useTableImport({
    send: importEmployees,
    invalidates: PEOPLE_PATHS,
  });
  return (
    <ImportScreen
      title="Import people"
      description="Each row needs an employee number, name, department, join date and monthly basic."
      tableImport={tableImport}
      renderPreview={(report) => (
        <>
          <SampleSection report={report} isNew={false} />
          <SampleSection report={report} isNew />
        </>
      )}
      renderNextSteps={() => (
        <RowGroup>
          <Row {...LOGINS_ROW} onPress={() => navigation.replace('OneTimeLogins')} />
        </RowGroup>
      )}
    >
      <Section title="Start from a file">
        <RowGroup>
          <DownloadRow
            icon="file-download-outline"
            accent="blue"
            title="Share the template"
            subtitle="Also has manager, bank account, opening leave and gratuity"
            path="/imports/employees/template"
          />
          <DownloadRow
            icon="table-arrow-right"
            accent="teal"
            title="Export current people"
            subtitle="Edit it and import it again. Rows are matched by employee number."
            path="/exports/employees"
          />
        </RowGroup>
      </Section>
      <Section title="After importing">
        <RowGroup>
          <Row {...LOGINS_ROW} onPress={() => navigation.navigate('OneTimeLogins')} />
        </RowGroup>
      </Section>
    </ImportScreen>
  );
}
