import type { ReactElement } from 'react';
import { ACTIONS } from '../../content';
import { Button } from '../Button';

type ListenButtonProps = {
  listening: boolean;
  failed: boolean;
  /** Stop has room for its word alone. */
  narrow?: boolean;
  onStart: () => void;
  onStop: () => void;
};

export function ListenButton({ listening, failed, narrow, onStart, onStop }: ListenButtonProps): ReactElement {
  if (listening)
    return <Button label={ACTIONS.stop} icon={narrow ? undefined : 'square'} look="soft" onPress={onStop} />;
  if (failed) return <Button label={ACTIONS.retry} icon="again" onPress={onStart} />;
  return <Button label={ACTIONS.start} icon="microphone" onPress={onStart} />;
}
