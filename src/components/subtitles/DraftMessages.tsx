import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubtitleDraft } from '../../domain/lines/drafts';
import { seemsEnglish } from '../../domain/subtitles/seemsEnglish';
import { InlineMessage } from '../common/InlineMessage';

/** What reading a file did to it. */
export function DraftMessages({
  draft,
}: {
  draft: SubtitleDraft;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {draft.language === 'en' && !seemsEnglish(draft.cues) && (
        <InlineMessage
          icon="warning-outline"
          colour="error"
          text={t('subtitles.notEnglish')}
        />
      )}
      {draft.isHalf && (
        <InlineMessage
          icon="language"
          colour="tealText"
          text={t('subtitles.bilingual')}
        />
      )}
      {draft.brokenCount > 0 && (
        <InlineMessage
          icon="information-circle-outline"
          text={t('subtitles.leftOut', { count: draft.brokenCount })}
        />
      )}
    </>
  );
}
