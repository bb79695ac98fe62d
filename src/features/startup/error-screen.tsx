import type { PropsWithChildren, ReactNode } from 'react';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';

interface ErrorScreenProps extends PropsWithChildren {
  title: string;
  message: string;
  /** The technical cause, for a bug report. */
  detail: string;
}

export function ErrorScreen({ title, message, detail, children }: ErrorScreenProps): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState
        illustration={<IconIllustration name="warning" />}
        title={title}
        message={message}
      >
        {children}
      </EmptyState>
      <Text variant="caption" align="center" selectable>
        Details: {detail}
      </Text>
    </ScrollScreen>
  );
}
