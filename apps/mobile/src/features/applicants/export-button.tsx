import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { exportApplicants } from '@/api/generated/applicants';
import { useFileDownload } from '@/api/use-file-download';
import { IconButton } from '@/components/icon-button';
import { MIN_TOUCH_SIZE, useTheme } from '@/theme';
import type { ApplicantListParams } from './applicant-filters';

// A file name holds 255 bytes, and a Devanagari letter takes three.
const MAX_FILE_TITLE_LENGTH = 60;

interface ExportButtonProps {
  jobId: string;
  jobTitle: string;
  params: ApplicantListParams;
  disabled: boolean;
}

export function ExportButton({ jobId, jobTitle, params, disabled }: ExportButtonProps): ReactElement {
  const { colors } = useTheme();
  const download = useFileDownload();

  function exportList(): void {
    const name = `${[...jobTitle].slice(0, MAX_FILE_TITLE_LENGTH).join('')} applicants.csv`;
    download.mutate({ name, mimeType: 'text/csv', request: (options) => exportApplicants(jobId, params, options) });
  }

  if (download.isPending)
    return <ActivityIndicator aria-label="Exporting" color={colors.primary} style={{ width: MIN_TOUCH_SIZE }} />;
  return (
    <IconButton icon="download-outline" label="Export CSV" requiresNetwork disabled={disabled} onPress={exportList} />
  );
}
