import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { useAdapters } from '@/adapters/adapters';
import { FILE_TRANSFER_TIMEOUT_MS } from './http-client';

interface FileDownload {
  name: string;
  mimeType: string;
  /** A generated API function, called with the options that make it return bytes. */
  request: (options: AxiosRequestConfig) => Promise<unknown>;
}

/** Downloads a file with the session token, then opens it with the system. */
export function useFileDownload(): UseMutationResult<void, Error, FileDownload> {
  const { fileViewer } = useAdapters();
  return useMutation({
    async mutationFn({ name, mimeType, request }: FileDownload) {
      const content = (await request({
        responseType: 'arraybuffer',
        timeout: FILE_TRANSFER_TIMEOUT_MS,
      })) as ArrayBuffer;
      await fileViewer.open({ name, mimeType, content });
    },
    meta: { skipsInvalidation: true },
  });
}
