import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Line } from '../../domain/lines/lines';
import {
  moveEdge,
  NO_TRIM,
  TRIM_STEP_MS,
  type Edge,
  type Trim,
} from '../../domain/lines/trim';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { selectDurationMs, selectTrim } from '../../stores/openFilm/selectors';
import { trimLine } from '../../stores/shadowing/visit';
import { Sheet } from '../common/Sheet';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Stepper } from '../ui/Stepper';
import { TrimWaveform } from './TrimWaveform';

interface Props {
  line: Line;
  onClose(): void;
}

/** Each change is saved and played at once, so that it can be judged by ear. */
export function TrimSheet({ line, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const durationMs = useAppSelector(selectDurationMs);
  const trim = useAppSelector(state => selectTrim(state, line));
  const change = (to: Trim): void => void dispatch(trimLine(line.id, to));

  function trimAfter(edge: Edge, steps: number): Trim {
    const toMs = trim[edge] + steps * TRIM_STEP_MS;
    return moveEdge(line, trim, { edge, toMs }, durationMs);
  }

  return (
    <Sheet
      title={t('shadowing.trim.title')}
      action={
        <Chip
          label={t('shadowing.trim.reset')}
          onPress={() => change(NO_TRIM)}
        />
      }
      onClose={onClose}
    >
      <View style={styles.parts}>
        <TrimWaveform
          line={line}
          trim={trim}
          durationMs={durationMs}
          onChange={change}
        />
        {(['startMs', 'endMs'] as const).map(edge => (
          <Stepper
            key={edge}
            label={t(
              edge === 'startMs'
                ? 'shadowing.trim.start'
                : 'shadowing.trim.end',
            )}
            valueAfter={steps => format.shift(trimAfter(edge, steps)[edge], 2)}
            onStep={steps => change(trimAfter(edge, steps))}
          />
        ))}
        <Button label={t('common.done')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ parts: { gap: 10 } });
