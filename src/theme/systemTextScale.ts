import { useWindowDimensions } from 'react-native';

export function useSystemTextScale(): number {
  return useWindowDimensions().fontScale;
}
