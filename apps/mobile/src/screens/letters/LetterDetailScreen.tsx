import { getLetterDocument, useGetLetter, type Letter } from '@crewfold/api-client';

import { Button, QueryView, Screen } from '../../components';
import { ACCESS } from '../../constants/access';
import { useAccess, useShareDownload, useSharePdf } from '../../hooks';
import type { LettersStackParamList } from '../../navigation/LettersStack';
import type { DomainScreenProps } from '../../navigation/types';
import { LetterArchiver } from './LetterArchiver';
import { LetterPage } from './LetterPage';

/** Shares the filed PDF, so that every copy of a letter is the same file. Until one is filed, the phone prints it. */
function ShareLetterButton({ letter: { id, pdfPath, reference } }: { letter: Letter }) {
  const download = useShareDownload();
  const printing = useSharePdf({ getDocument: () => getLetterDocument(id) });
  return (
    <Button
      icon="share-variant-outline"
      label="Share PDF"
      isLoading={download.isPending || printing.isPending}
      onPress={() => (pdfPath ? download.mutate({ path: pdfPath, name: `${reference}.pdf` }) : printing.mutate())}
    />
  );
}

export function LetterDetailScreen({ route }: DomainScreenProps<LettersStackParamList, 'LetterDetail'>) {
  const { id } = route.params;
  const query = useGetLetter(id);
  const canIssue = useAccess(ACCESS.issueLetters);
  return (
    <Screen title="Letter" onRefresh={query.refetch} footer={query.data && <ShareLetterButton letter={query.data} />}>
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
