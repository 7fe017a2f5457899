import { useTranslation } from 'react-i18next';

import { languageName } from '../../domain/languages';
import { useAppSelector } from '../../hooks/store';
import {
  selectAudioTrack,
  selectPlayer,
} from '../../stores/playback/selectors';
import type { Choice } from '../common/ChoiceSheet';

interface AudioTracks {
  choices: Choice<string>[];
  /** Undefined unless there is more than one to choose from. */
  current: Choice<string> | undefined;
}

/** A track goes by its language, or by its number where that would not tell it apart. */
export function useAudioTracks(): AudioTracks {
  const { t } = useTranslation();
  const tracks = useAppSelector(state => selectPlayer(state).audioTracks);
  const currentId = useAppSelector(state => selectAudioTrack(state)?.id);

  const choices = tracks.map(({ id: value, language }, index) => {
    const number = t('player.track', { number: index + 1 });
    if (!language) return { value, label: number };

    const name = languageName(language);
    const hasTwin = tracks.some(
      other => other.id !== value && other.language === language,
    );
    return hasTwin
      ? { value, label: number, detail: name }
      : { value, label: name, detail: number };
  });

  const current = choices.find(choice => choice.value === currentId);
  return { choices, current: choices.length > 1 ? current : undefined };
}
