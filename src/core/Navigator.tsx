import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useContext } from 'react';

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
import { usePalette } from '../theme/useTheme';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

const OPTIONS = {
  headerShown: false,
  // Swiping back from anywhere would fight the scrub bar and the waveform.
  fullScreenGestureEnabled: false,
};

interface LayoutProps {
  route: { name: keyof Routes };
  children: ReactElement;
}

export function Navigator(): ReactElement {
  const blockTaps = useContext(BlockTapsContext);
  const colors = { ...DefaultTheme.colors, background: usePalette().page };

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors }}
      onStateChange={blockTaps}
    >
      <Stack.Navigator screenOptions={OPTIONS} screenLayout={withErrorBoundary}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="AddFilm" component={AddFilmScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Group screenLayout={withOpenFilm}>
          <Stack.Screen name="FilmHome" component={FilmHomeScreen} />
          <Stack.Screen name="Player" component={PlayerScreen} />
          <Stack.Screen name="Sentences" component={SentencesScreen} />
          <Stack.Screen name="Shadowing" component={ShadowingScreen} />
          <Stack.Screen name="Subtitles" component={SubtitlesScreen} />
          <Stack.Screen name="Notes" component={NotesScreen} />
          <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        </Stack.Group>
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
