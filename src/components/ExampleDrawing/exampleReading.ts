import { EXAMPLE_VOICE, type ExamplePhrase } from '../../content';
import { HOP_MS, summarizeReading, type TraceStroke } from '../../pitch';

function glideThrough({ startMs, endMs, throughHz }: ExamplePhrase): TraceStroke {
  const length = (endMs - startMs) / HOP_MS;
  const hz = Array.from({ length }, (_, frame) => {
    const position = (frame / length) * (throughHz.length - 1);
    const [from, to] = throughHz.slice(Math.floor(position));
    return from * (to / from) ** ((1 - Math.cos(Math.PI * (position % 1))) / 2);
  });
  return { startMs, hz };
}

export const EXAMPLE_STROKES = EXAMPLE_VOICE.phrases.map(glideThrough);

export const EXAMPLE_SUMMARY = summarizeReading(
  EXAMPLE_STROKES.flatMap((stroke) =>
    stroke.hz.map((hz, frame) => ({ tMs: stroke.startMs + frame * HOP_MS, hz, voiced: true, clarity: 1 })),
  ),
  EXAMPLE_VOICE.range,
)!;
