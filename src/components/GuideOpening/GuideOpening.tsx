import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { GUIDE } from '../../content';
import { ROUND_PEN, SIZE, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { useStyles } from './GuideOpening.styles';

/** The one thing that the app measures, beside the things that it does not. */
export function GuideOpening(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.pair}>
      <Card style={styles.side}>
        <AppText variant="eyebrow" color="accent" heading={2}>
          {GUIDE.measures.heading}
        </AppText>
        <View accessible role="img" aria-label={GUIDE.openingDrawing}>
          <Svg viewBox="0 0 130 64" style={styles.drawing}>
            <Path d="M7 5v54M3 10l4-5l4 5M3 54l4 5l4-5" stroke={colors.outline} strokeWidth={1.4} {...ROUND_PEN} />
            <Path
              d="M22 44c10 0 10-34 22-34s12 44 26 44s12-30 24-30s12 12 28 12"
              stroke={colors.accent}
              strokeWidth={2.5}
              {...ROUND_PEN}
            />
            <Circle cx={123} cy={36} r={4.5} fill={colors.accent} />
          </Svg>
        </View>
        <View>
          <AppText variant="heading">{GUIDE.measures.item}</AppText>
          <AppText variant="note" color="inkSoft">
            {GUIDE.measures.detail}
          </AppText>
        </View>
      </Card>
      <Card testID="does-not-measure" style={[styles.side, styles.unmeasured]}>
        <AppText variant="eyebrow" color="inkSoft" heading={2}>
          {GUIDE.doesNotMeasure.heading}
        </AppText>
        {GUIDE.doesNotMeasure.items.map((item) => (
          <View key={item} style={styles.item}>
            <Icon name="cross" color="inkSoft" size={SIZE.iconSmall} />
            <AppText variant="note" style={styles.itemText}>
              {item}
            </AppText>
          </View>
        ))}
      </Card>
    </View>
  );
}
