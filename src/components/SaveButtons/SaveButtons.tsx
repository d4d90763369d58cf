import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ACTIONS } from '../../content';
import { saveSession, useChangesStore, useStorageIsSlow } from '../../stores';
import type { Session } from '../../types';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

type SaveButtonsProps = {
  session: Session;
  /** Saved or discarded, and on its way off the screen. */
  settled?: boolean;
  onDiscard(): void;
  onSaved?(): void;
  /** Takes Discard's place while a save is slow. */
  onContinue?(): void;
};

/** Discard beside Save, which is Retry after a failure. A save that is under way cannot be discarded. */
export function SaveButtons({ session, settled, onDiscard, onSaved, onContinue }: SaveButtonsProps): ReactElement {
  const navigation = useNavigation();
  const { busy, failure } = useChangesStore((state) => state.saves.get(session.id)) ?? {};
  const slow = useStorageIsSlow();

  async function save(): Promise<void> {
    if (await saveSession(session, navigation.isFocused)) onSaved?.();
  }

  return (
    <ButtonRow>
      {busy && slow && onContinue ? (
        <Button label={ACTIONS.continue} look="outlined" onPress={onContinue} />
      ) : (
        <Button label={ACTIONS.discard} look="outlined" disabled={busy || settled} onPress={onDiscard} />
      )}
      <Button label={failure ? ACTIONS.retry : ACTIONS.save} busy={busy} disabled={settled} onPress={save} />
    </ButtonRow>
  );
}
