import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../core/routes';
import { hasEnglish } from '../../domain/lines/lines';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { backToLap } from '../../stores/playback/loop';
import { setAudioOnly } from '../../stores/playback/options';
import { selectPlayback } from '../../stores/playback/selectors';
import { pause } from '../../stores/playback/transport';
import { Notice } from '../common/Notice';
import { Chip } from '../ui/Chip';

export function LoopBar(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Player'>['navigation']>();
  const dispatch = useAppDispatch();
  const loop = useAppSelector(state => selectPlayback(state).loop);
  if (!loop) return null;

  function shadow(lineId: string): void {
    dispatch(pause());
    dispatch(backToLap());
    // Or the lock screen could start the lap in the middle of a take.
    dispatch(setAudioOnly(false));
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
