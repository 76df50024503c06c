import { useWindowDimensions } from 'react-native';
import { scalable } from '../theme';

/** A width of `points` at the usual text size, which grows as the hiker's text does. */
export const useTextWidth = (points) => scalable(points * useWindowDimensions().fontScale);
