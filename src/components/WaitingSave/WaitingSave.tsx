import type { ReactElement } from 'react';
import { notSavedYet } from '../../content';
import { confirmDiscard } from '../../stores';
import type { Session } from '../../types';
import { Remark } from '../Remark';
import { SaveButtons } from '../SaveButtons';

/** A result that the user left before it was stored. It is the first of `count`. */
export function WaitingSave({ session, count }: { session: Session; count: number }): ReactElement {
  return (
    <>
      <Remark text={notSavedYet(session, count)} />
      <SaveButtons session={session} onDiscard={() => confirmDiscard(session)} />
    </>
  );
}
