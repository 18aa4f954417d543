import type { AxiosRequestConfig } from 'axios';
import type { ReactElement } from 'react';
import type { ResumeDto } from '@/api/generated/api.schemas';
import { useFileDownload } from '@/api/use-file-download';
import { Button } from '@/components/button';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { formatFileSize } from '@/lib/format-number';
import { joinDetails } from '@/lib/labels';

interface ResumeRowProps {
  resume: ResumeDto;
  request: (options: AxiosRequestConfig) => Promise<unknown>;
}

/** Downloads a résumé with `request` and opens it in the system viewer. */
export function ResumeRow({ resume, request }: ResumeRowProps): ReactElement {
  const download = useFileDownload();
  return (
    <ListRow
      title="Résumé"
      subtitle={joinDetails('PDF', formatFileSize(resume.sizeBytes))}
      leading={<IconTile icon="document-text-outline" />}
      trailing={
        <Button
          variant="link"
          label="Open"
          accessibilityLabel="Open résumé"
          trailingIcon="open-outline"
          requiresNetwork
          loading={download.isPending}
          onPress={() => download.mutate({ name: resume.fileName, mimeType: 'application/pdf', request })}
        />
      }
    />
  );
}
