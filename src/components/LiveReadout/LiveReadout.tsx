import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatHz, forSpeech, LIVE } from '../../content';
import { announce } from '../../device';
import { noteName, type RangeStatus, rangeStatus } from '../../pitch';
import { lastPhraseHz, useLiveStore, usePreferencesStore } from '../../stores';
import { SIZE, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { GuideLink } from '../GuideLink';
import { Icon } from '../Icon';
import { PitchNumber } from '../PitchNumber';
import { StatusGlyph } from '../StatusGlyph';
import { Touchable } from '../Touchable';
import { useStyles } from './LiveReadout.styles';

const wordsFor = ({ side, byHz }: RangeStatus): string => LIVE.status[side](byHz);

export function LiveReadout(): ReactElement {
  const styles = useStyles();
  const { largeText } = useTheme();
  const hz = useLiveStore((state) => state.shownHz);
  const waiting = useLiveStore((state) => (state.listening ? LIVE.listening : LIVE.idle));
  const range = usePreferencesStore((state) => state.range);
  // Against a range that nobody chose, the status is only a remark.
  const chosen = usePreferencesStore((state) => state.rangeChosen);
  const status = hz === null ? null : rangeStatus(hz, range);

  /** Nobody can talk and listen at once, so by the time that this is asked for there is mostly just the phrase. */
  function sayPitch(): void {
    const phraseHz = lastPhraseHz(useLiveStore.getState());
    const placed = (pitchHz: number): string => `${noteName(pitchHz)}. ${wordsFor(rangeStatus(pitchHz, range))}`;
    const now = hz !== null && `${formatHz(hz)}, ${placed(hz)}`;
    const phrase = phraseHz !== null && LIVE.describePhrase(phraseHz) + (now ? '' : `, ${placed(phraseHz)}`);
    announce(forSpeech([now, phrase].filter(Boolean).join('. ') || waiting));
  }

  return (
    <View>
      <View>
        {/* A screen reader would read out every change of a label, so this one is fixed and speaks when activated. */}
        <Touchable label={LIVE.sayPitch} onPress={sayPitch} style={styles.speaker} />
        <PitchNumber hz={hz} changing />
        <GuideLink topic="live" label={LIVE.explainNumber} style={styles.explain}>
          <Icon name="info" color="inkSoft" size={SIZE.icon} />
        </GuideLink>
      </View>
      <View style={styles.status}>
        {status && chosen && !largeText && <StatusGlyph side={status.side} />}
        <AppText
          variant={chosen ? 'status' : 'quietStatus'}
          color={status && chosen ? 'ink' : 'inkSoft'}
          centred
          style={styles.statusText}
        >
          {status ? wordsFor(status) : waiting}
        </AppText>
      </View>
    </View>
  );
}
