import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasEnglish, type Line } from '../../domain/lines/lines';
import { masteryOf } from '../../domain/lines/mastery';
import { useAppSelector } from '../../hooks/store';
import {
  selectMasteries,
  selectNotedLineIds,
} from '../../stores/openFilm/selectors';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { clockTime } from '../../utils/clockTime';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MasteryRing } from './MasteryRing';

interface Props {
  line: Line;
  isCurrent: boolean;
  /** Without it, the row is only there to be read. */
  onPress?(line: Line): void;
  onOpenNotes?(line: Line): void;
}

export const LineRow = memo(function LineRow({
  line,
  isCurrent,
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
  const style = [styles.row, isCurrent && styles.current];
  const label = [
    line.english,
    line.native,
    hasEnglish(line) && t(`lines.mastery.${mastery}`),
  ]
    .filter(Boolean)
    .join(' ');

  const content = (
    <>
      <Text
        type="figure"
        colour={isCurrent ? 'goldText' : 'quiet'}
        style={styles.time}
      >
        {clockTime(line.startMs)}
      </Text>
      <View style={layout.fill}>
        {hasEnglish(line) && (
          <Text type={isCurrent ? 'lineCurrent' : 'line'}>{line.english}</Text>
        )}
        {line.native !== '' && (
          <Text type="small" colour="quiet">
            {line.native}
          </Text>
        )}
      </View>
      {hasNote && (
        <Icon name="document-text-outline" size={17} colour="quiet" />
      )}
      {hasEnglish(line) && <MasteryRing mastery={mastery} size={18} />}
    </>
  );

  return (
    <View>
      {onPress ? (
        <Touchable
          label={label}
          isOn={isCurrent}
          onPress={() => onPress(line)}
          style={style}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={style}>
          {content}
        </View>
      )}
      {hasNote && onOpenNotes && (
        <Touchable
          label={t('notes.ofLine')}
          onPress={() => onOpenNotes(line)}
          style={styles.overNoteIcon}
        >
          {({ pressed }) => pressed && <View style={styles.noteHalo} />}
        </Touchable>
      )}
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 11,
  },
  current: { backgroundColor: palette.goldTint },
  time: { minWidth: 34 },
  // Beside the row and not inside it, where a screen reader could not reach it.
  overNoteIcon: {
    position: 'absolute',
    top: 0,
    right: 26,
    bottom: 0,
    width: TOUCH_TARGET,
    justifyContent: 'center',
  },
  noteHalo: {
    height: TOUCH_TARGET,
    borderRadius: RADIUS.pill,
    opacity: 0.15,
    backgroundColor: palette.text,
  },
}));
