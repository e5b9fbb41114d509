import { downloadFile } from '@crewfold/api-client';

import { useServices } from '../services';
import { useApiAction } from './useApiAction';

interface DownloadRequest {
  path: string;
  params?: object;
  /** Used when the server does not name the file. It includes the extension. */
  name: string;
}

/** Downloads an export and opens the share sheet: `share.mutate({ path: '/exports/employees', name: 'people.xlsx' })`. */
export function useShareDownload() {
  const { documents } = useServices();
  return useApiAction({
    send: async ({ path, params, name }: DownloadRequest) => {
      const download = await downloadFile(path, params);
      await documents.shareFile(await documents.saveBytes({ ...download, name: download.name ?? name }));
    },
  });
}
