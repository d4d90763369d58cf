import type { ReactElement } from 'react';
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

const WAY_OUT_OF_BLOCK = openSystemSettings
  ? { text: GATE.blockedOnPhone, label: GATE.openSettings, onPress: openSystemSettings }
  : { text: GATE.blockedInBrowser, label: GATE.checkAgain, onPress: refreshPermission };

type PermissionGateProps = { title: string; onAllowed?: () => void };

/** Stands in for a screen that needs the microphone, until it is allowed. */
export function PermissionGate({ title, onAllowed }: PermissionGateProps): ReactElement {
  const styles = useStyles();
  const blocked = usePermissionStore((state) => state.permission === 'blocked');
  const askedBefore = usePreferencesStore((state) => state.micPromptShown);

  async function allow(): Promise<void> {
    if (await askForMicrophone()) onAllowed?.();
  }

  const button = blocked ? (
    <Button label={WAY_OUT_OF_BLOCK.label} onPress={WAY_OUT_OF_BLOCK.onPress} />
  ) : (
    <Button label={GATE.allow} icon="microphone" onPress={allow} />
  );

  return (
    <ScreenFrame title={title} withRange footer={button}>
      <ScrollBody>
        {blocked && <Remark problem text={WAY_OUT_OF_BLOCK.text} />}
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
