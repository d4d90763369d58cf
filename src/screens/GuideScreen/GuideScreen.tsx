import type { ReactElement } from 'react';
import { GuidePage } from '../../components';
import type { GuideTopic } from '../../types';

/** Serves the Guide tab, and the Guide opened at a topic from another screen. */
export function GuideScreen({ route }: { route: { params?: { topic: GuideTopic } } }): ReactElement {
  return <GuidePage openAt={route.params?.topic} />;
}
