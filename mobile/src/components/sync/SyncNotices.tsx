import { useEffect } from 'react';

import { explainRejection, getWriteTitle, listBeds } from '../../domain/describeWrite';
import { useTranslation, type Translate } from '../../locales';
import { removeNotice, useNoticeStore, type Notice } from '../../stores/noticeStore';
import { showToast } from '../ui';

function getNoticeText(t: Translate, notice: Notice): string {
  switch (notice.kind) {
    case 'writeRejected': {
      const { write } = notice;
      return t('sync.notices.writeRejected', {
        subject: write.kind === 'beds' ? listBeds(t, write) : getWriteTitle(t, write),
        reason: write.rejections
          .map((rejection) => explainRejection(t, write, rejection))
          .join(' '),
      });
    }
    case 'sessionEnded':
      return notice.waitingChangeCount > 0
        ? t('sync.notices.sessionEnded', { count: notice.waitingChangeCount })
        : t('errors.codes.session_ended');
    case 'accountErased':
      return t('errors.codes.account_erased');
    default:
      return t(`sync.notices.${notice.kind}`);
  }
}

/** Shows each notice of the sync layer as a toast. It is mounted once, after `ToastHost`. */
export function SyncNotices() {
  const { t } = useTranslation();
  const notice = useNoticeStore((state) => state.notices[0]);

  useEffect(() => {
    if (!notice) return;
    showToast(getNoticeText(t, notice), notice.kind === 'dayEnded' ? 'info' : 'error');
    removeNotice(notice);
  }, [notice, t]);

  return null;
}
