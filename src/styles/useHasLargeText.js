import { useWindowDimensions } from 'react-native';

/** From here on, things set side by side leave each other too little room and are stacked. */
export const useHasLargeText = () => useWindowDimensions().fontScale >= 1.5;
