import { type ReactElement, useEffect, useRef } from 'react';
import { Platform, type Text, View } from 'react-native';
import { ACTIONS, formatEdges, formatRange, RANGE_SHEET } from '../../content';
import { announce, moveFocusTo, SCREEN_CHANGE_MS } from '../../device';
import { isSameRange, RANGE_PRESETS } from '../../pitch';
import type { PitchRange } from '../../types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EdgeStepper } from '../EdgeStepper';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './RangeEditor.styles';
import { useDraft } from './useDraft';

/** A browser calls a chosen button pressed, and a phone calls it selected. */
const CHOSEN_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** Edits a draft of the range. Only Done stores it. */
export function RangeEditor({ open, onClose }: { open: boolean; onClose: () => void }): ReactElement {
  const styles = useStyles();
  const { draft, saving, edit, done } = useDraft(open, onClose);
  const title = useRef<Text>(null);
  useEffect(() => {
    let giveFocusBack: (() => void) | undefined;
    // A phone mounts the title later than React does, and drops a focus that is sent before that.
    const timer = setTimeout(() => (giveFocusBack = moveFocusTo(title.current!)), SCREEN_CHANGE_MS);
    return () => {
      clearTimeout(timer);
      giveFocusBack?.();
    };
  }, []);

  function presetButton(preset: PitchRange): ReactElement {
    const chosen = isSameRange(preset, draft);
    const choose = (): void => {
      announce(RANGE_SHEET.chip(preset));
      edit(preset);
    };
    return (
      <Touchable
        key={preset.lowHz}
        label={formatRange(preset)}
        {...{ [CHOSEN_STATE]: chosen }}
        onPress={choose}
        style={[styles.preset, chosen && styles.chosen]}
      >
        <AppText variant="figure">{formatEdges(preset)}</AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.editor}>
      <View>
        <View style={styles.titleRow}>
          <AppText ref={title} variant="heading" heading={1} style={styles.title}>
            {RANGE_SHEET.title}
          </AppText>
          <Touchable
            label={saving ? RANGE_SHEET.closeWhileSaving : RANGE_SHEET.close}
            onPress={onClose}
            style={styles.close}
          >
            <Icon name="cross" color="inkSoft" />
          </Touchable>
        </View>
        <AppText color="inkSoft">{RANGE_SHEET.purpose}</AppText>
      </View>
      <EdgeStepper edge="lowHz" range={draft} onChange={edit} />
      <EdgeStepper edge="highHz" range={draft} onChange={edit} />
      <View style={styles.presets}>
        <View style={styles.presetRow}>{RANGE_PRESETS.map(presetButton)}</View>
        <AppText variant="note" color="inkSoft">
          {RANGE_SHEET.presets}
        </AppText>
      </View>
      <Button label={ACTIONS.done} busy={saving} onPress={done} />
    </View>
  );
}
