import type { GuideTopic } from '../types';

export type GuideSection = { title: string; paragraphs: readonly string[]; points?: readonly string[] };

export const GUIDE = {
  title: 'Guide',
  intro:
    'Pitch is how high or low a voice is. This app measures it and shows you the numbers. What they mean to you is yours to decide.',
  measures: { heading: 'It measures', item: 'Pitch', detail: 'How high or low a voice is' },
  doesNotMeasure: {
    heading: 'It does not measure',
    items: ['Loudness', 'Resonance', 'Voice quality', 'Health', 'How a voice comes across'],
  },
  openingDrawing: 'Drawing: a line that rises and falls, as the pitch of a voice does.',
};

export const GUIDE_PARTS: readonly { heading: string; topics: readonly GuideTopic[] }[] = [
  { heading: 'The numbers', topics: ['hertz', 'median', 'percentiles', 'spread', 'timeInRange', 'voiced'] },
  { heading: 'Comparing readings', topics: ['tips', 'limits'] },
  { heading: 'About this app', topics: ['scope', 'medical', 'storage'] },
];

export const GUIDE_SECTIONS: Record<GuideTopic, GuideSection> = {
  hertz: {
    title: 'Hz and note names',
    paragraphs: [
      'When you speak, your vocal folds open and close many times a second. Hertz (Hz) counts how many times. More hertz means a higher pitch.',
      'The note name is the nearest key on a piano. For example, 220 Hz is A3. Twice as many hertz, 440 Hz, is A4: the same note, one octave higher.',
    ],
  },
  median: {
    title: 'Median',
    paragraphs: [
      'Pitch moves all the time while you speak. The median is the middle of it: half of your voiced time was higher, and half was lower.',
      'A few very high or very low moments hardly move it. That makes it the easiest number to compare from one reading to the next.',
    ],
  },
  percentiles: {
    title: 'P10–P90',
    paragraphs: [
      'These two numbers show where your pitch was for most of the reading. One tenth of your voiced time was below P10, and one tenth was above P90. The other eight tenths lie between them.',
      'On the charts, P10–P90 is the bar and the median is the dot.',
    ],
  },
  spread: {
    title: 'Spread in semitones',
    paragraphs: [
      'Spread is the distance from P10 to P90. It tells how far your pitch moved up and down.',
      'It is counted in semitones. A semitone is the step from one piano key to the next, and 12 of them make an octave. Spread changes with the language, the text and the day. There is no number that it ought to be.',
    ],
  },
  timeInRange: {
    title: 'Time in range',
    paragraphs: [
      'The green band is the range that you chose. Time in range is the share of your voiced time that was inside it, edges included.',
      'It only tells where your pitch was. Speech rises and falls, so it goes in and out of any range, and a narrow range holds less of it than a wide one.',
      'The app has to start with some range, so it starts with the middle preset. That is not a suggestion. Tap the range at the top of Live, Read or Progress to set your own.',
      'A saved session keeps the range that it was measured with. The chart on Progress shows the range that you have now.',
    ],
  },
  voiced: {
    title: 'Voiced and unvoiced',
    paragraphs: [
      'Sounds like “aah” and “mmm” are voiced: they have a pitch. Pauses, breaths and sounds like “sss” are unvoiced: they have none. The line has a gap there, and the numbers leave them out.',
      'Voiced time adds up the voiced sounds. Duration is the whole time from Start to Stop, so it is longer. A result needs 3 seconds of voiced time, and a reading stops by itself after 3 minutes.',
    ],
  },
  tips: {
    title: 'Tips for consistent readings',
    paragraphs: [
      'Pitch varies from day to day, and even from morning to evening, so a small change means little. Look at several readings together, and make them in the same way:',
    ],
    points: [
      'Use the same quiet room.',
      'Hold the phone at a similar distance.',
      'Use the same microphone. A headset hears differently from the phone.',
      'Read the whole passage, at your usual pace.',
    ],
  },
  limits: {
    title: 'Where the measurement can be off',
    paragraphs: ['The app cannot tell why a gap or a surprising number appears. These are common reasons:'],
    points: [
      'Whispering has no pitch, so nothing is shown.',
      'Vocal fry, a low creaking sound, may be read as very low or left out.',
      'Other voices and music have a pitch too. The app cannot tell them from you.',
      'Machines, such as a fan, can hide a voice or add a pitch of their own.',
      'A faint voice is partly left out. Move closer to the microphone.',
      'Only 60–500 Hz is read. The range can be set as low as 50 Hz, but nothing below 60 Hz is measured.',
    ],
  },
  scope: {
    title: 'What the app does not do',
    paragraphs: ['Pitch is one small part of a voice, and it is the only part that this app measures.'],
    points: [
      'It does not measure loudness, resonance or voice quality.',
      'It cannot tell anything about your health.',
      'It cannot tell your gender or age, or how you come across to other people.',
      'It does not score your voice, or say which pitch is right for you.',
      'It does not take the place of a coach or a speech professional.',
    ],
  },
  medical: {
    title: 'Medical disclaimer',
    paragraphs: [
      'This text is the same for everyone. No measurement ever makes the app give advice.',
      'The app is a practice log. It is not a medical device, and it does not diagnose, treat, cure or prevent anything.',
      'Practice should be comfortable, so stop if it hurts. Pain, or hoarseness that lasts over about three weeks, is a reason to see a doctor, whatever the numbers are.',
    ],
  },
  storage: {
    title: 'What is stored',
    paragraphs: [
      'Only numbers are stored, and only on this device: your range, and the date and results of each session that you save. The newest 500 sessions are kept. They are gone if you remove the app, or clear this site’s data in a browser.',
      'Sound is never stored. It becomes numbers as you speak, and is dropped at once. There is no account, and nothing is sent anywhere.',
    ],
  },
};
