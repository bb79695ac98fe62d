import { Fragment, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { formatQuantity } from '../../domain/text/format-quantity';
import type { ReadFile } from '../../formats/activity/read-activity-files';
import { Column, Divider } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

const MAX_LISTED_FILES = 3;

interface RefusedFilesNoticeProps {
  /** Empty when the picker itself failed. */
  files: readonly ReadFile[];
  message?: string;
}

export function RefusedFilesNotice({
  files,
  message = 'Nothing was imported.',
}: RefusedFilesNoticeProps): ReactNode {
  const subject = files.length === 0 ? 'Your files' : formatQuantity(files.length, 'file');
  const title = `${subject} couldn’t be read`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Notice icon="warning" color="warning" title={title} message={message}>
      {files.slice(0, MAX_LISTED_FILES).map(({ name, failure }, index) => (
        <Fragment key={index}>
          <Divider />
          <Column>
            <Text variant="bodyStrong" numberOfLines={2}>
              {name}
            </Text>
            <Text color="textSecondary">{failure}</Text>
          </Column>
        </Fragment>
      ))}
      {files.length > MAX_LISTED_FILES && (
        <Text variant="caption">And {files.length - MAX_LISTED_FILES} more</Text>
      )}
    </Notice>
  );
}
