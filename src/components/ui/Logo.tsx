import type { ReactElement } from 'react';
import { View } from 'react-native';

import { STAGES, type Stage } from '../../domain/laps/stages';
import { Row } from './Row';
import { StageSquare } from './StageSquare';

const COLUMN_HEIGHTS: Record<Stage, number> = { 1: 1, 2: 3, 3: 5, 4: 2, 5: 4 };

/** A lap grid that is also a waveform. */
export function Logo({ squareSize }: { squareSize: number }): ReactElement {
  const gap = squareSize / 5;

  return (
    <Row gap={gap} aria-hidden>
      {STAGES.map(stage => (
        <View key={stage} style={{ gap }}>
          {Array.from({ length: COLUMN_HEIGHTS[stage] }, (_, row) => (
            <StageSquare key={row} stage={stage} size={squareSize} />
          ))}
        </View>
      ))}
    </Row>
  );
}
