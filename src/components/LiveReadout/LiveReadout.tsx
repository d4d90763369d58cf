import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatHz, forSpeech, LIVE } from '../../content';
import { announce } from '../../device';
import { noteName, rangeStatus } from '../../pitch';
import { useLiveStore, usePreferencesStore } from '../../stores';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { PitchNumber } from '../PitchNumber';
import { StatusGlyph } from '../StatusGlyph';
import { Touchable } from '../Touchable';
import { useStyles } from './LiveReadout.styles';

export function LiveReadout(): ReactElement {
  const styles = useStyles();
  const { largeText } = useTheme();
  const hz = useLiveStore((state) => state.shownHz);
  const listening = useLiveStore((state) => state.listening);
  const range = usePreferencesStore((state) => state.range);

  const status = hz === null ? null : rangeStatus(hz, range);
  const waiting = listening ? LIVE.listening : LIVE.idle;
  const statusText = status ? LIVE.status[status.side](status.byHz) : waiting;
  const spoken = hz === null ? statusText : `${formatHz(hz)}, ${noteName(hz)}. ${statusText}`;

  // A screen reader would read out every change of a label, so this one is fixed and says the pitch when activated.
  return (
    <View>
      <Touchable label={LIVE.sayPitch} onPress={() => announce(forSpeech(spoken))} style={styles.speaker} />
      <PitchNumber hz={hz} changing />
      <View style={styles.status}>
        {status && !largeText && <StatusGlyph side={status.side} />}
        <AppText variant="status" color={status ? 'ink' : 'inkSoft'} centred style={styles.statusText}>
          {statusText}
        </AppText>
      </View>
    </View>
  );
}
