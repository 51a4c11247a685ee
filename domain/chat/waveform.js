// A waveform is a string with one digit per bar, from 0 (silence) to 9. firestore.rules repeats
// the bar count.
const WAVEFORM_BAR_COUNT = 28;
const MAX_BAR_VALUE = 9;
const SILENCE_DECIBELS = -50;

function encodeBar(decibels) {
  const level = Math.min(Math.max(1 - decibels / SILENCE_DECIBELS, 0), 1);
  return Math.round(level * MAX_BAR_VALUE);
}

/** Reduces a recorder's metering samples, in dBFS, to a waveform of their peaks. */
export function encodeWaveform(samples) {
  const samplesPerBar = samples.length / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, barIndex) => {
    const start = Math.floor(barIndex * samplesPerBar);
    const end = Math.max(Math.floor((barIndex + 1) * samplesPerBar), start + 1);
    return encodeBar(Math.max(...samples.slice(start, end)));
  }).join('');
}

/** Returns a waveform of the latest samples, which enter from the right while recording. */
export function encodeLiveWaveform(samples) {
  const bars = samples.slice(-WAVEFORM_BAR_COUNT).map(encodeBar);
  return bars.join('').padStart(WAVEFORM_BAR_COUNT, '0');
}

/** Returns WAVEFORM_BAR_COUNT levels from 0 to 1. */
export function decodeWaveform(waveform) {
  return Array.from(
    { length: WAVEFORM_BAR_COUNT },
    (_, barIndex) => Number(waveform?.[barIndex] ?? 0) / MAX_BAR_VALUE,
  );
}
