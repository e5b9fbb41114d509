import type { ImportReport } from '@crewfold/api-client';
import { useState } from 'react';

import { useServices, type LocalFile } from '../services';
import { useApiAction } from './useApiAction';

export interface TableImportOptions<Report extends ImportReport> {
  /** The generated function of an import route. */
  send: (body: { file: Blob; dryRun: boolean }) => Promise<Report>;
  invalidates: readonly string[];
  onImported?: (report: Report) => void;
}

export type TableImport<Report extends ImportReport> = ReturnType<typeof useTableImport<Report>>;

/** Picks a spreadsheet, previews it with a dry run, and imports it. `ImportScreen` renders the result. */
export function useTableImport<Report extends ImportReport>(options: TableImportOptions<Report>) {
  const { documents, files, haptics } = useServices();
  const [file, setFile] = useState<LocalFile | null>(null);

  async function sendFile(pickedFile: LocalFile, dryRun: boolean) {
    return options.send({ file: await files.createUploadPart(pickedFile), dryRun });
  }

  const preview = useApiAction({
    send: (pickedFile: LocalFile) => sendFile(pickedFile, true),
    onError: haptics.notifyError,
  });
  const commit = useApiAction({
    send: (pickedFile: LocalFile) => sendFile(pickedFile, false),
    invalidates: options.invalidates,
    onSuccess: (report) => {
      haptics.notifySuccess();
      options.onImported?.(report);
    },
    onError: haptics.notifyError,
  });
  const pick = useApiAction({
    send: () => documents.pickSpreadsheet(),
    onSuccess: (pickedFile) => {
      if (pickedFile) {
        setFile(pickedFile);
        commit.reset();
        preview.mutate(pickedFile);
      }
    },
  });

  return {
    file,
    previewReport: preview.data,
    previewError: preview.error,
    importedReport: commit.data,
    importError: commit.error,
    isImporting: commit.isPending,
    pickFile: () => pick.mutate(),
    retryPreview: () => file && preview.mutate(file),
    importFile: () => file && commit.mutate(file),
  };
}
