import { type ReactElement, useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toasts from 'react-native-toast-notifications';
import { NOTICES } from '../../content';
import { announce, UNTOUCHABLE } from '../../device';
import {
  noticesToShow,
  useFailureNotice,
  useHistoryStore,
  useNoticeStore,
  usePreferencesStore,
  withdrawPassingNotices,
} from '../../stores';
import { ToastStack } from '../ToastStack';

/** The library takes 0 for no end. */
const DURATION_MS = { done: 2200, warning: 6000, failure: 0 };

/** Shows and reads out the stores' notices. At the top, they cover no main button and no tab. */
export function NoticeToasts({ onFailuresHeight }: { onFailuresHeight: (height: number) => void }): ReactElement {
  const toasts = useRef<Toasts>(null);
  const { notices, edition } = useNoticeStore();
  const insets = useSafeAreaInsets();
  const statuses = [usePreferencesStore((state) => state.status), useHistoryStore((state) => state.status)];
  useFailureNotice(NOTICES.unreadable, statuses.includes('unreadable'));

  useEffect(() => {
    if (notices.length === 0) return onFailuresHeight(0);
    const shown = noticesToShow(notices);
    // All together, since an announcement cuts off the one before it.
    announce(shown.map(({ text }) => text).join('\n'));
    toasts.current?.show(<ToastStack notices={shown} onFailuresHeight={onFailuresHeight} />, {
      duration: Math.max(...notices.map(({ kind }) => DURATION_MS[kind])),
      onClose: () => withdrawPassingNotices(edition),
    });
  }, [notices, edition, onFailuresHeight]);

  return (
    <View style={StyleSheet.absoluteFill} {...UNTOUCHABLE}>
      <Toasts
        // The library can lose a hide that is close to a show, so each change starts it afresh.
        key={edition}
        ref={toasts}
        placement="top"
        // Its SafeAreaView adds the inset, except on Android.
        offset={Platform.OS === 'android' ? insets.top : 0}
        swipeEnabled={false}
        renderToast={({ message }) => <>{message}</>}
      />
    </View>
  );
}
