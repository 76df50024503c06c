import { useIsFocused } from '@react-navigation/native';

/** For parts that follow the position or the compass by themselves, which a hidden map must not. */
export function WhileInView({ children }) {
  return useIsFocused() ? children : null;
}
