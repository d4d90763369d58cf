import { type ReactElement, useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toasts from 'react-native-toast-notifications';
import { isLasting, type Notice, NOTICES } from '../../content';
import { announceInFull, UNTOUCHABLE } from '../../device';
import {
  useFailureNotice,
  useHistoryStore,
  useNoticeStore,
  usePreferencesStore,
  withdrawPassingNotices,
} from '../../stores';
import { ToastStack } from '../ToastStack';
import { useLeftSaves } from '../WaitingSave';

/** The library takes 0 for no end. */
const DURATION_MS = { done: 2200, warning: 6000, failure: 0, waiting: 0 };

/** The lasting ones first, with only the newest wait. The same words come once, as when both storage keys are damaged. */
function noticesToShow(notices: readonly Notice[]): Notice[] {
  const ordered = [
    ...notices.filter(({ kind }) => kind === 'failure'),
    ...notices.filter(({ kind }) => kind === 'waiting').slice(-1),
    ...notices.filter((notice) => !isLasting(notice)),
  ];
  return ordered.filter((notice) => ordered.find(({ text }) => text === notice.text) === notice);
}

/** Shows and reads out the stores' notices. At the top, they cover no main button and no tab. */
export function NoticeToasts({ onLastingHeight }: { onLastingHeight: (height: number) => void }): ReactElement {
  const toasts = useRef<Toasts>(null);
  const { notices, edition } = useNoticeStore();
  const insets = useSafeAreaInsets();
  const statuses = [usePreferencesStore((state) => state.status), useHistoryStore((state) => state.status)];
  useFailureNotice(NOTICES.unreadable, statuses.includes('unreadable'));
  const leftSaveFailed = useLeftSaves().some(({ busy }) => !busy);
  useFailureNotice(NOTICES.leftUnsaved, leftSaveFailed);

  useEffect(() => {
    if (notices.length === 0) return onLastingHeight(0);
    const shown = noticesToShow(notices);
    announceInFull(shown.map(({ text }) => text).join('\n'));
    toasts.current?.show(<ToastStack notices={shown} onLastingHeight={onLastingHeight} />, {
      duration: Math.max(...notices.map(({ kind }) => DURATION_MS[kind])),
      onClose: () => withdrawPassingNotices(edition),
    });
  }, [notices, edition, onLastingHeight]);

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
