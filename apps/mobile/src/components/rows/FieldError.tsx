import type { ReactElement } from 'react';

import { useAnnouncement } from '../screenReader/useAnnouncement';
import { Text } from '../text/Text';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" tone="red">
      {message}
    </Text>
  );
}
