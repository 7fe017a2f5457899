import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton, type RoundButtonProps } from '../ui/RoundButton';
import { Text } from '../ui/Text';

export function CaptionedButton(props: RoundButtonProps): ReactElement {
  return (
    <View style={styles.column}>
      <RoundButton {...props} />
      <Text
        type="control"
        colour="quiet"
        numberOfLines={1}
        adjustsFontSizeToFit
        aria-hidden
        style={props.isDisabled && styles.disabled}
      >
        {props.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, maxWidth: 116, alignItems: 'center', gap: 3 },
  disabled: { opacity: 0.4 },
});
