import type { AuditEntry } from '@crewfold/api-client';
import { useState } from 'react';

import { DetailSection, Notice, PagedList, Row, Sheet, Text } from '../../../components';
import { useDisclosure, useFormat, type PagedQuery } from '../../../hooks';
import { AUDIT_CATEGORIES, describeChanges } from '../auditChanges';

const SYSTEM_ACTOR_NAME = 'Crewfold';

function AuditEntryDetails({ entry }: { entry: AuditEntry }) {
  const format = useFormat();
  return (
    <>
      <DetailSection
        items={[
          { label: 'By', value: entry.actorName ?? SYSTEM_ACTOR_NAME },
          { label: 'When', value: format.dateTime(entry.createdAt) },
          ...describeChanges(entry, format),
        ]}
      />
      {entry.category === 'pay' && !entry.before && !entry.after && <Notice message="Only HR can see pay values." />}
    </>
  );
}

interface AuditEntryListProps {
  query: PagedQuery<AuditEntry>;
  /** False when every entry concerns the same person. */
  hasSubjects?: boolean;
  isFiltered?: boolean;
}

export function AuditEntryList({ query, hasSubjects = true, isFiltered }: AuditEntryListProps) {
  const format = useFormat();
  const sheet = useDisclosure();
  const [openEntry, setOpenEntry] = useState<AuditEntry>();
  return (
    <>
      <PagedList
        query={query}
        isFiltered={isFiltered}
        getGroupTitle={({ createdAt }) => format.relativeDate(format.dateOf(createdAt))}
        empty={{ icon: 'history', title: 'No changes yet', message: 'Each change appears here with who made it.' }}
        renderItem={(entry) => (
          <Row
            icon={AUDIT_CATEGORIES[entry.category].icon}
            accent={AUDIT_CATEGORIES[entry.category].accent}
            title={entry.action}
            subtitle={`${hasSubjects ? `${entry.subject}\n` : ''}By ${entry.actorName ?? SYSTEM_ACTOR_NAME}`}
            trailing={<Text variant="caption">{format.time(entry.createdAt)}</Text>}
            onPress={() => {
              setOpenEntry(entry);
              sheet.open();
            }}
          />
        )}
      />
      <Sheet title={openEntry?.action ?? ''} subtitle={openEntry?.subject} isOpen={sheet.isOpen} onClose={sheet.close}>
        {openEntry && <AuditEntryDetails entry={openEntry} />}
      </Sheet>
    </>
  );
}
