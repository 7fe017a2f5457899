import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { compareSpeech } from '../../domain/speech/compareSpeech';
import { useDevice } from '../../hooks/services';
import { useAppSelector } from '../../hooks/store';
import { selectTake, type Sound } from '../../stores/shadowing/selectors';
import type { RootState } from '../../stores/store';
import { Notice } from '../common/Notice';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { Meters } from './Meters';

/** The meters once there is a take to judge, and until then a word on what to do. */
export function Feedback({ sound }: { sound: Sound }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const isMicDenied = useAppSelector(state => state.shadowing.isMicDenied);
  const speech = useAppSelector(state => selectTake(state)?.speech);
  const prompt = useAppSelector(state => selectPrompt(state, sound));
  const comparison = useMemo(
    () => speech && typeof sound !== 'string' && compareSpeech(sound, speech),
    [sound, speech],
  );

  if (isMicDenied) {
    return (
      <Notice
        icon="mic-off-outline"
        colour="error"
        message={t('shadowing.micDenied')}
      >
        <Chip
          isGold
          label={t('shadowing.openSettings')}
          onPress={device.openSettings}
        />
      </Notice>
    );
  }

  return (
    <View aria-live="polite" style={styles.feedback}>
      {prompt ? (
        <Text type="quote" colour="quiet" isCentred>
          {t(`shadowing.prompts.${prompt}`)}
        </Text>
      ) : (
        comparison && <Meters comparison={comparison} />
      )}
    </View>
  );
}

type Prompt = 'holding' | 'recording' | 'byEar' | 'melody' | 'comparing';

function selectPrompt(state: RootState, sound: Sound): Prompt | null {
  const { audio, isRecordHeld, unreadableTakeIds } = state.shadowing;
  const take = selectTake(state);

  if (audio === 'recording') return isRecordHeld ? 'holding' : 'recording';
  if (typeof sound === 'string' && sound !== 'loading') return 'byEar';
  if (!take) return 'melody';
  if (!take.speech && unreadableTakeIds.includes(take.id)) return 'byEar';
  const isBusy = audio === 'closingMic' || sound === 'loading' || !take.speech;
  return isBusy ? 'comparing' : null;
}

const styles = StyleSheet.create({
  feedback: { minHeight: 58, justifyContent: 'center' },
});
