import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubtitleSlot } from '../../domain/lines/tracks';
import {
  AS_WRITTEN,
  FRAME_RATE_CHANGES,
  type Timing,
} from '../../domain/subtitles/timing';
import { useAppDispatch } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { adjustTrack } from '../../stores/openFilm/adjustTrack';
import { ChoiceChip } from '../common/ChoiceChip';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

const STEP_MS = 100;

interface Props {
  slot: SubtitleSlot;
  timing: Timing;
}

export function TimingControls({ slot, timing }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const rates = [
    { value: AS_WRITTEN.rate, label: t('subtitles.rateAsWritten') },
    ...FRAME_RATE_CHANGES.map(({ rate, fromFps, toFps }) => ({
      value: rate,
      label: t('subtitles.rateChange', { fromFps, toFps }),
    })),
  ];

  const offsetAfter = (steps: number): number =>
    timing.offsetMs + steps * STEP_MS;

  function change(changes: Partial<Timing>): void {
    const byHand = { timing: { ...timing, ...changes }, isMatched: false };
    void dispatch(adjustTrack(slot, byHand));
  }

  return (
    <>
      <Stepper
        label={t('subtitles.timing')}
        name={t(`subtitles.${slot}.name`)}
        valueAfter={steps => format.shift(offsetAfter(steps), 1)}
        onStep={steps => change({ offsetMs: offsetAfter(steps) })}
      />
      {(slot === 'english' || timing.rate !== AS_WRITTEN.rate) && (
        <Row isSpread>
          <Text type="control" style={layout.shrink}>
            {t('subtitles.frameRate')}
          </Text>
          <ChoiceChip
            icon="chevron-down"
            title={t('subtitles.frameRate')}
            text={rates.find(({ value }) => value === timing.rate)?.label ?? ''}
            choices={rates}
            chosen={timing.rate}
            onChoose={rate => change({ rate })}
            hint={t('subtitles.frameRateHint')}
          />
        </Row>
      )}
    </>
  );
}
