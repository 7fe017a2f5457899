import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

interface Props {
  isOn: boolean;
  question: string;
}

/** Asks before Back, by button or by gesture, throws unsaved work away. */
export function LeaveGuard({ isOn, question }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(isOn, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;

  return (
    <Dialog
      isDestructive
      title={question}
      body={t('common.unsaved')}
      cancelLabel={t('common.keepEditing')}
      confirmLabel={t('common.discard')}
      onConfirm={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(null)}
    />
  );
}
