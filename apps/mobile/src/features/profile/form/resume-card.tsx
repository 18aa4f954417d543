import type { ReactElement } from 'react';
import type { ResumeDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { IconTile } from '@/components/icon-tile';
import { AdaptiveRow, Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress';
import { Text } from '@/components/text';
import { FileField } from '@/features/uploads/file-field';
import { formatFileSize } from '@/lib/format-number';
import { joinDetails } from '@/lib/labels';
import { MAX_RESUME_MEGABYTES, type ResumeUpload } from './use-resume-upload';

function FileName({ children }: { children: string }): ReactElement {
  return (
    <Text variant="subheading" numberOfLines={1} ellipsizeMode="middle">
      {children}
    </Text>
  );
}

function PendingResume({ fileName, sentFraction }: NonNullable<ResumeUpload['pending']>): ReactElement {
  const percent = Math.floor(sentFraction * 100);
  return (
    <Row gap="md">
      <IconTile icon="cloud-upload-outline" size={44} />
      <Column flex gap="xs">
        <FileName>{fileName}</FileName>
        <ProgressBar label="Résumé upload" value={percent} />
        <Text variant="caption" color="textSecondary">
          {percent < 100 ? `Uploading · ${percent}%` : 'Reading your résumé…'}
        </Text>
      </Column>
    </Row>
  );
}

function StoredResume({ resume, onReplace }: { resume: ResumeDto; onReplace: () => void }): ReactElement {
  return (
    <AdaptiveRow>
      <Row flex gap="md">
        <IconTile icon="document-text-outline" tone="success" size={44} />
        <Column flex gap="xxs">
          <FileName>{resume.fileName}</FileName>
          <IconText icon="checkmark-circle" color="success">
            {joinDetails('Uploaded', formatFileSize(resume.sizeBytes))}
          </IconText>
        </Column>
      </Row>
      <Button variant="link" label="Replace" accessibilityLabel="Replace résumé" requiresNetwork onPress={onReplace} />
    </AdaptiveRow>
  );
}

function MissingResume({ onUpload }: { onUpload: () => void }): ReactElement {
  return (
    <>
      <Row gap="md">
        <IconTile icon="document-text-outline" tone="hero" size={44} />
        <Column flex gap="xxs">
          <Text variant="subheading">Add your résumé</Text>
          <Text variant="caption" color="textSecondary">
            PDF, up to {MAX_RESUME_MEGABYTES} MB. Shared only when you apply.
          </Text>
        </Column>
      </Row>
      <Button
        variant="secondary"
        size="medium"
        icon="cloud-upload-outline"
        label="Upload résumé"
        requiresNetwork
        onPress={onUpload}
      />
    </>
  );
}

export function ResumeCard({
  resume,
  upload: { chooser, pending, error },
}: {
  resume: ResumeDto | null;
  upload: ResumeUpload;
}): ReactElement {
  return (
    <FileField label="Résumé" chooser={chooser} error={error}>
      <Card>
        {pending && <PendingResume {...pending} />}
        {!pending &&
          (resume ? (
            <StoredResume resume={resume} onReplace={chooser.chooseFile} />
          ) : (
            <MissingResume onUpload={chooser.chooseFile} />
          ))}
      </Card>
    </FileField>
  );
}
