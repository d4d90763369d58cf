import { type ReactElement, useState } from 'react';
import { LeftOutOffer, RangeOffer, ReadingChart, ScreenFrame, ScrollBody, SessionFigures } from '../../components';
import { CUT_OFFS, formatDateTime, forSpeech, RESULT } from '../../content';
import { announce } from '../../device';
import { FRAMES_PER_SECOND, noteName } from '../../pitch';
import { countBackground, useReadingStore } from '../../stores';
import { rangeOf, type Session } from '../../types';
import { ResultButtons } from './ResultButtons';

function inBrief({ medianHz, endedBy }: Session): string {
  const median = forSpeech(RESULT.describeMedian(medianHz, noteName(medianHz)));
  return endedBy ? `${median}. ${CUT_OFFS[endedBy]}` : median;
}

/** Opened only when a reading has ended with a result. */
export function ResultScreen(): ReactElement {
  const reading = useReadingStore();
  // A copy, so that the figures stay while the screen slides away.
  const [shown, setShown] = useState(reading);
  if (reading.result && reading !== shown) setShown(reading);
  const { countsAll, offersChoice } = shown;
  const [session, sound] = [shown.result!, shown.sound!];

  function switchCounting(): void {
    countBackground(!countsAll);
    const { result } = useReadingStore.getState();
    // The figures that change lie above a screen reader's place.
    if (result && result !== session) announce(forSpeech(RESULT.describeFigures(result)));
  }

  return (
    <ScreenFrame
      title={RESULT.title}
      pushed
      dateline={formatDateTime(session.createdAt)}
      announcement={inBrief(session)}
      footer={<ResultButtons session={session} />}
    >
      <ScrollBody>
        <SessionFigures session={session}>
          {offersChoice && (
            <LeftOutOffer
              seconds={sound.leftOut.length / FRAMES_PER_SECOND}
              counted={countsAll}
              onPress={switchCounting}
            />
          )}
          <ReadingChart
            sound={sound}
            countsAll={countsAll}
            range={rangeOf(session)}
            durationSec={session.durationSec}
          />
          <RangeOffer />
        </SessionFigures>
      </ScrollBody>
    </ScreenFrame>
  );
}
