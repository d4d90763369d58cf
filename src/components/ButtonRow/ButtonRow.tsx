import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './ButtonRow.styles';

/** Buttons side by side, wrapping when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  );
}
