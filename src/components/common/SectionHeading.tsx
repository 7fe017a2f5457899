import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../ui/Text';

export function SectionHeading({ text }: { text: string }): ReactElement {
  return (
    <Text type="label" colour="quiet" role="heading" style={styles.heading}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: 4, paddingTop: 4, paddingBottom: 8 },
});
