import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import {
  type PassageHandle,
  PassagePage,
  PermissionGate,
  ReadingControls,
  Remark,
  ScreenFrame,
} from '../../components';
import { CUT_OFFS, MICROPHONE_FAULTS, MUTED, READ, TOO_SHORT } from '../../content';
import { leaveReading, usePermissionStore, useReadingStore } from '../../stores';
import { useTheme } from '../../theme';

export function ReadScreen(): ReactElement {
  const navigation = useNavigation();
  const { largeText } = useTheme();
  const passage = useRef<PassageHandle>(null);
  const allowed = usePermissionStore((state) => state.permission === 'granted');
  const status = useReadingStore((state) => state.status);
  const fault = useReadingStore((state) => state.fault);
  const cutOff = useReadingStore((state) => state.cutOff);
  const muted = useReadingStore((state) => state.muted);

  useFocusEffect(useCallback(() => leaveReading, []));
  useEffect(() => {
    // Every reading begins at the first line.
    passage.current?.rewind();
    if (status === 'done') navigation.navigate('Result');
  }, [status, fault, navigation]);

  if (!allowed) return <PermissionGate title={READ.title} />;

  const problem = status === 'tooShort' ? TOO_SHORT : fault && MICROPHONE_FAULTS[fault];
  const remark = muted ? MUTED : problem;
  const remarks = remark && <Remark problem text={remark} detail={cutOff && CUT_OFFS[cutOff]} />;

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
