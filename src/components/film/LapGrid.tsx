import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { LAP_GOAL, type LapSession } from '../../domain/laps/session';
import { STAGES, type Stage } from '../../domain/laps/stages';
import { STAGE_COLOURS } from '../../theme/tokens';
import { usePalette } from '../../theme/useTheme';
import { CORNER, GRID, SQUARE, squareAt, squaresPath } from './gridGeometry';
import { LandingSquare } from './LandingSquare';

const SQUARES = Array.from({ length: LAP_GOAL }, (_, index) => index);
const RIM = 0.8;

interface Props {
  laps: Stage[];
  /** While its session is active, the lap under way fills its square from the bottom. */
  status?: LapSession['status'];
  stage?: Stage;
  percent?: number;
  landsLastLap?: boolean;
}

/** Fills the width that it is given. */
export const LapGrid = memo(function LapGrid({
  laps,
  status,
  stage: openStage,
  percent = 0,
  landsLastLap = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const landing = landsLastLap && laps.length <= LAP_GOAL && laps.at(-1);
  const settled = landing ? laps.slice(0, -1) : laps;

  return (
    <View
      accessible
      role="img"
      aria-label={t('film.grid', { count: laps.length })}
      style={styles.square}
    >
      <Svg viewBox={`0 0 ${GRID} ${GRID}`} width="100%" height="100%">
        <Path
          d={squaresPath(SQUARES.slice(settled.length))}
          fill={palette.chip}
        />
        {STAGES.filter(stage => settled.includes(stage)).map(stage => (
          <Path
            key={stage}
            d={squaresPath(SQUARES.filter(index => settled[index] === stage))}
            fill={palette[STAGE_COLOURS[stage]]}
          />
        ))}
        {status === 'active' && openStage && laps.length < LAP_GOAL && (
          <OpenSquare
            index={laps.length}
            percent={percent}
            colour={palette[STAGE_COLOURS[openStage]]}
          />
        )}
      </Svg>
      {landing && <LandingSquare index={settled.length} stage={landing} />}
    </View>
  );
});

function OpenSquare(props: {
  index: number;
  percent: number;
  colour: string;
}): ReactElement {
  const corner = squareAt(props.index);
  const side = SQUARE - RIM;
  const top = corner.y + RIM / 2;
  const filled = (side * props.percent) / 100;
  const shape = { x: corner.x + RIM / 2, width: side, rx: CORNER - RIM / 2 };

  return (
    <>
      <Rect
        {...shape}
        y={top}
        height={side}
        fill="none"
        stroke={props.colour}
        strokeWidth={RIM}
      />
      <Rect
        {...shape}
        rx={RIM}
        y={top + side - filled}
        height={filled}
        fill={props.colour}
      />
    </>
  );
}

const styles = StyleSheet.create({ square: { width: '100%', aspectRatio: 1 } });
