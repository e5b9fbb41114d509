import { useServices, type LocalFile } from '../services';
import { useApiAction } from './useApiAction';

interface SharePdfOptions<Variables> {
  /** Resolves with the server's HTML and the name of the PDF. */
  getDocument: (variables: Variables) => Promise<{ html: string; fileName: string }>;
  /** Called when the share sheet has closed, whether or not the user sent the file. */
  onShared?: (file: LocalFile, variables: Variables) => void;
}

/** Prints a document as an A4 PDF and opens the share sheet: `useSharePdf({ getDocument: () => getPayslipDocument(id) })`. */
export function useSharePdf<Variables = void>({ getDocument, onShared }: SharePdfOptions<Variables>) {
  const { documents } = useServices();
  return useApiAction({
    send: async (variables: Variables) => {
      const { html, fileName } = await getDocument(variables);
      const file = await documents.printToPdf({ html, name: fileName });
      await documents.shareFile(file);
      return file;
    },
    onSuccess: onShared,
  });
}
