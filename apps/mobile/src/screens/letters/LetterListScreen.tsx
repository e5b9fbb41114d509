import { getListLettersQueryKey, listLetters, type Letter, type LetterTemplate } from '@crewfold/api-client';
import { useState } from 'react';

import { FilterChips, IconButton, PagedList, Row, Screen, SearchField } from '../../components';
import { ACCESS } from '../../constants/access';
import { useAccess, useFormat, usePagedQuery } from '../../hooks';
import type { LettersStackParamList } from '../../navigation/LettersStack';
import type { DomainScreenProps } from '../../navigation/types';
import { LETTER_TEMPLATES, TEMPLATE_OPTIONS } from './letterTemplates';

const FILTER_OPTIONS = [{ value: undefined, label: 'All' }, ...TEMPLATE_OPTIONS];

export function LetterListScreen({ navigation, route }: DomainScreenProps<LettersStackParamList, 'LetterList'>) {
  const employee = route.params?.employee;
  const format = useFormat();
  const canIssue = useAccess(ACCESS.issueLetters);
  const [search, setSearch] = useState('');
  const [template, setTemplate] = useState<LetterTemplate>();
  const params = { search, template, employeeId: employee?.id };
  const query = usePagedQuery(getListLettersQueryKey(params), (cursor, signal) =>
    listLetters({ ...params, cursor }, signal),
  );
  const listsEveryone = canIssue && !employee;
  const openForm = () => navigation.navigate('LetterForm', { employee });

  function renderLetter(letter: Letter) {
    const { label, icon, accent } = LETTER_TEMPLATES[letter.template];
    const issueDate = format.date(format.dateOf(letter.issuedAt));
    return (
      <Row
        icon={icon}
        accent={accent}
        title={listsEveryone ? letter.employeeName : letter.content.title}
        subtitle={`${listsEveryone ? label : letter.reference} · ${issueDate}`}
        onPress={() => navigation.navigate('LetterDetail', { id: letter.id })}
      />
    );
  }

  return (
    <Screen
      title="Letters"
      subtitle={employee?.name}
      isScrollable={false}
      actions={canIssue && <IconButton icon="plus" label="New letter" variant="solid" onPress={openForm} />}
      toolbar={
        listsEveryone && (
          <>
            <SearchField label="Search by name or reference" onSearch={setSearch} />
            <FilterChips label="Kind of letter" options={FILTER_OPTIONS} value={template} onChange={setTemplate} />
          </>
        )
      }
    >
      <PagedList
        query={query}
        isFiltered={search !== '' || template !== undefined}
        renderItem={renderLetter}
        empty={{
          icon: 'file-certificate-outline',
          accent: 'pink',
          title: 'No letters yet',
          message: canIssue
            ? 'Thank someone, name an employee of the month, or certify their experience.'
            : 'Letters and certificates from HR appear here. Ask HR if you need an experience certificate.',
          action: canIssue ? { label: 'Write a letter', icon: 'plus', onPress: openForm } : undefined,
        }}
      />
    </Screen>
  );
}
