import { type ReactElement, type ReactNode, useState } from 'react';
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
  const [size, setSize] = useState<FigureSize | null>(null);
  return (
    <View
      accessible
      role="img"
      aria-label={forSpeech(description)}
      style={style}
      onLayout={({ nativeEvent: { layout } }) => {
        // A browser reports a hidden tab as empty. Keeping the drawing spares redrawing it on return.
        const changed = layout.width !== size?.width || layout.height !== size.height;
        if (changed && layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      <View style={StyleSheet.absoluteFill}>{size && children(size)}</View>
    </View>
  );
}
