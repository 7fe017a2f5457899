import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Line } from '../../domain/lines/lines';
import type { Note } from '../../domain/note';
import { useFormat } from '../../hooks/useFormat';
import { TOUCH_TARGET } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LineQuote } from './LineQuote';

interface Props {
  note: Note;
  line: Line | undefined;
  onEdit(): void;
  onOpenLine(line: Line): void;
}

export function NoteCard({
  note,
  line,
  onEdit,
  onOpenLine,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();

  return (
    <Card style={styles.card}>
      {line && (
        <Touchable
          label={t('notes.goToLine', { line: line.english })}
          onPress={() => onOpenLine(line)}
          style={styles.quote}
        >
          <LineQuote text={note.quote ?? line.english} startMs={line.startMs} />
        </Touchable>
      )}
      <Touchable
        label={t('notes.editThis', { text: note.text })}
        onPress={onEdit}
        style={[styles.body, line && styles.underQuote]}
      >
        {!line && note.quote !== null && <LineQuote text={note.quote} />}
        <Text numberOfLines={8}>{note.text}</Text>
        <Text type="small" colour="quiet">
          {format.day(note.updatedAt)}
        </Text>
      </Touchable>
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    gap: 0,
    marginBottom: 16,
    paddingVertical: 0,
    boxShadow: `0 4px 0 ${palette.cardEdge}`,
  },
  quote: { minHeight: TOUCH_TARGET, paddingTop: 14, paddingBottom: 8 },
  body: { gap: 4, paddingVertical: 14 },
  underQuote: { paddingTop: 0 },
}));
