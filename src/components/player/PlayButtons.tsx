import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectLines } from '../../stores/openFilm/selectors';
import { togglePlay } from '../../stores/playback/controls';
import { seekTenSeconds, stepLine } from '../../stores/playback/lapPlayer';
import { selectPlayer } from '../../stores/playback/selectors';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function PlayButtons(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(state => selectPlayer(state).isPlaying);
  const hasFailed = useAppSelector(
    state => selectPlayer(state).status === 'failed',
  );
  const hasLines = useAppSelector(selectLines).length > 0;

  const lineButton = (direction: 1 | -1): ReactElement => (
    <Touchable
      label={t(direction === 1 ? 'lines.next' : 'lines.previous')}
      isDisabled={!hasLines}
      onPress={() => dispatch(stepLine(direction))}
      style={[layout.centre, styles.target]}
    >
      <Icon
        name={direction === 1 ? 'play-skip-forward' : 'play-skip-back'}
        size={22}
      />
    </Touchable>
  );
  const skipButton = (direction: 1 | -1): ReactElement => (
    <Touchable
      label={t(direction === 1 ? 'player.forward' : 'player.rewind')}
      onPress={() => dispatch(seekTenSeconds(direction))}
      style={[layout.centre, styles.target]}
    >
      <Text type="figureLarge">{direction === 1 ? '+10' : '−10'}</Text>
    </Touchable>
  );

  return (
    <Row gap={4} style={layout.centre}>
      {lineButton(-1)}
      {skipButton(-1)}
      <RoundButton
        tone="gold"
        size={64}
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'player.pause' : 'player.play')}
        isDisabled={hasFailed}
        onPress={() => dispatch(togglePlay())}
      />
      {skipButton(1)}
      {lineButton(1)}
    </Row>
  );
}

const styles = StyleSheet.create({ target: { width: 52, height: 52 } });
