import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { PassagePage, PermissionGate, ReadingControls, Remark, ScreenFrame } from '../../components';
import { MICROPHONE_FAULTS, READ, TOO_SHORT } from '../../content';
import { stopReading, usePermissionStore, useReadingStore } from '../../stores';
import { useTheme } from '../../theme';

export function ReadScreen(): ReactElement {
  const navigation = useNavigation();
  const { largeText } = useTheme();
  const passage = useRef<ScrollView>(null);
  const allowed = usePermissionStore((state) => state.permission === 'granted');
  const status = useReadingStore((state) => state.status);
  const fault = useReadingStore((state) => state.fault);

  useFocusEffect(useCallback(() => () => stopReading('leftTab'), []));
  useEffect(() => {
    // Every reading begins at the first line.
    passage.current?.scrollTo({ y: 0, animated: false });
    if (status === 'done') navigation.navigate('Result');
  }, [status, fault, navigation]);

  if (!allowed) return <PermissionGate title={READ.title} />;

  const problem = status === 'tooShort' ? TOO_SHORT : fault && MICROPHONE_FAULTS[fault];
  const remarks = problem && <Remark problem text={problem} />;

  // In large text the remarks would push the button off the screen, so they scroll with the passage.
  const footer = (
    <>
      {!largeText && remarks}
      <ReadingControls failed={problem !== null} />
    </>
  );

  return (
    <ScreenFrame title={READ.title} withRange footer={footer}>
      <PassagePage ref={passage}>{largeText && remarks}</PassagePage>
    </ScreenFrame>
  );
}
