import { Fragment, type ReactElement } from 'react';

import { Divider } from '../ui/Divider';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  isDisabled?: boolean;
}

export interface ChoiceProps<Value> {
  title: string;
  choices: Choice<Value>[];
  chosen: Value | undefined;
  onChoose(value: Value): void;
}

export function ChoiceSheet<Value extends string | number>({
  title,
  choices,
  chosen,
  onChoose,
  onClose,
}: ChoiceProps<Value> & { onClose(): void }): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {choices.map(({ value, ...row }) => (
        <Fragment key={value}>
          <Divider />
          <ListRow
            {...row}
            role="radio"
            isOn={value === chosen}
            endIcon={value === chosen ? 'checkmark' : undefined}
            onPress={() => {
              onClose();
              onChoose(value);
            }}
          />
        </Fragment>
      ))}
    </Sheet>
  );
}
