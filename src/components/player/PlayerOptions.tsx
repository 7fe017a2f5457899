import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPEEDS } from '../../domain/films/film';
import { isModeAvailable, SUBTITLE_MODES } from '../../domain/laps/stages';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectAvailableSubtitles } from '../../stores/openFilm/selectors';
import { setPlayerOptions, setSpeed } from '../../stores/playback/controls';
import {
  selectIsAudioOnly,
  selectSpeed,
  selectSubtitleMode,
} from '../../stores/playback/selectors';
import { ChoiceChip } from '../common/ChoiceChip';
import { Chip } from '../ui/Chip';
import { SpeedChip } from './SpeedChip';
import { useAudioTracks } from './useAudioTracks';

/** The Player's four chips, for a strip or a row to lay out. */
export function PlayerOptions(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const speed = useAppSelector(selectSpeed);
  const audio = useAudioTracks();
  const mode = useAppSelector(selectSubtitleMode);
  const isAudioOnly = useAppSelector(selectIsAudioOnly);
  const available = useAppSelector(selectAvailableSubtitles);

  return (
    <>
      <SpeedChip
        speeds={SPEEDS}
        speed={speed}
        onChoose={to => dispatch(setSpeed(to))}
      />
      {audio.current && (
        <ChoiceChip
          icon="volume-medium-outline"
          title={t('player.audioTrack')}
          text={audio.current.label}
          choices={audio.choices}
          chosen={audio.current.value}
          onChoose={id => dispatch(setPlayerOptions({ audioTrackId: id }))}
        />
      )}
      <ChoiceChip
        icon="text-outline"
        title={t('player.subtitles')}
        text={t(`player.modes.${mode}.short`)}
        isGold={mode !== 'none'}
        choices={SUBTITLE_MODES.map(value => {
          const isDisabled = !isModeAvailable(value, available);
          const detail = isDisabled ? t('player.noFile') : undefined;
          return {
            value,
            label: t(`player.modes.${value}.name`),
            detail,
            isDisabled,
          };
        })}
        chosen={mode}
        onChoose={subtitleMode => dispatch(setPlayerOptions({ subtitleMode }))}
      />
      <Chip
        role="switch"
        icon="headset-outline"
        label={t('player.audioOnly')}
        isOn={isAudioOnly}
        onPress={() =>
          dispatch(setPlayerOptions({ isAudioOnly: !isAudioOnly }))
        }
      />
    </>
  );
}
