import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row gap="xs">
      <Icon name="warning" color="danger" size={16} />
      <Text variant="captionStrong" color="danger" role="alert">
        {message}
      </Text>
    </Row>
  );
}
