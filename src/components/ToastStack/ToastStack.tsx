import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { isLasting, type Notice } from '../../content';
import { GAP, SIZE, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useStyles } from './ToastStack.styles';

type ToastStackProps = { notices: readonly Notice[]; onLastingHeight: (height: number) => void };

/** The lasting notices, and under them those that pass. */
export function ToastStack({ notices, onLastingHeight }: ToastStackProps): ReactElement {
  const styles = useStyles();
  const { largeText } = useTheme();
  const width = Math.min(useWindowDimensions().width, SIZE.phoneWidth) - 2 * GAP.md;

  const toast = ({ kind, text }: Notice): ReactElement => (
    <View key={text} testID={`${kind}-toast`} role="status" aria-live="off" style={styles.toast}>
      {!largeText && <Icon name={kind === 'done' ? 'tick' : 'info'} color="page" />}
      <AppText variant="toast" color="page" style={styles.text}>
        {text}
      </AppText>
    </View>
  );

  return (
    <View style={{ width }}>
      <View onLayout={({ nativeEvent }) => onLastingHeight(nativeEvent.layout.height)}>
        {notices.filter(isLasting).map(toast)}
      </View>
      {notices.filter((notice) => !isLasting(notice)).map(toast)}
    </View>
  );
}
