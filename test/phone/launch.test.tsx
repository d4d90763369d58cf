import { screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import { Platform, StatusBar, StyleSheet } from 'react-native';
import { launch, textOf } from './support/app';

test('the app opens on the first of four tabs, in bundled fonts, under a status bar that can be read', async () => {
  await launch();
  const tabs = screen.getAllByRole(Platform.OS === 'ios' ? 'button' : 'tab').slice(-4);
  expect(tabs.map(textOf)).toEqual(['Live', 'Read', 'Progress', 'Guide']);
  expect(tabs[0]).toBeSelected();

  const [loaded] = jest.mocked(useFonts).mock.lastCall!;
  const used = screen.getAllByText(/./).map(({ props }) => StyleSheet.flatten(props.style).fontFamily);
  expect(Object.keys(loaded)).toEqual(expect.arrayContaining(used));
  expect(JSON.stringify(loaded)).not.toMatch(/https?:/);

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content');
});
