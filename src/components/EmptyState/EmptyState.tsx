import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { ScrollBody } from '../ScrollBody';
import { useStyles } from './EmptyState.styles';

type EmptyStateProps = { icon: IconName; text: string; action: string; onAction: () => void };

export function EmptyState({ icon, text, action, onAction }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollBody>
      <View style={styles.empty}>
        <View style={styles.badge}>
          <Icon name={icon} color="accent" size={SIZE.touch} />
        </View>
        <AppText variant="lead" centred>
          {text}
        </AppText>
        <Button label={action} onPress={onAction} />
      </View>
    </ScrollBody>
  );
}
