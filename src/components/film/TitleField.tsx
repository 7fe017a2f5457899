import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';

import { MAX_TITLE_LENGTH } from '../../domain/films/title';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface Props extends TextInputProps {
  /** What is in the field. Null until there is a title to show, which is no error yet. */
  title: string | null;
  step?: number;
}

export function TitleField({ title, step, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const isBlank = title?.trim() === '';
  useAnnouncement(isBlank ? t('import.titleBlank') : null);

  return (
    <Card outline={isBlank ? 'error' : 'hairline'} style={styles.card}>
      <Row isSpread>
        <Text type="label" colour="quiet">
          {step && `${step} · `}
          {t('import.titleField')}
        </Text>
        <Text type="figure" colour="quiet">
          {title?.length ?? 0} / {MAX_TITLE_LENGTH}
        </Text>
      </Row>
      <TextField
        type="subheading"
        label={t('import.titleField')}
        placeholder={t('import.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        {...field}
      />
      {isBlank && (
        <Text type="small" colour="error" style={styles.error}>
          {t('import.titleBlank')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 2 },
  error: { paddingBottom: 10 },
});
