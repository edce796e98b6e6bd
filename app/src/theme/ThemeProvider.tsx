import { TamaguiProvider } from '@tamagui/core';
import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, type ReactNode } from 'react';

import { palettes, resolveColor, type ColorScheme, type ColorToken, type Palette } from './colors';
import { tamaguiConfig } from './tamagui.config';

const ColorSchemeContext = createContext<ColorScheme>('light');

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps) {
  return (
    <ColorSchemeContext value={colorScheme}>
      <TamaguiProvider config={tamaguiConfig} defaultTheme={colorScheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </TamaguiProvider>
    </ColorSchemeContext>
  );
}

export function useActiveColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Returns the raw colours, for libraries that cannot read a `$token`. */
export function usePalette(): Palette {
  return palettes[useActiveColorScheme()];
}

export function useColor(token: ColorToken): string {
  return resolveColor(usePalette(), token);
}
