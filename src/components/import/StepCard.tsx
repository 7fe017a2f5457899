import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const BADGES = {
  open: { name: 'ellipse-outline', colour: 'quiet' },
  done: { name: 'checkmark-circle', colour: 'teal' },
  failed: { name: 'alert-circle', colour: 'error' },
} as const;

export type StepState = keyof typeof BADGES;

interface Props {
  heading: (string | number)[];
  state: StepState;
  children: ReactNode;
}

export function StepCard({ heading, state, children }: Props): ReactElement {
  return (
    <Card
      outline={state === 'failed' ? 'error' : 'hairline'}
      style={styles.card}
    >
      <Icon {...BADGES[state]} size={25} />
      <View style={styles.content}>
        <Text type="label" colour="quiet">
          {heading.join(' · ')}
        </Text>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 10, paddingBottom: 8 },
  content: { flex: 1, gap: 2 },
});
