import type { ReactNode } from 'react';
import { ModalHeader } from '../../components/navigation';
import type { ReadFile } from '../../formats/activity/read-activity-files';
import { Button } from '../../ui/button';
import { InverseCard } from '../../ui/card';
import { FormScreen } from '../../ui/form-screen';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FileHelpCard } from './file-help-card';
import { RecentImportsCard } from './recent-imports-card';
import { RefusedFilesNotice } from './refused-files-notice';

interface StartScreenProps {
  /** Set when the last pick gave nothing to review. */
  refusedFiles: readonly ReadFile[] | null;
  onChooseFiles: () => void;
}

function IntroCard(): ReactNode {
  return (
    <InverseCard>
      <Column gap="xs">
        <Text variant="title">Don’t type it twice</Text>
        <Text color="textSecondary">
          Your recorded sessions tick off your plan and sharpen your race-day estimate.
        </Text>
      </Column>
      <Row>
        <Icon name="lock" color="textSecondary" size={16} />
        <Text variant="caption">Only summaries are kept, never your routes.</Text>
      </Row>
    </InverseCard>
  );
}

export function StartScreen({ refusedFiles, onChooseFiles }: StartScreenProps): ReactNode {
  return (
    <FormScreen
      header={<ModalHeader title="Import training" />}
      footer={
        <Button
          label={refusedFiles ? 'Choose other files' : 'Choose files'}
          icon="importFile"
          onPress={onChooseFiles}
        />
      }
    >
      {refusedFiles ? <RefusedFilesNotice files={refusedFiles} /> : <IntroCard />}
      <RecentImportsCard />
      <FileHelpCard />
      <Text variant="caption" align="center">
        FIT, TCX, GPX or CSV, zipped or not. Up to 30&nbsp;MB a file (10&nbsp;MB for FIT) and 50,000
        activities at a time.
      </Text>
    </FormScreen>
  );
}
