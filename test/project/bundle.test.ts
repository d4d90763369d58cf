import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import metro from '../../metro.config';

const REANIMATED = 'node_modules/react-native-reanimated';
const LEFT_OUT = ['layoutReanimation/defaultAnimations', 'layoutReanimation/defaultTransitions', 'screenTransition'];

/** The first group of every match in the TypeScript under the folders. */
const matchesIn = (folders: string[], pattern: RegExp): string[] =>
  folders
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name as string)))
    .filter((path) => /\.tsx?$/.test(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(pattern)].map(([, found]) => found));

function bundledAs(path: string, library = REANIMATED): string {
  const context = { resolveRequest: () => ({ type: 'sourceFile', filePath: resolve(library, path) }) };
  return metro.resolver.resolveRequest(context, '', 'android').type;
}

test("Reanimated's ready-made animations are left out of the phone and web bundles, and the rest is kept", () => {
  for (const folder of LEFT_OUT) {
    expect([`src/${folder}/index.ts`, `lib/module/${folder}/index.js`].map((path) => bundledAs(path))).toEqual([
      'empty',
      'empty',
    ]);
  }
  const web = ['animation/Fade.web', 'transition/Linear.web', 'config'];
  expect(web.map((name) => bundledAs(`lib/module/layoutReanimation/web/${name}.js`))).toEqual([
    'empty',
    'empty',
    'sourceFile',
  ]);
  expect(bundledAs('src/layoutReanimation/index.ts')).toBe('sourceFile');
});

test('neither the app nor its libraries import what is left out', () => {
  const leftOut = matchesIn(
    LEFT_OUT.map((folder) => `${REANIMATED}/src/${folder}`),
    /^export (?:const|class|function) (\w+)/gm,
  );
  const imported = matchesIn(
    ['src', 'node_modules/@gorhom/bottom-sheet/src', 'node_modules/react-native-gesture-handler/src'],
    /import ([^;]+) from 'react-native-reanimated'/g,
  ).flatMap((clause) => clause.split(/\W+/));

  expect(leftOut).toContain('FadeIn');
  expect(imported).toContain('useSharedValue');
  expect(imported.filter((name) => leftOut.includes(name))).toEqual([]);
});

test("gesture-handler's Pressable, DrawerLayout and older Swipeable are left out, and nothing imports them", () => {
  const library = 'node_modules/react-native-gesture-handler';
  const files = [
    'Pressable/index.ts',
    'DrawerLayout.tsx',
    'Swipeable.tsx',
    'ReanimatedSwipeable/ReanimatedSwipeable.tsx',
  ];
  expect(files.map((file) => bundledAs(`src/components/${file}`, library))).toEqual([
    'empty',
    'empty',
    'empty',
    'sourceFile',
  ]);

  const imported = matchesIn(
    ['src', 'node_modules/@gorhom/bottom-sheet/src'],
    /(?:im|ex)port ([^;]+) from 'react-native-gesture-handler'/g,
  ).join();
  expect(imported).toMatch(/\bGestureDetector\b/);
  expect(imported).not.toMatch(/\b(Pressable|DrawerLayout|Swipeable)\b/);
});
