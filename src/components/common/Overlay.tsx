import {
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
} from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { AlwaysDark, themedStyles } from '../../theme/useTheme';
import { required } from '../../utils/required';
import { FadeIn } from '../ui/FadeIn';
import { layout } from '../ui/layout';
import { PortalContext } from './PortalHost';

export const EXIT_MS = 200;

interface Props {
  onClose(): void;
  children: ReactNode;
}

/** Shows its children over a scrim. The scrim and Android's back button close it. */
export function Overlay({ onClose, children }: Props): null {
  const { t } = useTranslation();
  const styles = useStyles();
  const id = useId();
  const setLayer = required(useContext(PortalContext), 'portal host');
  const isAlwaysDark = useContext(AlwaysDark);
  const onBack = useEffectEvent(() => {
    onClose();
    return true;
  });

  useLayoutEffect(() => {
    setLayer(
      id,
      <AlwaysDark value={isAlwaysDark}>
        <FadeIn onAccessibilityEscape={onClose} style={layout.absoluteFill}>
          <Animated.View
            exiting={FadeOut.duration(EXIT_MS)}
            style={[layout.absoluteFill, styles.scrim]}
          >
            <Pressable
              role="button"
              aria-label={t('common.close')}
              onPress={onClose}
              style={layout.fill}
            />
          </Animated.View>
          <KeyboardAvoidingView
            behavior="padding"
            style={[layout.fill, layout.passThrough]}
          >
            {children}
          </KeyboardAvoidingView>
        </FadeIn>
      </AlwaysDark>,
    );
  });

  // Before the layer mounts, so that a field of its own can still take the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => () => setLayer(id, null), [id, setLayer]);

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', onBack);
    return () => back.remove();
  }, []);

  return null;
}

const useStyles = themedStyles(palette => ({
  scrim: { backgroundColor: palette.scrim },
}));
