import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from './Notice';

/** Shows and announces `message`. Renders nothing without one. */
export function ErrorNotice({ message }: { message?: string | null }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? <Notice tone="danger" icon="alert-circle" message={message} /> : null;
}
