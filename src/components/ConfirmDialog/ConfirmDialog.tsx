import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useOverlayStore } from '../../stores';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { useStyles } from './ConfirmDialog.styles';

/** Shows the question of `askToConfirm`. It is our own because `Alert` does nothing in a browser. */
export function ConfirmDialog(): ReactElement | null {
  const styles = useStyles();
  const pending = useOverlayStore((state) => state.pending);
  if (!pending) return null;
  const { question, answer } = pending;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={() => answer(false)}
    >
      {/* Fabric would hoist the dialog out of this View, and VoiceOver's escape would then pass it by. */}
      <View collapsable={false} style={styles.scrim} onAccessibilityEscape={() => answer(false)}>
        <Card style={styles.dialog}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <AppText variant="heading" heading={1}>
              {question.title}
            </AppText>
            <AppText color="inkSoft">{question.detail}</AppText>
          </ScrollView>
          <ButtonRow>
            <Button label={question.decline} look="outlined" onPress={() => answer(false)} />
            <Button label={question.accept} onPress={() => answer(true)} />
          </ButtonRow>
        </Card>
      </View>
    </Modal>
  );
}
