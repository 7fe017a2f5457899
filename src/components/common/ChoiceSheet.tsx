import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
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
  hint?: string;
  /** Further rows, below the choices. */
  children?: ReactNode;
}

export function ChoiceSheet<Value extends string | number>({
  title,
  choices,
  chosen,
  onChoose,
  onClose,
  hint,
  children,
}: ChoiceProps<Value> & { onClose(): void }): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {hint !== undefined && (
        <Text type="small" colour="quiet" style={styles.hint}>
          {hint}
        </Text>
      )}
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
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: 12 } });
