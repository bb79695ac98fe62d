import type { ReactNode } from 'react';
import { FormTextField } from '../../../components/form/form-fields';
import { Card } from '../../../ui/card';

export function DetailsCard(): ReactNode {
  return (
    <Card title="Details">
      <FormTextField name="location" label="Location" hint="Optional" autoCapitalize="words" />
      <FormTextField name="format" label="Distance or format" hint="Optional" />
      <FormTextField
        name="notes"
        label="Notes"
        hint="Optional"
        placeholder="Start time, travel, kit"
        multiline
      />
    </Card>
  );
}
