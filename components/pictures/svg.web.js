// A browser draws these itself, and react-native-svg would be a twentieth of what the first screen waits for.
export const Circle = 'circle';
export const Path = 'path';
export const Svg = 'svg';
