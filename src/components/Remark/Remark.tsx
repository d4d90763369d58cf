import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { announce } from '../../device';
import { SIZE, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useStyles } from './Remark.styles';

type RemarkProps = {
  text: string;
  /** Something went wrong: boxed, and read out. Hints stay quiet, since speech would reach the microphone. */
  problem?: boolean;
};

export function Remark({ text, problem = false }: RemarkProps): ReactElement {
  const styles = useStyles();
  const { largeText } = useTheme();
  useEffect(() => {
    if (problem) announce(text);
  }, [problem, text]);

  return (
    <View style={[styles.remark, problem && styles.boxed]}>
      {!largeText && (
        <Icon name="info" color={problem ? 'ink' : 'inkSoft'} size={problem ? SIZE.icon : SIZE.iconSmall} />
      )}
      <AppText variant={problem ? 'prose' : 'note'} color={problem ? 'ink' : 'inkSoft'} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}
