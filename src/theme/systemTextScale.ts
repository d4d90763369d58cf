import { useWindowDimensions } from 'react-native';

export const SYSTEM_ENLARGES_TEXT: boolean = true;

export function useSystemTextScale(): number {
  return useWindowDimensions().fontScale;
}
