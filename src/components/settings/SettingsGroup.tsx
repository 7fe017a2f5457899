import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '../common/SectionHeading';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';

interface Props {
  heading: string;
  children: ReactNode;
}

export function SettingsGroup({ heading, children }: Props): ReactElement {
  return (
    <View>
      <SectionHeading text={heading} />
      <Card isFlush>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider />}
            <View style={styles.row}>{row}</View>
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 14 } });
