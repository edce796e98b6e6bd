export * from './colors';
export * from './motion';
export * from './navigation-theme';
export * from './ThemeProvider';
export * from './tokens';
export * from './typography';
