export * from './colors';
export * from './createThemedStyles';
export * from './motion';
export * from './radii';
export * from './shadows';
export * from './spacing';
export * from './ThemeContext';
export * from './typography';
