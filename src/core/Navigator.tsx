import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type PropsWithChildren, type ReactElement, useContext } from 'react';

import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { Header } from '../components/common/Header';
import { OpenFilmGate } from '../components/film/OpenFilmGate';
import { AddFilmScreen } from '../components/screens/AddFilmScreen';
import { FilmHomeScreen } from '../components/screens/FilmHomeScreen';
import { LibraryScreen } from '../components/screens/LibraryScreen';
import { NoteEditorScreen } from '../components/screens/NoteEditorScreen';
import { NotesScreen } from '../components/screens/NotesScreen';
import { PlayerScreen } from '../components/screens/PlayerScreen';
import { SentencesScreen } from '../components/screens/SentencesScreen';
import { SettingsScreen } from '../components/screens/SettingsScreen';
import { ShadowingScreen } from '../components/screens/ShadowingScreen';
import { SubtitlesScreen } from '../components/screens/SubtitlesScreen';
import { BlockTapsContext } from '../components/ui/Touchable';
import { DARK } from '../theme/tokens';
import { usePalette } from '../theme/useTheme';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

interface LayoutProps {
  route: { name: keyof Routes };
  children: ReactElement;
}

export function Navigator(): ReactElement {
  return (
    <ThemedStack>
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="AddFilm" component={AddFilmScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Group screenLayout={withOpenFilm}>
        <Stack.Screen name="FilmHome" component={FilmHomeScreen} />
        <Stack.Screen
          name="Player"
          component={PlayerScreen}
          options={{ statusBarStyle: 'light' }}
        />
        <Stack.Screen name="Sentences" component={SentencesScreen} />
        <Stack.Screen name="Shadowing" component={ShadowingScreen} />
        <Stack.Screen name="Subtitles" component={SubtitlesScreen} />
        <Stack.Screen name="Notes" component={NotesScreen} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
      </Stack.Group>
    </ThemedStack>
  );
}

/** Shows one screen in place of the Library. Only a screen in a stack can set the status bar. */
export function SingleScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <ThemedStack>
      <Stack.Screen name="Library">{() => children}</Stack.Screen>
    </ThemedStack>
  );
}

function ThemedStack({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  const blockTaps = useContext(BlockTapsContext);
  const colors = { ...DefaultTheme.colors, background: palette.page };

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors }}
      onStateChange={blockTaps}
    >
      <Stack.Navigator
        screenLayout={withErrorBoundary}
        screenOptions={{
          headerShown: false,
          // Swiping back from anywhere would fight the scrub bar and the waveform.
          fullScreenGestureEnabled: false,
          // Android takes "auto" for "light".
          statusBarStyle: palette === DARK ? 'light' : 'dark',
        }}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function withErrorBoundary({ route, children }: LayoutProps): ReactElement {
  return (
    <ErrorBoundary header={route.name !== 'Library' && <Header />}>
      {children}
    </ErrorBoundary>
  );
}

function withOpenFilm({ route, children }: LayoutProps): ReactElement {
  return (
    <ErrorBoundary header={<Header />}>
      <OpenFilmGate needsContents={route.name !== 'FilmHome'}>
        {children}
      </OpenFilmGate>
    </ErrorBoundary>
  );
}
