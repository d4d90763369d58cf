import { type ReactElement, useState } from 'react';
import { Button, ButtonRow, ScreenFrame, ScrollBody, SessionFigures } from '../../components';
import { ACTIONS, RESULT } from '../../content';
import { useReadingStore } from '../../stores';
import { useUnsavedResult } from './useUnsavedResult';

/** Opened only when a reading has ended with a result. */
export function ResultScreen(): ReactElement {
  const result = useReadingStore((state) => state.result);
  // A copy, so that the figures stay while the screen slides away.
  const [session, setSession] = useState(result!);
  if (result && result !== session) setSession(result);
  const { busy, saveFailed, save, discard } = useUnsavedResult();

  const buttons = (
    <ButtonRow>
      <Button label={ACTIONS.discard} look="outlined" disabled={busy} onPress={discard} />
      <Button label={saveFailed ? ACTIONS.retry : ACTIONS.save} disabled={busy} onPress={save} />
    </ButtonRow>
  );

  return (
    <ScreenFrame title={RESULT.title} pushed footer={buttons}>
      <ScrollBody>
        <SessionFigures session={session} />
      </ScrollBody>
    </ScreenFrame>
  );
}
