import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from './Notice';

/** Shows and announces `message`. Renders nothing without one. */
export function ErrorNotice({ message }: { message?: string | null }) {
  useAnnouncement(message);

  return message ? <Notice tone="danger" icon="alert-circle" message={message} /> : null;
}
