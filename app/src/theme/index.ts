export * from './colors';
export * from './motion';
export * from './navigationTheme';
export * from './ThemeProvider';
export * from './tokens';
export * from './typography';
