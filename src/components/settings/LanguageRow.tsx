import { useState, type ReactElement } from 'react';

import { languageName } from '../../domain/languages';
import { ChoiceSheet } from '../common/ChoiceSheet';
import { ListRow } from '../common/ListRow';
import type { IconName } from '../ui/Icon';

interface Props<Tag> {
  icon: IconName;
  label: string;
  languages: readonly Tag[];
  chosen: Tag;
  onChoose(language: Tag): void;
}

export function LanguageRow<Tag extends string>({
  icon,
  label,
  languages,
  chosen,
  onChoose,
}: Props<Tag>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        detail={languageName(chosen)}
        endIcon="chevron-forward"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={label}
          choices={languages.map(value => ({
            value,
            label: languageName(value),
          }))}
          chosen={chosen}
          onChoose={onChoose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
