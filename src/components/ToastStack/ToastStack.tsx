import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Notice } from '../../content';
import { GAP, SIZE, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useStyles } from './ToastStack.styles';

type ToastStackProps = { notices: readonly Notice[]; onFailuresHeight: (height: number) => void };

/** The failures, and under them the notices that pass. */
export function ToastStack({ notices, onFailuresHeight }: ToastStackProps): ReactElement {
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
      <View onLayout={({ nativeEvent }) => onFailuresHeight(nativeEvent.layout.height)}>
        {notices.filter(({ kind }) => kind === 'failure').map(toast)}
      </View>
      {notices.filter(({ kind }) => kind !== 'failure').map(toast)}
    </View>
  );
}
