import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { languageName, NATIVE_LANGUAGES } from '../../domain/languages';
import { ChoiceChip } from '../common/ChoiceChip';

interface Props {
  language: string;
  onChoose(language: string): void;
}

export function LanguageChip({ language, onChoose }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <ChoiceChip
      icon="chevron-down"
      title={t('subtitles.language')}
      text={languageName(language)}
      choices={NATIVE_LANGUAGES.map(value => ({
        value,
        label: languageName(value),
      }))}
      chosen={language}
      onChoose={onChoose}
    />
  );
}
