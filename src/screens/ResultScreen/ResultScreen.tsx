import { type ReactElement, useState } from 'react';
import { ScreenFrame, ScrollBody, SessionFigures } from '../../components';
import { CUT_OFFS, formatDateTime, forSpeech, RESULT } from '../../content';
import { noteName } from '../../pitch';
import { useReadingStore } from '../../stores';
import type { Session } from '../../types';
import { ResultButtons } from './ResultButtons';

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

  return (
    <ScreenFrame
      title={RESULT.title}
      pushed
      dateline={formatDateTime(session.createdAt)}
      announcement={inBrief(session)}
      footer={<ResultButtons session={session} />}
    >
      <ScrollBody>
        <SessionFigures session={session} hadBackground={hadBackground} />
      </ScrollBody>
    </ScreenFrame>
  );
}
