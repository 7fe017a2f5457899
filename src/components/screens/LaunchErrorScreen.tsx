import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../common/Dialog';
import { ErrorPage } from '../common/ErrorPage';
import { Button } from '../ui/Button';

interface Props {
  /** A newer version of the app wrote the library. Otherwise it cannot be read. */
  isNewer: boolean;
  onRetry(): void;
  onStartAgain(): void;
}

export function LaunchErrorScreen({
  isNewer,
  onRetry,
  onStartAgain,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <ErrorPage kind={isNewer ? 'newerLibrary' : 'library'} onRetry={onRetry}>
      {!isNewer && (
        <Button
          tone="card"
          label={t('common.startAgain.label')}
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <Dialog
          isDestructive
          title={t('common.startAgain.question')}
          body={t('settings.deleteAllBody')}
          confirmLabel={t('settings.deleteAllConfirm')}
          onConfirm={() => {
            setIsAsking(false);
            onStartAgain();
          }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </ErrorPage>
  );
}
