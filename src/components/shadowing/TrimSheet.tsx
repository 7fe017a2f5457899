import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Passage } from '../../domain/lines/passages';
import {
  type Edge,
  MAX_EXTENSION_MS,
  TRIM_STEP_MS,
  trimEdgeTo,
} from '../../domain/lines/trim';
import { padSpan } from '../../domain/span';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { selectDurationMs } from '../../stores/openFilm/selectors';
import { trimPassage } from '../../stores/shadowing/listening';
import { Sheet } from '../common/Sheet';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Stepper } from '../ui/Stepper';
import { TrimWaveform } from './TrimWaveform';
import { useLoopSpan } from './useSound';

const EDGES = [
  { edge: 'startMs', name: 'start' },
  { edge: 'endMs', name: 'end' },
] as const;

interface Props {
  passage: Passage;
  onClose(): void;
}

/** Each change is saved and played at once, so that it can be judged by ear. */
export function TrimSheet({ passage, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reset = (): void =>
    EDGES.forEach(({ edge }) => dispatch(trimPassage(edge, undefined)));

  return (
    <Sheet
      title={t('shadowing.trim.title')}
      action={<Chip label={t('shadowing.trim.reset')} onPress={reset} />}
      onClose={onClose}
    >
      <View style={styles.parts}>
        <TrimControls passage={passage} />
        <Button label={t('common.done')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

function TrimControls({ passage }: { passage: Passage }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const durationMs = useAppSelector(selectDurationMs);
  const loop = useLoopSpan(passage);

  const trimAfter = (edge: Edge, byMs: number): number =>
    trimEdgeTo(passage, loop, { edge, toMs: loop[edge] + byMs }, durationMs);

  return (
    <>
      <TrimWaveform
        span={padSpan(passage, MAX_EXTENSION_MS, durationMs)}
        loop={loop}
        edgeAfter={(edge, byMs) => passage[edge] + trimAfter(edge, byMs)}
        onMove={(edge, byMs) =>
          dispatch(trimPassage(edge, trimAfter(edge, byMs)))
        }
      />
      {EDGES.map(({ edge, name }) => (
        <Stepper
          key={edge}
          label={t(`shadowing.trim.${name}`)}
          valueAfter={steps =>
            format.shift(trimAfter(edge, steps * TRIM_STEP_MS), 2)
          }
          onStep={steps =>
            dispatch(trimPassage(edge, trimAfter(edge, steps * TRIM_STEP_MS)))
          }
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ parts: { gap: 10 } });
