import { getLetterDocument, uploadLetterPdf } from '@crewfold/api-client';
import { useEffect } from 'react';

import { Notice } from '../../components';
import { useApiAction } from '../../hooks';
import { useServices } from '../../services';

/** Prints a letter that has no stored PDF yet, and uploads it. It shows nothing unless that fails. */
export function LetterArchiver({ letterId }: { letterId: string }) {
  const { documents, files, haptics } = useServices();
  const { mutate: archivePdf, isError } = useApiAction({
    send: async () => {
      const { html, fileName } = await getLetterDocument(letterId);
      const pdf = await documents.printToPdf({ html, name: fileName });
      try {
        await uploadLetterPdf(letterId, { file: await files.createUploadPart(pdf) });
      } finally {
        await files.deleteFile(pdf);
      }
    },
    invalidates: ['/letters'],
    onError: haptics.notifyError,
  });

  useEffect(() => archivePdf(), [archivePdf]);

  return isError ? (
    <Notice
      tone="warning"
      message="The letter is issued, but its PDF copy is not filed yet."
      action={{ label: 'Retry', onPress: archivePdf }}
    />
  ) : null;
}
