import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import {
  ListenButton,
  LiveChart,
  LiveReadout,
  PermissionGate,
  RangeOffer,
  Remark,
  ScreenFrame,
  ScrollBody,
} from '../../components';
import { LIVE, MICROPHONE_FAULTS, MUTED } from '../../content';
import { leaveLive, startLive, stopLive, useLiveStore, usePermissionStore } from '../../stores';

export function LiveScreen(): ReactElement {
  const navigation = useNavigation();
  const allowed = usePermissionStore((state) => state.permission === 'granted');
  const listening = useLiveStore((state) => state.listening);
  const fault = useLiveStore((state) => state.fault);
  const muted = useLiveStore((state) => state.muted);
  useFocusEffect(useCallback(() => leaveLive, []));

  // A browser's prompt leaves the tabs usable, so Live may be out of sight when the answer comes.
  if (!allowed) return <PermissionGate title={LIVE.title} onAllowed={() => navigation.isFocused() && startLive()} />;

  const button = <ListenButton listening={listening} failed={fault !== null} onStart={startLive} onStop={stopLive} />;
  return (
    <ScreenFrame title={LIVE.title} withRange footer={button}>
      <ScrollBody>
        {fault ? <Remark problem text={MICROPHONE_FAULTS[fault]} /> : <LiveReadout />}
        {muted ? <Remark problem text={MUTED} /> : !fault && <RangeOffer />}
        <LiveChart />
      </ScrollBody>
    </ScreenFrame>
  );
}
