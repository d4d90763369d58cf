import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { announce } from '../../device';
import { SIZE, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useStyles } from './Remark.styles';

type RemarkProps = {
  text: string;
  /** A smaller line under the text. */
  detail?: string;
  /** Something went wrong just now: larger, boxed and read out. */
  problem?: boolean;
  /** Stands out as a problem does, at the size of a hint. */
  boxed?: boolean;
};

export function Remark({ text, detail, problem = false, boxed = problem }: RemarkProps): ReactElement {
  const styles = useStyles();
  const { largeText } = useTheme();
  const color = boxed ? 'ink' : 'inkSoft';
  useEffect(() => {
    if (problem) announce(detail ? `${text} ${detail}` : text);
  }, [problem, text, detail]);

  return (
    <View style={[styles.remark, boxed && styles.boxed]}>
      {!largeText && <Icon name="info" color={color} size={SIZE.iconSmall} />}
      <View style={styles.words}>
        <AppText variant={problem ? 'problem' : 'note'} color={color}>
          {text}
        </AppText>
        {detail && (
          <AppText variant="note" color="inkSoft">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}
