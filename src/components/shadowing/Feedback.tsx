import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhoneSystem } from '../../domain/films/video';
import type { Passage } from '../../domain/lines/passages';
import type { Comparison, Score } from '../../domain/speech/compareSpeech';
import { useDevice } from '../../hooks/services';
import { useAppSelector } from '../../hooks/store';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectIsVideoMissing } from '../../stores/openFilm/selectors';
import {
  selectDrawnSpan,
  selectLivePeaks,
  selectTake,
  selectTakeSpan,
} from '../../stores/shadowing/selectors';
import { selectSound } from '../../stores/sounds';
import type { RootState } from '../../stores/store';
import type { Colour } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';
import { Notice } from '../common/Notice';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const METERS = ['pace', 'rhythm', 'melody'] as const;
const SCORES = [1, 2, 3] as const;
const SCORE_COLOURS: Record<Score, Colour> = {
  1: 'coral',
  2: 'gold',
  3: 'teal',
};

type Prompt =
  'holding' | 'recording' | 'melody' | 'phrase' | 'comparing' | 'byEar';

interface Props {
  passage: Passage;
  comparison: Comparison | null;
}

/** The meters once there is a take to judge, and until then a word on what to do. */
export function Feedback({ passage, comparison }: Props): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const isMicDenied = useAppSelector(state => state.shadowing.isMicDenied);
  const prompt = useAppSelector(state =>
    selectPrompt(state, passage, device.system),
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
    <View style={styles.feedback}>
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

function Meters({ comparison }: { comparison: Comparison }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const hint = t(`shadowing.hints.${comparison.hint}`);
  const canTell = METERS.some(meter => comparison[meter] !== null);
  const meters = (canTell ? METERS : []).map(meter => {
    const score = comparison[meter];
    const name = t(`shadowing.meters.${meter}`);
    const value = score
      ? t('shadowing.meters.step', { step: score })
      : t('shadowing.meters.unknown');
    return { name, score, label: `${name}, ${value}` };
  });

  useAnnouncement([...meters.map(meter => meter.label), hint].join('. '));

  return (
    <>
      <Row gap={12}>
        {meters.map(({ name, score, label }) => (
          <View
            key={name}
            accessible
            role="img"
            aria-label={label}
            style={styles.meter}
          >
            <Text type="label" colour="quiet">
              {score ? name : `${name} ?`}
            </Text>
            <Row gap={3}>
              {SCORES.map(at => {
                const colour =
                  score && at <= score ? SCORE_COLOURS[score] : 'hairline';
                return (
                  <View
                    key={at}
                    style={[
                      styles.segment,
                      { backgroundColor: palette[colour] },
                    ]}
                  />
                );
              })}
            </Row>
          </View>
        ))}
      </Row>
      <Text type="quote" isCentred={!canTell}>
        {hint}
      </Text>
    </>
  );
}

/** Null where the meters show, or where no tip would be true. */
function selectPrompt(
  state: RootState,
  passage: Passage,
  system: PhoneSystem,
): Prompt | null {
  const { audio, isRecordHeld, unreadableTakeIds } = state.shadowing;
  if (audio === 'recording') return isRecordHeld ? 'holding' : 'recording';
  if (selectLivePeaks(state)) return 'comparing';
  if (selectIsVideoMissing(state)) return null;

  const take = selectTake(state, passage);
  if (!take) {
    const drawn = selectSound(state, selectDrawnSpan(state, passage), system);
    if (drawn.status !== 'ready') return null;
    return drawn.speech.pitchHz.some(hz => hz > 0) ? 'melody' : 'phrase';
  }

  const { status } = selectSound(state, selectTakeSpan(state, take), system);
  const isUnreadable = !take.speech && unreadableTakeIds.includes(take.id);
  if (status === 'unavailable' || isUnreadable) return 'byEar';
  return status === 'loading' || !take.speech ? 'comparing' : null;
}

const styles = StyleSheet.create({
  feedback: {
    minHeight: 54,
    justifyContent: 'center',
    gap: 6,
    marginBottom: -6,
  },
  meter: { flex: 1, gap: 3 },
  segment: { flex: 1, height: 6, borderRadius: 3 },
});
