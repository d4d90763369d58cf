import type { Passage } from '../types';

/** Readings are comparable only on the same words. Different text needs a new id. */
export const PASSAGE: Passage = {
  id: 'river-lane-1',
  text: [
    'Early in the morning, a narrow river runs along the edge of our village. The water is low and clear, and yellow leaves ride on it like little boats. Long ago, someone made a wooden bridge there, and we still use it every day.',
    'On the other side, a lane leads between old walls and rows of lemon trees. The baker is already awake, and the smell of warm bread moves from door to door. Where does the lane go after that? It climbs a round green hill, where the air is mild and the view is wide.',
    'From there, you can follow the river for many miles, beyond the meadows and the railway line, all the way to the blue bay. Will it rain later in the day? Maybe it will, and nobody will mind. By evening, the lamps will glow in the windows, and the moon will rise over the valley again.',
  ].join('\n\n'),
};
