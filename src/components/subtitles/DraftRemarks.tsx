import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubtitleDraft } from '../../domain/lines/drafts';
import { seemsEnglish } from '../../domain/subtitles/seemsEnglish';
import { Remark } from '../common/Remark';

/** What reading a file did to it. */
export function DraftRemarks({
  draft,
}: {
  draft: SubtitleDraft;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {draft.language === 'en' && !seemsEnglish(draft.cues) && (
        <Remark
          icon="warning-outline"
          colour="error"
          text={t('subtitles.notEnglish')}
        />
      )}
      {draft.isHalf && (
        <Remark
          icon="language"
          colour="tealText"
          text={t('subtitles.bilingual')}
        />
      )}
      {draft.brokenCount > 0 && (
        <Remark
          icon="information-circle-outline"
          text={t('subtitles.leftOut', { count: draft.brokenCount })}
        />
      )}
    </>
  );
}
