import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { ScrollArea } from './ScrollArea';

interface Props {
  /** Without one, the app's logo is shown. */
  icon?: IconName;
  title: string;
  body: string;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  body,
  children,
}: Props): ReactElement {
  const styles = useStyles();

  return (
    <ScrollArea>
      <View style={[layout.centre, styles.block]}>
        <View style={styles.picture}>
          {icon ? (
            <View style={[layout.centre, styles.disc]}>
              <Icon name={icon} size={32} colour="goldText" />
            </View>
          ) : (
            <Logo squareSize={21} />
          )}
        </View>
        <Text type={icon ? 'subheading' : 'heading'} role="heading" isCentred>
          {title}
        </Text>
        <Text colour="quiet" isCentred style={styles.body}>
          {body}
        </Text>
        {children}
      </View>
    </ScrollArea>
  );
}

const useStyles = themedStyles(palette => ({
  block: { flexGrow: 1, gap: 10, paddingVertical: 16 },
  picture: { marginBottom: 12 },
  disc: {
    width: 72,
    height: 72,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.chip,
  },
  body: { maxWidth: 320 },
}));
