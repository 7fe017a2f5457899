import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Waveform } from '../../domain/takes/waveform';
import { themedStyles } from '../../theme/useTheme';
import { Text } from '../ui/Text';
import { placeOnAxis } from './axis';
import { Lane } from './Lane';
import { Bars } from './Waveform';

interface Props {
  waveform: Waveform;
  axisMs: number;
}

/** The take as it grows. */
export function LiveLane({ waveform, axisMs }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const recorded = { startMs: 0, endMs: waveform.voiceMs };

  return (
    <Lane
      heading={
        <Text type="label" colour="error">
          ● {t('shadowing.recording')}
        </Text>
      }
      lengthMs={waveform.voiceMs}
      axisMs={axisMs}
    >
      {canvas => (
        <>
          <Bars waveform={waveform} colour="violet" {...canvas} />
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
