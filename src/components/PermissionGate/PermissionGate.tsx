import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { GATE } from '../../content';
import { openSystemSettings } from '../../microphone';
import { askForMicrophone, refreshPermission, usePermissionStore, usePreferencesStore } from '../../stores';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { GateDrawing } from '../GateDrawing';
import { Remark } from '../Remark';
import { ScreenFrame } from '../ScreenFrame';
import { ScrollBody } from '../ScrollBody';
import { useStyles } from './PermissionGate.styles';

const ANSWER_SHOWN_MS = 4000;

/** A browser's way out of a block. If the block is lifted, the gate goes and this with it. */
function CheckAgain(): ReactElement {
  // The answer passes, so that the next check gets one of its own.
  const [answers, setAnswers] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setAnswers(0), ANSWER_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [answers]);

  async function check(): Promise<void> {
    await refreshPermission();
    if (usePermissionStore.getState().permission === 'blocked') setAnswers((count) => count + 1);
  }

  return (
    <>
      {answers > 0 && <Remark key={answers} problem text={GATE.stillBlocked} />}
      <Button label={GATE.checkAgain} onPress={check} />
    </>
  );
}

type PermissionGateProps = { title: string; onAllowed?: () => void };

/** Stands in for a screen that needs the microphone, until it is allowed. */
export function PermissionGate({ title, onAllowed }: PermissionGateProps): ReactElement {
  const styles = useStyles();
  const blocked = usePermissionStore((state) => state.permission === 'blocked');
  const askedBefore = usePreferencesStore((state) => state.micPromptShown);

  async function allow(): Promise<void> {
    if (await askForMicrophone()) onAllowed?.();
  }

  const block = openSystemSettings
    ? { text: GATE.blockedOnPhone, wayOut: <Button label={GATE.openSettings} onPress={allow} /> }
    : { text: GATE.blockedInBrowser, wayOut: <CheckAgain /> };
  const button = blocked ? block.wayOut : <Button label={GATE.allow} icon="microphone" onPress={allow} />;

  return (
    <ScreenFrame title={title} withRange footer={button}>
      <ScrollBody>
        {blocked && <Remark problem text={block.text} />}
        <View style={styles.welcome}>
          <View style={styles.words}>
            <AppText variant="heading" heading={2} centred>
              {GATE.title}
            </AppText>
            <AppText color="inkSoft" centred>
              {GATE.reason}
            </AppText>
          </View>
          <GateDrawing />
        </View>
        {!blocked && (
          <AppText variant="note" color="inkSoft" centred>
            {askedBefore ? GATE.askAgain : GATE.firstTime}
          </AppText>
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}
