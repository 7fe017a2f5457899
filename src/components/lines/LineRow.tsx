import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasEnglish, type Line } from '../../domain/lines/lines';
import { masteryOf } from '../../domain/lines/mastery';
import { SUBTITLE_SLOTS, type SubtitleSlot } from '../../domain/lines/tracks';
import { useAppSelector } from '../../hooks/store';
import {
  selectMasteries,
  selectNotedLineIds,
} from '../../stores/openFilm/selectors';
import { TOUCH_TARGET } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { clockTime } from '../../utils/clockTime';
import { Sheet } from '../common/Sheet';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MasteryPicker } from './MasteryPicker';
import { MasteryRing } from './MasteryRing';
import { SpokenText } from './SpokenText';

interface Props {
  line: Line;
  isCurrent: boolean;
  /** The languages to show, the leading one first. */
  slots?: readonly SubtitleSlot[];
  /** Without it, the row is only there to be read. */
  onPress?(line: Line): void;
  onOpenNotes?(line: Line): void;
}

export const LineRow = memo(function LineRow({
  line,
  isCurrent,
  slots = SUBTITLE_SLOTS,
  onPress,
  onOpenNotes,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const mastery = useAppSelector(state =>
    masteryOf(selectMasteries(state), line.id),
  );
  const hasNote = useAppSelector(state =>
    selectNotedLineIds(state).has(line.id),
  );
  // Lists reuse rows, so this one may show another line by the time the picker closes.
  const [pickerLine, setPickerLine] = useState<Line | null>(null);
  const closePicker = (): void => setPickerLine(null);
  const masteryName = t(`lines.mastery.${mastery}`);
  const [leading = '', second = ''] = slots.map(slot => line[slot]);
  const label = [leading, second, hasEnglish(line) && masteryName]
    .filter(Boolean)
    .join(' ');

  const noteIcon = (
    <Icon name="document-text-outline" size={17} colour="quiet" />
  );
  const words = (
    <>
      <Text
        type="figure"
        colour={isCurrent ? 'goldText' : 'quiet'}
        style={styles.time}
      >
        {clockTime(line.startMs)}
      </Text>
      <View style={layout.fill}>
        {leading !== '' && (
          <Text type={isCurrent ? 'lineCurrent' : 'line'}>
            <SpokenText text={leading} />
          </Text>
        )}
        {second !== '' && (
          <Text type="small" colour="quiet">
            {second}
          </Text>
        )}
      </View>
      {hasNote && !onOpenNotes && noteIcon}
    </>
  );

  return (
    <View style={[styles.row, isCurrent && styles.current]}>
      {onPress ? (
        <Touchable
          label={label}
          isOn={isCurrent}
          onPress={() => onPress(line)}
          style={styles.words}
        >
          {words}
        </Touchable>
      ) : (
        <View accessible style={styles.words}>
          {words}
        </View>
      )}
      {hasNote && onOpenNotes && (
        <Touchable
          label={t('notes.ofLine')}
          onPress={() => onOpenNotes(line)}
          style={styles.note}
        >
          {noteIcon}
        </Touchable>
      )}
      {hasEnglish(line) && (
        <Touchable
          label={`${t('shadowing.mastery')}, ${masteryName}`}
          onPress={() => setPickerLine(line)}
          style={[layout.centre, styles.ring]}
        >
          <MasteryRing mastery={mastery} size={18} />
        </Touchable>
      )}
      {pickerLine && (
        <Sheet title={pickerLine.english} onClose={closePicker}>
          <MasteryPicker lines={[pickerLine]} onChosen={closePicker} />
        </Sheet>
      )}
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row' },
  current: { backgroundColor: palette.goldTint },
  words: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
    paddingVertical: 11,
  },
  time: { minWidth: 34 },
  note: {
    width: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginLeft: -20,
  },
  ring: { width: TOUCH_TARGET },
}));
