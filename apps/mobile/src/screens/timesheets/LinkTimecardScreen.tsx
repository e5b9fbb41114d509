import { linkTimecard, type TimecardReport } from '@crewfold/api-client';

import { DetailSection, ImportScreen, Notice, Row, RowGroup, Section } from '../../components';
import { TIMESHEET_PATHS } from '../../constants/stalePaths';
import { useFormat, useTableImport } from '../../hooks';
import { formatCount, formatHours } from '../../utils/numbers';
import { describeWork } from './work';

function TimecardPreview({ report }: { report: TimecardReport }) {
  const { differingRowCount, skippedRowCount, firstNewEntries, createdCount } = report;
  const format = useFormat();
  return (
    <>
      {skippedRowCount > 0 && (
        <Notice message={`${formatCount(skippedRowCount, 'row')} without hours will not be imported.`} />
      )}
      {differingRowCount > 0 && (
        <Notice
          tone="warning"
          message={`Crewfold has other values for ${formatCount(differingRowCount, 'row')}. It keeps them, and writes them to its copy at the next sync.`}
        />
      )}
      {createdCount > 0 && (
        <Section title={createdCount > firstNewEntries.length ? 'First new rows' : 'New rows'}>
          <RowGroup>
            {firstNewEntries.map((entry, index) => {
              const { title, subtitle } = describeWork(entry, entry.note);
              return (
                <Row
                  key={index}
                  title={format.date(entry.date, 'weekday')}
                  subtitle={[title, subtitle].filter(Boolean).join(' · ')}
                  value={formatHours(entry.hours)}
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function LinkTimecardScreen() {
  const tableImport = useTableImport({ send: linkTimecard, invalidates: TIMESHEET_PATHS });
  return (
    <ImportScreen
      title="Link a spreadsheet"
      description="Crewfold keeps a copy and imports its rows. The file on your phone is not changed."
      tableImport={tableImport}
      submitLabel="Link this file"
      renderPreview={(report) => <TimecardPreview report={report} />}
    >
      <DetailSection
        title="Columns"
        items={[
          { label: 'Date', value: 'Required' },
          { label: 'Hours', hint: '7.5, 7,5 or 7:30', value: 'Required' },
          { label: 'Project, Task, Note', value: 'Optional' },
        ]}
      />
    </ImportScreen>
  );
}
