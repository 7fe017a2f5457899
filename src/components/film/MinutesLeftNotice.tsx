import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../common/Notice';

export function MinutesLeftNotice({
  minutes,
}: {
  minutes: number;
}): ReactElement {
  const { t } = useTranslation();
  const message = t('player.minutesLeft', { count: minutes });

  return <Notice icon="flag-outline" colour="teal" message={message} />;
}
