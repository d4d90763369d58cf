import type { ReactElement } from 'react';
import { notSavedYet } from '../../content';
import { confirmDiscard, type Save } from '../../stores';
import { Remark } from '../Remark';
import { SaveButtons } from '../SaveButtons';

/** The first of the results that the user left before they were stored. There is nothing to decide until it fails. */
export function WaitingSave({ saves }: { saves: readonly Save[] }): ReactElement {
  const [{ session, failure }] = saves;
  return (
    <>
      <Remark text={notSavedYet(session, saves.length)} />
      {failure && <SaveButtons session={session} onDiscard={() => confirmDiscard(session)} />}
    </>
  );
}
