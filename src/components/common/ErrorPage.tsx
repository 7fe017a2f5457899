import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

interface Props {
  what: 'library' | 'screen';
  header?: ReactNode;
  onRetry(): void;
}

export function ErrorPage({ what, header, onRetry }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Page
      header={header}
      footer={
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      }
    >
      <EmptyState
        icon="cloudy-night-outline"
        title={t(`common.failure.${what}`)}
        body={t('common.failure.body')}
      />
    </Page>
  );
}
