import { useWindowDimensions } from 'react-native';

// A 360-point window falls below this from a font scale of 1.3.
const MIN_SCALED_WIDTH_FOR_ROWS = 280;

/** Whether the system font scale leaves too little width for texts side by side. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH_FOR_ROWS;
}
