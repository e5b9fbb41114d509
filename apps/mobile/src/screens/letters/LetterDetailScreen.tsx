import { getLetterDocument, useGetLetter } from '@crewfold/api-client';

import { Button, QueryView, Screen } from '../../components';
import { ACCESS } from '../../constants/access';
import { useAccess, useSharePdf } from '../../hooks';
import type { LettersStackParamList } from '../../navigation/LettersStack';
import type { DomainScreenProps } from '../../navigation/types';
import { LetterArchiver } from './LetterArchiver';
import { LetterPage } from './LetterPage';

export function LetterDetailScreen({ route }: DomainScreenProps<LettersStackParamList, 'LetterDetail'>) {
  const { id } = route.params;
  const query = useGetLetter(id);
  const canIssue = useAccess(ACCESS.issueLetters);
  const share = useSharePdf({ getDocument: () => getLetterDocument(id) });
  return (
    <Screen
      title="Letter"
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button icon="share-variant-outline" label="Share PDF" isLoading={share.isPending} onPress={share.mutate} />
        )
      }
    >
      <QueryView query={query}>
        {(letter) => (
          <>
            {canIssue && !letter.pdfPath && <LetterArchiver key={letter.id} letterId={letter.id} />}
            <LetterPage template={letter.template} content={letter.content} reference={letter.reference} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
