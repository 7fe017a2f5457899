import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

interface Props {
  kind: 'library' | 'newerLibrary' | 'screen';
  header?: ReactNode;
  onRetry(): void;
  /** Further actions, under Retry. */
  children?: ReactNode;
}

export function ErrorPage({
  kind,
  header,
  onRetry,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Page
      header={header}
      footer={
        <>
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
          {children}
        </>
      }
    >
      <EmptyState
        icon="cloudy-night-outline"
        title={t(`common.errors.${kind}.title`)}
        body={t(`common.errors.${kind}.body`)}
      />
    </Page>
  );
}
