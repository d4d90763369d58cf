/** Words that would label or grade a voice. Only the Guide's statements of what the app does not do may use them. */
export const VERDICT_WORDS = new RegExp(
  `\\b(${[
    '(fe)?male|(wo)?m[ae]n|masculine|feminine|androgynous|gender|boy|girl|child|adult|age',
    'bass|baritone|tenor|alto|soprano',
    '(un)?health\\w*|(ab)?normal\\w*|disorder\\w*|diagnos\\w*|symptom\\w*|hoarse\\w*|strain\\w*|doctor|treat\\w*',
    'good|bad|better|worse|best|worst|great|excellent|perfect|poor|ideal|wrong|correct|well done|congrat\\w*',
    'scor\\w+|grade\\w*|streak\\w*|goal\\w*|improv\\w+|success\\w*|achiev\\w+|warning|should|too (high|low)',
  ].join('|')})\\b`,
  'gi',
);

/** The test ids of those statements. */
export const DISCLAIMING_PARTS = ['does-not-measure', 'guide-scope', 'guide-medical'];
