import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LIVE } from '../../content';
import { useLiveStore } from '../../stores';
import { SIZE } from '../../theme';
import { AppText } from '../AppText';
import { GuideLink } from '../GuideLink';
import { Icon } from '../Icon';
import { MarkGlyph } from '../MarkGlyph';
import { useStyles } from './LiveMedian.styles';

/** Names the dashed line across the trace, and gives its pitch. Its room is kept while there is none. */
export function LiveMedian(): ReactElement {
  const styles = useStyles();
  const hz = useLiveStore((state) => state.medianHz);
  return (
    <View style={styles.row}>
      {hz !== null && (
        <>
          <MarkGlyph mark="medianLine" />
          <AppText variant="chip">{LIVE.median(hz)}</AppText>
          {/* The figure stays out of the link, since a screen reader would read out its every change. */}
          <GuideLink topic="median" label={LIVE.explainMedian} style={styles.link}>
            <Icon name="info" color="inkSoft" size={SIZE.iconSmall} />
          </GuideLink>
        </>
      )}
    </View>
  );
}
