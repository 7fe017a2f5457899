import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../core/routes';
import { hasEnglish } from '../../domain/lines/lines';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { backToLap, setPlayerFocused } from '../../stores/playback/controls';
import { selectPlayer } from '../../stores/playback/selectors';
import { Notice } from '../common/Notice';
import { Chip } from '../ui/Chip';

export function LoopBar(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Player'>['navigation']>();
  const dispatch = useAppDispatch();
  const loop = useAppSelector(state => selectPlayer(state).loop);
  if (!loop) return null;

  function shadow(lineId: string): void {
    // First, so that the lap does not play for a moment before Shadowing opens.
    dispatch(setPlayerFocused(false));
    dispatch(backToLap());
    navigation.navigate('Shadowing', { lineId });
  }

  return (
    <Notice
      isStatus
      icon="repeat"
      colour="gold"
      message={t('player.looping', { pass: loop.pass })}
    >
      {hasEnglish(loop.line) && (
        <Chip
          icon="mic-outline"
          label={t('player.shadow')}
          onPress={() => shadow(loop.line.id)}
        />
      )}
      <Chip
        isGold
        label={t('player.backToLap')}
        onPress={() => dispatch(backToLap())}
      />
    </Notice>
  );
}
