import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/store';
import { selectLines } from '../../stores/openFilm/selectors';
import {
  selectSubtitleMode,
  selectViewing,
} from '../../stores/playback/selectors';
import { ScrollArea } from '../common/ScrollArea';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { FollowingList } from './FollowingList';

/** With subtitles off the list is folded away, so that it gives nothing away. */
export function PhoneLines(): ReactElement {
  const { t } = useTranslation();
  const hasLines = useAppSelector(selectLines).length > 0;
  const hasSubtitlesOn = useAppSelector(
    state => selectSubtitleMode(state) !== 'none',
  );
  const stage = useAppSelector(state => selectViewing(state).session.stage);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const toggle = hasLines && !hasSubtitlesOn && (
    <View style={layout.centre}>
      <Chip
        icon={isUnfolded ? 'chevron-up' : 'list'}
        label={t(isUnfolded ? 'player.hideLines' : 'player.showLines')}
        onPress={() => setIsUnfolded(!isUnfolded)}
      />
    </View>
  );

  if (hasLines && (hasSubtitlesOn || isUnfolded)) {
    return (
      <View style={layout.fill}>
        {toggle}
        <FollowingList />
      </View>
    );
  }

  return (
    <ScrollArea>
      <View style={[layout.centre, styles.folded]}>
        <Text type="quote" colour="quiet" isCentred>
          {t(`film.stages.${stage}.body`)}
        </Text>
        {toggle}
      </View>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  folded: { flexGrow: 1, gap: 8, paddingHorizontal: 16 },
});
