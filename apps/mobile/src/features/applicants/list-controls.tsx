import type { ReactElement } from 'react';
import { exportApplicants } from '@/api/generated/applicants';
import { useFileDownload } from '@/api/use-file-download';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { describeFilters, type ApplicantListParams } from './applicant-filters';

interface ListControlsProps {
  jobId: string;
  jobTitle: string;
  params: ApplicantListParams;
  canExport: boolean;
  onParamsChange: (params: ApplicantListParams) => void;
  onFilterPress: () => void;
}

const MAX_FILE_TITLE_LENGTH = 60;

export function ListControls({
  jobId,
  jobTitle,
  params,
  canExport,
  onParamsChange,
  onFilterPress,
}: ListControlsProps): ReactElement {
  const download = useFileDownload();
  const filters = describeFilters(params);

  function exportList(): void {
    // A file name holds 255 bytes, and a Devanagari letter takes three.
    const name = `${[...jobTitle].slice(0, MAX_FILE_TITLE_LENGTH).join('')} applicants.csv`;
    download.mutate({ name, mimeType: 'text/csv', request: (options) => exportApplicants(jobId, params, options) });
  }

  return (
    <>
      <Row justify="space-between" wrap>
        <Chip
          label={params.sort === 'date' ? 'Newest first' : 'Sort and filter'}
          icon="options-outline"
          onPress={onFilterPress}
        />
        {canExport && (
          <Button
            label="Export CSV"
            icon="download-outline"
            variant="link"
            size="small"
            requiresNetwork
            loading={download.isPending}
            onPress={exportList}
          />
        )}
      </Row>
      {filters.length > 0 && (
        <Row wrap>
          {filters.map(({ name, label }) => (
            <Tag
              key={name}
              label={label}
              size="large"
              trailingIcon="close"
              accessibilityLabel={`Remove filter ${label}`}
              onPress={() => onParamsChange({ ...params, [name]: undefined })}
            />
          ))}
        </Row>
      )}
    </>
  );
}
