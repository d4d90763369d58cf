import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../components';
import { ACTIONS } from '../../content';
import { useUnsavedResult } from './useUnsavedResult';

export function ResultButtons(): ReactElement {
  const { busy, saveFailed, save, discard } = useUnsavedResult();
  return (
    <ButtonRow>
      <Button label={ACTIONS.discard} look="outlined" busy={busy} onPress={discard} />
      <Button label={saveFailed ? ACTIONS.retry : ACTIONS.save} busy={busy} onPress={save} />
    </ButtonRow>
  );
}
