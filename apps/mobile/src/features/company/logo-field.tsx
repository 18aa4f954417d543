import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { CompanyAvatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress';
import { Text } from '@/components/text';
import { FileField } from '@/features/uploads/file-field';
import { useFileChooser } from '@/features/uploads/use-file-chooser';
import type { CompanyEditor } from './use-company-editor';

const MAX_LOGO_MEGABYTES = 10;
const PREVIEW_SIZE = 64;

export function LogoField({ editor: { form, logoSentFraction } }: { editor: CompanyEditor }): ReactElement {
  const {
    field: { value: logo, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'logo' });
  const name = useWatch({ control: form.control, name: 'name' }).trim();
  const chooser = useFileChooser({
    pickerMethod: 'pickImage',
    maxMegabytes: MAX_LOGO_MEGABYTES,
    onChoose: ({ uri, part }) => onChange({ uri, part }),
  });

  return (
    <FileField label="Logo" chooser={chooser} error={fieldState.error?.message}>
      <Card>
        <Row gap="md">
          {logo || name ? (
            <CompanyAvatar name={name} logoUrl={logo?.uri} size={PREVIEW_SIZE} />
          ) : (
            <IconTile icon="business-outline" tone="hero" size={PREVIEW_SIZE} />
          )}
          <Column flex gap="xxs">
            <Text variant="subheading">
              Logo{' '}
              <Text variant="label" color="textSecondary">
                (optional)
              </Text>
            </Text>
            <Text variant="caption" color="textSecondary">
              Shown on every job. JPG, PNG or WebP, up to {MAX_LOGO_MEGABYTES} MB.
            </Text>
          </Column>
        </Row>
        {logoSentFraction === undefined ? (
          <Row>
            <Button
              flex
              variant="secondary"
              size="medium"
              icon="image-outline"
              label={logo ? 'Change logo' : 'Choose logo'}
              onPress={chooser.chooseFile}
            />
            {logo && (
              <Button
                variant="danger"
                size="medium"
                label="Remove"
                accessibilityLabel="Remove logo"
                onPress={() => onChange(null)}
              />
            )}
          </Row>
        ) : (
          <ProgressBar label="Logo upload" value={logoSentFraction * 100} />
        )}
      </Card>
    </FileField>
  );
}
