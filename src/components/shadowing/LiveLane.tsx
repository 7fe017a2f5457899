import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trace } from '../../domain/takes/trace';
import { themedStyles } from '../../theme/useTheme';
import { Text } from '../ui/Text';
import { placeOnAxis } from './axis';
import { Lane } from './Lane';
import { Bars } from './Waveform';

interface Props {
  trace: Trace;
  axisMs: number;
}

/** The take as it grows. */
export function LiveLane({ trace, axisMs }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const recorded = { startMs: 0, endMs: trace.voiceMs };

  return (
    <Lane
      heading={
        <Text type="label" colour="error">
          ● {t('shadowing.recording')}
        </Text>
      }
      lengthMs={trace.voiceMs}
      axisMs={axisMs}
    >
      {canvas => (
        <>
          <Bars trace={trace} colour="violet" {...canvas} />
          <View
            style={[styles.leadingEdge, placeOnAxis(recorded, 0, axisMs)]}
          />
        </>
      )}
    </Lane>
  );
}

const useStyles = themedStyles(palette => ({
  leadingEdge: { borderRightWidth: 2, borderColor: palette.text },
}));
