import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import type { Passage } from '../../domain/lines/passages';
import { phraseBetween } from '../../domain/lines/trim';
import { isMostlyWithin, type Span } from '../../domain/span';
import { canPlay } from '../../domain/takes/audioOwner';
import type { Waveform } from '../../domain/takes/waveform';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { selectIsVideoMissing } from '../../stores/openFilm/selectors';
import { changeOptions, playPhrase } from '../../stores/shadowing/listening';
import {
  selectAudioOwner,
  selectSentence,
  selectShadowingOptions,
} from '../../stores/shadowing/selectors';
import type { Sound } from '../../stores/sounds';
import { themedStyles } from '../../theme/useTheme';
import { Chip } from '../ui/Chip';
import { type Drag, DragArea } from '../ui/DragArea';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { HeadingButton, Lane } from './Lane';
import { placeOnAxis } from './TimeAxis';
import { TrimSheet } from './TrimSheet';
import { useLoopSpan } from './useSound';
import { Bars, Melody } from './Waveform';
import { FilmCursor } from './WaveformCursor';

interface Props {
  passage: Passage;
  /** The film that is drawn. */
  span: Span;
  sound: Sound;
  waveform: Waveform | undefined;
  /** The part of it that the take is compared with, and the speed. */
  reference: Span & { speed: number };
  axisMs: number;
}

export function OriginalLane({
  passage,
  span,
  sound,
  waveform,
  reference,
  axisMs,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectAudioOwner) === 'original';
  const phrase = useAppSelector(state => state.shadowing.phrase);
  const loop = useLoopSpan(passage);
  const [dragged, setDragged] = useState<Span | null>(null);

  const marked = dragged ?? phrase;
  const originMs = span.startMs + (waveform?.startMs ?? 0);
  // At a slower speed, less of the film fits on the axis.
  const filmAxisMs = axisMs * reference.speed;
  const lengthMs = waveform && waveform.voiceMs / reference.speed;

  const phraseOf = ({ from, to }: Drag): Span | null =>
    phraseBetween(
      originMs + from * filmAxisMs,
      originMs + to * filmAxisMs,
      loop,
    );
  const place = (part: Span): ViewStyle =>
    placeOnAxis(part, originMs, filmAxisMs);
  const clearPhrase = (): void => dispatch(playPhrase(null));

  const title = (
    <Text
      type="label"
      colour="goldText"
      numberOfLines={2}
      style={layout.shrink}
    >
      {t(phrase ? 'shadowing.originalPhrase' : 'shadowing.original')}
    </Text>
  );

  return (
    <Lane
      heading={
        phrase ? (
          <HeadingButton
            label={t('shadowing.originalPhrase')}
            onPress={clearPhrase}
          >
            {title}
          </HeadingButton>
        ) : (
          title
        )
      }
      lengthMs={phrase ? undefined : lengthMs}
      actions={<PassageActions passage={passage} />}
      axisMs={filmAxisMs}
      message={
        sound.status === 'ready'
          ? undefined
          : t(
              `shadowing.noWaveform.${sound.status === 'loading' ? sound.status : sound.reason}`,
            )
      }
    >
      {canvas =>
        waveform && (
          <DragArea
            testID="original"
            accessible
            role="img"
            aria-label={t('shadowing.originalWaveform', {
              length: format.seconds(lengthMs ?? 0, 1),
            })}
            onDrag={drag => setDragged(drag && phraseOf(drag))}
            onDrop={drag => dispatch(playPhrase(phraseOf(drag)))}
            onTap={phrase ? clearPhrase : undefined}
            style={layout.absoluteFill}
          >
            {!marked && !isMostlyWithin(span, reference) && (
              <View style={[styles.compared, place(reference)]} />
            )}
            <Bars waveform={waveform} colour="gold" {...canvas} />
            {isPlaying && <FilmCursor originMs={originMs} canvas={canvas} />}
            <Melody waveform={waveform} {...canvas} />
            {marked && (
              <View style={[styles.compared, styles.phrase, place(marked)]} />
            )}
          </DragArea>
        )
      }
    </Lane>
  );
}

/** "Whole sentence", for a line that is only part of one, and Trim. */
function PassageActions({ passage }: { passage: Passage }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isWholeSentence } = useAppSelector(selectShadowingOptions);
  const hasSwitch = useAppSelector(
    state =>
      selectSentence(state, passage.first.id).lines.length > 1 &&
      !state.shadowing.phrase,
  );
  const isBusy = !canPlay(useAppSelector(selectAudioOwner));
  const isVideoMissing = useAppSelector(selectIsVideoMissing);
  const [isTrimming, setIsTrimming] = useState(false);

  return (
    <>
      {hasSwitch && (
        <View style={layout.shrink}>
          <Chip
            role="switch"
            label={t('shadowing.wholeSentence')}
            isOn={isWholeSentence}
            isDisabled={isBusy}
            onPress={() =>
              dispatch(changeOptions({ isWholeSentence: !isWholeSentence }))
            }
          />
        </View>
      )}
      <Chip
        icon="cut-outline"
        label={t('shadowing.trim.open')}
        text={hasSwitch ? '' : undefined}
        isDisabled={isBusy || isVideoMissing}
        onPress={() => setIsTrimming(true)}
      />
      {isTrimming && (
        <TrimSheet passage={passage} onClose={() => setIsTrimming(false)} />
      )}
    </>
  );
}

const useStyles = themedStyles(palette => ({
  compared: { borderRadius: 6, backgroundColor: `${palette.gold}26` },
  phrase: { borderWidth: 1.5, borderColor: palette.goldText },
}));
