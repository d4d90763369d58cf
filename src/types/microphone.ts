export type MicrophonePermission = 'granted' | 'askable' | 'blocked';

/** Why sound did not start, or stopped without being asked to. */
export type MicrophoneFault =
  | 'denied'
  | 'missing'
  | 'busy'
  | 'unanswered'
  | 'silent'
  | 'interrupted'
  | 'unsupportedBrowser'
  | 'unsupportedRate'
  | 'notBuiltIn'
  | 'unknown';
