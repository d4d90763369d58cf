import { type ReactElement, useEffect, useRef } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toasts from 'react-native-toast-notifications';
import type { Notice } from '../../content';
import { announce } from '../../device';
import { clearNotice, useNoticeStore } from '../../stores';
import { GAP, SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useStyles } from './NoticeToasts.styles';

const DURATION_MS = { done: 2200, problem: 6000 };

function Toast({ notice }: { notice: Notice }): ReactElement {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width, SIZE.phoneWidth) - 2 * GAP.md;
  return (
    <View role="status" aria-live="off" style={[styles.toast, { width }]}>
      <Icon name={notice.kind === 'done' ? 'tick' : 'info'} color="page" />
      <AppText color="page" style={styles.text}>
        {notice.text}
      </AppText>
    </View>
  );
}

/** Shows and reads out the stores' notices, one at a time. At the top, they cover no Retry button and no tab. */
export function NoticeToasts(): ReactElement {
  const toasts = useRef<Toasts>(null);
  const notice = useNoticeStore((state) => state.notice);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    clearNotice();
    announce(notice.text);
    toasts.current?.hideAll();
    toasts.current?.show(<Toast notice={notice} />, { duration: DURATION_MS[notice.kind] });
  }, [notice]);

  // The library keeps clear of the status bar on iOS only.
  const offsetTop = GAP.xs + (Platform.OS === 'ios' ? 0 : insets.top);
  return (
    <Toasts
      ref={toasts}
      placement="top"
      offsetTop={offsetTop}
      swipeEnabled={false}
      renderToast={({ message }) => <>{message}</>}
    />
  );
}
