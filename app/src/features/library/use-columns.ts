import { useWindowDimensions } from 'react-native';

const LEAST_COLUMN_WIDTH = 380;

/** How many Documents stand side by side: one on an upright phone, and several on a tablet. */
export function useColumns(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(1, Math.floor(width / (LEAST_COLUMN_WIDTH * fontScale)));
}
