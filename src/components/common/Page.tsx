import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { usePageInsets } from '../../hooks/usePageInsets';
import { COLUMN_WIDTH, PAGE_MARGIN } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { layout } from '../ui/layout';

interface Props {
  header?: ReactNode;
  /** The main action, pinned above the bottom inset and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen's frame: one column, clear of the notch and centred on a tablet. */
export function Page({ header, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = usePageInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[layout.fill, insets]}>
        <View style={styles.column}>
          {header}
          <View style={layout.fill}>{children}</View>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: PAGE_MARGIN,
  },
  footer: { gap: 8, paddingTop: 10 },
}));
