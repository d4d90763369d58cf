import { type ReactElement, useState } from 'react';
import { Button, ButtonRow, ScreenFrame, ScrollBody, SessionFigures } from '../../components';
import { ACTIONS, CUT_OFFS, formatDateTime, forSpeech, RESULT } from '../../content';
import { noteName } from '../../pitch';
import { useReadingStore } from '../../stores';
import type { Session } from '../../types';
import { useUnsavedResult } from './useUnsavedResult';

function inBrief({ medianHz, endedBy }: Session): string {
  const median = forSpeech(RESULT.describeMedian(medianHz, noteName(medianHz)));
  return endedBy ? `${median}. ${CUT_OFFS[endedBy]}` : median;
}

/** Opened only when a reading has ended with a result. */
export function ResultScreen(): ReactElement {
  const result = useReadingStore((state) => state.result);
  // A copy, so that the figures stay while the screen slides away.
  const [session, setSession] = useState(result!);
  if (result && result !== session) setSession(result);
  const [hadBackground] = useState(() => useReadingStore.getState().hadBackground);
  const { busy, saveFailed, save, discard } = useUnsavedResult();

  const buttons = (
    <ButtonRow>
      <Button label={ACTIONS.discard} look="outlined" busy={busy} onPress={discard} />
      <Button label={saveFailed ? ACTIONS.retry : ACTIONS.save} busy={busy} onPress={save} />
    </ButtonRow>
  );

  return (
    <ScreenFrame
      title={RESULT.title}
      pushed
      dateline={formatDateTime(session.createdAt)}
      announcement={inBrief(session)}
      footer={buttons}
    >
      <ScrollBody>
        <SessionFigures session={session} hadBackground={hadBackground} />
      </ScrollBody>
    </ScreenFrame>
  );
}
