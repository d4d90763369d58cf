import { screen } from '@testing-library/react-native';
import { GUIDE_SECTIONS, keepFiguresWhole } from '../../src/content';
import { launch, openTab, textOf } from './support/app';
import { system } from './support/fakeSystem';

test('the Guide tab shows every word of every section, and needs no microphone', async () => {
  system.permission = 'blocked';
  await launch();
  await openTab('Guide');
  for (const [topic, { title, paragraphs, points = [], closing = [] }] of Object.entries(GUIDE_SECTIONS)) {
    const shown = textOf(screen.getByTestId(`guide-${topic}`));
    expect(shown).toContain(title);
    for (const words of [...paragraphs, ...points, ...closing]) expect(shown).toContain(keepFiguresWhole(words));
  }
});
