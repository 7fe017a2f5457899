import { useState, type ReactElement } from 'react';

import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { ChoiceSheet, type ChoiceProps } from './ChoiceSheet';

interface Props<Value> extends ChoiceProps<Value> {
  text: string;
  icon?: IconName;
  isGold?: boolean;
  isDisabled?: boolean;
}

/** A chip that shows a setting, and opens the sheet that changes it. */
export function ChoiceChip<Value extends string | number>({
  text,
  icon,
  isGold,
  isDisabled,
  ...sheet
}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        label={`${sheet.title}, ${text}`}
        text={text}
        icon={icon}
        isGold={isGold}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...sheet} onClose={() => setIsOpen(false)} />}
    </>
  );
}
