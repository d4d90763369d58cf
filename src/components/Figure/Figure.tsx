import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { forSpeech } from '../../content';

export type FigureSize = { width: number; height: number };

type FigureProps = {
  /** What a screen reader gets in place of the picture. */
  description: string;
  style: StyleProp<ViewStyle>;
  children: (size: FigureSize) => ReactNode;
};

/** A picture that is drawn to the size it is given. */
export function Figure({ description, style, children }: FigureProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  const resize = useCallback((size?: FigureSize) => {
    // A browser reports a hidden tab as empty. Keeping the drawing spares redrawing it on return.
    if (!size?.width) return;
    setWidth(Math.round(size.width));
    setHeight(Math.round(size.height));
  }, []);
  // `onLayout` comes a frame or two late, so the first size is read directly.
  const measureOnMount = useCallback((view: View | null) => resize(view?.getBoundingClientRect?.()), [resize]);

  return (
    <View
      ref={measureOnMount}
      accessible
      role="img"
      aria-label={forSpeech(description)}
      style={style}
      onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}
    >
      <View style={StyleSheet.absoluteFill}>{width > 0 && children({ width, height })}</View>
    </View>
  );
}
