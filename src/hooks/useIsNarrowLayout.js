import { useWindowDimensions } from 'react-native';

// In points at the default font size.
const MIN_WIDE_LAYOUT_WIDTH = 360;

/** Whether a small phone or large text leaves a row too little width for all of its parts. */
export function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_LAYOUT_WIDTH;
}
