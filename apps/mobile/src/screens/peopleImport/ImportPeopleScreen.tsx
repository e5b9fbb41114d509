import { importEmployees, type EmployeeImportReport } from '@crewfold/api-client';
import { ActivityIndicator } from 'react-native-paper';

import { ImportScreen, Row, RowGroup, Section, Text, type RowProps } from '../../components';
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

function SampleRows({ report: { sampleRows, createdCount, updatedCount } }: { report: EmployeeImportReport }) {
  const format = useFormat();
  const hiddenCount = createdCount + updatedCount - sampleRows.length;
  if (sampleRows.length === 0) {
    return null;
  }
  return (
    <Section title="What will be saved">
      <RowGroup>
        {sampleRows.map((row) => (
          <Row
            key={row.employeeNumber}
            avatarName={row.name}
            title={row.name}
            subtitle={[
              `${row.employeeNumber} · ${row.department}`,
              row.isNew
                ? `From ${format.date(row.joinDate)} · ${format.money(row.monthlyBasic)}`
                : row.changedColumns.join(', '),
            ].join('\n')}
            status={row.isNew ? { label: 'New', accent: 'success' } : { label: 'Changed', accent: 'primary' }}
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
    invalidates: ['/employees', '/directory', '/leave', '/one-time-logins', '/home', '/me'],
  });
  return (
    <ImportScreen
      title="Import people"
      description="Each row needs an employee number, name, department, join date and monthly basic. You see a preview before anything is saved."
      tableImport={tableImport}
      renderPreview={(report) => <SampleRows report={report} />}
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
