import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import Glyph from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useSyncExternalStore, type ReactNode } from 'react';
import { Appearance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, Portal, type MD3Theme } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './confirm';
import { Layer, LayersProvider } from './layers';
import { palettes, type Palette } from './palettes';
import { TaskProvider } from './tasks';
import { fonts, SchemeContext } from './theme';
import { ToastProvider } from './toast';

const FONT_FILES = {
  ...Glyph.font,
  [fonts.regular]: IBMPlexSans_400Regular,
  [fonts.strong]: IBMPlexSans_600SemiBold,
  [fonts.mono]: IBMPlexMono_500Medium,
};

const paperTheme = (base: MD3Theme, { ink, scrim }: Palette): MD3Theme => ({
  ...base,
  colors: { ...base.colors, primary: ink, backdrop: scrim },
});

const PAPER_THEMES = {
  light: paperTheme(MD3LightTheme, palettes.light),
  dark: paperTheme(MD3DarkTheme, palettes.dark),
};

function onSchemeChange(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** Fonts, theme, toasts, questions and progress: all that the controls in this folder need above them. */
export function UiProvider({ children }: { children: ReactNode }) {
  const scheme = useSyncExternalStore(onSchemeChange, () =>
    Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
  );
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);
  return (
    <SchemeContext value={scheme}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palettes[scheme].paper }}>
        <StatusBar />
        <SafeAreaProvider>
          <LayersProvider>
            <ToastProvider>
              <PaperProvider theme={PAPER_THEMES[scheme]}>
                <ConfirmProvider>
                  <TaskProvider>{(fontsLoaded || fontFailure !== null) && children}</TaskProvider>
                </ConfirmProvider>
              </PaperProvider>
            </ToastProvider>
          </LayersProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </SchemeContext>
  );
}

/** The screens' dialogs render here, and so see every context that is above this. */
export function DialogHost({ children }: { children: ReactNode }) {
  return (
    <Portal.Host>
      <Layer>{children}</Layer>
    </Portal.Host>
  );
}
