import type { GuideTopic } from '../types';

type GuideSection = {
  title: string;
  /** Its name in the contents. */
  short: string;
  paragraphs: readonly string[];
  points?: readonly string[];
  /** Paragraphs that follow the points. */
  closing?: readonly string[];
};

export const GUIDE = {
  title: 'Guide',
  intro:
    'Pitch is how high or low a voice is. This app measures it and shows you the numbers. You decide what to do with them.',
  contents: 'Contents',
  measures: { heading: 'It measures', item: 'Pitch', detail: 'How high or low a voice is' },
  doesNotMeasure: {
    heading: 'It does not measure',
    items: ['Loudness', 'Resonance', 'Voice quality', 'Health', 'How a voice comes across'],
  },
  openingDrawing: 'Drawing: a line that rises and falls, as the pitch of a voice does.',
};

export const GUIDE_PARTS: readonly { heading: string; topics: readonly GuideTopic[] }[] = [
  {
    heading: 'The numbers',
    topics: ['live', 'hertz', 'median', 'percentiles', 'spread', 'timeInRange', 'voiced', 'overTime'],
  },
  { heading: 'Comparing sessions', topics: ['progress', 'tips', 'limits', 'method'] },
  { heading: 'About this app', topics: ['scope', 'medical', 'storage'] },
];

export const GUIDE_SECTIONS: Record<GuideTopic, GuideSection> = {
  live: {
    title: 'Live: your pitch and your phrases',
    short: 'Live and phrases',
    paragraphs: [
      'The large number is your pitch right now, in hertz, with its note. The line shows the last 8 seconds of it.',
      'A phrase is what you say between two pauses, even a single word. Each one gets a level bar at its median, the middle of its pitch. “Last phrase” gives that pitch for the newest bar. It stays until the next phrase, also after Stop, and it is not saved.',
      'If you talk on without a pause, a new phrase begins about every 3 seconds. A hum or a held note is a phrase of its own, and gets its number while you hold it.',
    ],
  },
  hertz: {
    title: 'Hz and note names',
    short: 'Hz and notes',
    paragraphs: [
      'When you speak, your vocal folds open and close many times a second. Hertz (Hz) counts how many times. More hertz means a higher pitch.',
      'The note name is the nearest key on a piano. For example, 220 Hz is A3. Double that, 440 Hz, is A4: the same note, one octave higher.',
      'The sign # means “sharp”, or one key higher. C#3 is the black key between C3 and D3.',
    ],
  },
  median: {
    title: 'Median',
    short: 'Median',
    paragraphs: [
      'Pitch moves all the time while you speak. The median is the middle: your pitch was above it half the time, and below it the other half.',
      'A few very high or very low moments hardly move it. That makes it the easiest number to compare from one session to the next.',
    ],
  },
  percentiles: {
    title: 'P10–P90',
    short: 'P10–P90',
    paragraphs: [
      'P stands for percentile. Picture every moment of your voice lined up from lowest to highest. The 10th percentile, P10, is a tenth of the way along. The 90th, P90, is nine tenths of the way.',
      'So your pitch was between these two numbers for 80% of your voiced time. On the charts, P10–P90 is the bar and the median is the dot.',
    ],
  },
  spread: {
    title: 'Spread in semitones',
    short: 'Spread',
    paragraphs: [
      'Intonation is the rise and fall of your pitch as you speak. Intonation spread shows how wide it was: the distance from P10 to P90.',
      'It is counted in semitones. A semitone is the step from one piano key to the next, and 12 of them make an octave.',
      'With a small spread, such as 2 or 3 semitones, speech stays close to one note and sounds level and even. With a large one, such as 10 or 12, it moves widely up and down, as when someone tells a story to a room.',
      'Spread changes with the speaker, the language, the text and the day. The app sets no target for it.',
    ],
  },
  timeInRange: {
    title: 'Time in range',
    short: 'Time in range',
    paragraphs: [
      'The green band is your range. Time in range tells you how often your pitch was inside it, edges included. Only voiced time counts.',
      'It only tells you where your pitch was. Speech rises and falls, so it goes in and out of any range, and a narrow range holds less of it than a wide one.',
      'Until you set your own, the app shows a starting range of 145–200 Hz. It is not a suggestion. To change it, tap the range at the top of Live, Read or Progress.',
      'Each session keeps the range it was measured with. The chart on Progress shows the range you have now.',
    ],
  },
  voiced: {
    title: 'Voiced and unvoiced',
    short: 'Voiced',
    paragraphs: [
      'Sounds like “aah” and “mmm” are voiced: they have a pitch. Pauses, breaths and sounds like “sss” are unvoiced: they have none. The line has a gap there, and the numbers leave them out.',
      'Voiced time adds up the voiced sounds. Duration is the whole time from Start to Stop, so it is longer. A reading needs 3 seconds of voiced time to give a result, and it stops by itself after 3 minutes.',
    ],
  },
  overTime: {
    title: 'Pitch over time, and what was left out',
    short: 'Pitch over time',
    paragraphs: [
      'Until you save or discard a result, it draws the whole reading from Start to Stop, over your range. The level bars are the medians of your phrases. They show whether your pitch rose, sank or stayed level as you read.',
      'Sound that the app took for background is drawn faintly, in gray, and is not in the numbers. If counting it would change them noticeably, Result says how many seconds it was, and offers “Count it”. “Leave it out” goes back. Save keeps the numbers that you see.',
      'The picture is never saved.',
    ],
  },
  progress: {
    title: 'Your sessions on Progress',
    short: 'Progress',
    paragraphs: [
      'Each result that you save becomes a session, with a dot and a bar on the chart and a row in the list.',
    ],
    points: [
      '“Mostly” is the session’s P10–P90: where your pitch was for 80% of the voiced time.',
      '“Short” means under 10 seconds of voiced time. The numbers then depend a lot on which words you read.',
      '“Cut off” means that the reading ended without Stop: by a call, by leaving the Read tab or the app, or after 3 minutes.',
    ],
    closing: [
      'Short and cut-off sessions are drawn faintly. The chart is scaled to the others, and a small arrow at its edge points to one that lies beyond it.',
    ],
  },
  tips: {
    title: 'Tips for consistent readings',
    short: 'Tips',
    paragraphs: [],
    points: [
      'Use the same quiet room.',
      'Hold the phone about 30 cm (12 inches) from your mouth, and keep its microphone uncovered.',
      'Use the same microphone. A headset hears differently from the phone.',
      'If you warm up, do it before you tap Start. A hum after Start can be counted with the passage.',
      'Read the whole passage, at your usual pace.',
    ],
    closing: [
      'Pitch varies from day to day, and even from morning to evening, so a small change means little. Look at several sessions together.',
    ],
  },
  limits: {
    title: 'Where the measurement can be off',
    short: 'Limits',
    paragraphs: [
      'The app adjusts to how loudly you speak, so a soft voice is measured like a loud one. If you see a gap or a surprising number, these are the usual reasons:',
    ],
    points: [
      'A whisper has no pitch, so nothing shows.',
      'Vocal fry, a low creaking sound, may show as very low or be left out.',
      'Live draws any clear pitch that is loud enough, including other voices and music. A steady hum, such as a motor’s, can show until you talk over it, and again about 3 seconds after you stop.',
      'A result takes the voice that keeps going to be yours, with its soft endings, its held notes and any second voice that you use.',
      'It leaves out steady machines, and much fainter voices at other pitches or far off. It also leaves out a sound at the very start or end that is far from your pitch, such as a chime, a ring or someone’s remark. Result shows what was left out, and one tap counts it.',
      'Someone who speaks about as loudly as you in the middle of a reading is measured too.',
      'Loud noise, such as a fan or traffic, hides the softer parts of your speech.',
      'The app measures 60–500 Hz. You can set a range down to 50 Hz, but nothing below 60 Hz will show.',
    ],
  },
  method: {
    title: 'For a coach: how pitch is measured',
    short: 'For a coach',
    paragraphs: [
      'Pitch here is the fundamental frequency (F0). The app finds it by autocorrelation, every 10 ms, in 40 ms windows of sound sampled at 16 kHz.',
      'A window counts as voiced when its wave repeats clearly and it is loud enough. On a quiet microphone, loud enough is judged against your own voice. A lone jump of more than 5 semitones is left out as an error.',
      'A result uses the voiced windows, without smoothing, less any background that the whole reading reveals. Every reading uses the same passage. Other software decides voicing in its own way, so its numbers can differ a little.',
    ],
  },
  scope: {
    title: 'What the app does not do',
    short: 'What it does not do',
    paragraphs: ['Pitch is one small part of a voice, and it is the only part this app measures.'],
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
    short: 'Disclaimer',
    paragraphs: [
      'This app is a practice log. It is not a medical device, and it does not diagnose, treat, cure or prevent anything. It never gives advice based on your numbers.',
      'Practice should feel comfortable, so stop if it hurts. See a doctor if you have pain, or if you are hoarse for more than about three weeks, whatever the numbers say.',
    ],
  },
  storage: {
    title: 'What is stored',
    short: 'Your data',
    paragraphs: [
      'The app stores only numbers, and only on this device: your range, and the date and result of each session. It keeps the newest 500 sessions. You lose them if you remove the app, or clear this site’s data in a browser.',
      'Your voice is never recorded. The sound becomes numbers as you speak, and is erased at once. There is no account, and nothing is sent anywhere.',
    ],
  },
};
