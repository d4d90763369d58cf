import { fireEvent, screen } from '@testing-library/react-native';
import { rings } from '../support/backgrounds';
import { concat } from '../support/signals';
import { sentences } from '../support/spokenSounds';
import { launch, read, sessionRows, tap, wait } from './support/app';
import { storage } from './support/fakeStorage';

const remark = () => screen.queryByText('Some sound was left out as background.');
const speech = sentences(200, 5);

test('an unsaved Result says when much was left out as background, and its session does not', async () => {
  await launch();
  await read(concat(speech, rings()[0]));
  expect(remark()).toBeOnTheScreen();
  await tap('Save');
  expect(storage.parsed('sessions')[0].p90Hz).toBeLessThan(300);
  fireEvent.press(sessionRows()[0]);
  await wait(100);
  expect(screen.getByText('Range used')).toBeOnTheScreen();
  expect(remark()).toBeNull();
});

test('a Result from a quiet room says nothing of background', async () => {
  await launch();
  await read(speech);
  expect(screen.getByText('Range used')).toBeOnTheScreen();
  expect(remark()).toBeNull();
});
