import { parseMessageBody } from './chatSchemas.js';
import { splitLinks } from './links.js';
import { requireAllowedVideoDuration } from './messageKinds.js';
import { encodeWaveform } from './waveform.js';

const callAsPromise = async (callback) => callback();

describe('parseMessageBody', () => {
  test('trims the text and keeps its line breaks', () => {
    expect(parseMessageBody('text', ' Hola\nvecino \n')).toBe('Hola\nvecino');
  });

  test('accepts 4,000 characters', () => {
    expect(parseMessageBody('text', 'a'.repeat(4000))).toHaveLength(4000);
  });

  test.each([
    ['message_too_long', 'a'.repeat(4001)],
    ['message_required', ' \u200b\n'],
  ])('refuses with %s', async (expectedReason, text) => {
    await expect(callAsPromise(() => parseMessageBody('text', text))).toBeRefusedWith(
      expectedReason,
    );
  });

  test('returns null for a blank caption', () => {
    expect(parseMessageBody('image', ' ')).toBeNull();
  });
});

describe('splitLinks', () => {
  test('leaves the surrounding punctuation out of a link', () => {
    expect(splitLinks('¿Viste (www.bcv.org.ve/tasas)?')).toEqual([
      { text: '¿Viste (' },
      { text: 'www.bcv.org.ve/tasas', url: 'http://www.bcv.org.ve/tasas' },
      { text: ')?' },
    ]);
  });

  test.each(['javascript:alert(1)', 'file:///data/file', 'Son Bs.1.234,56 a las 9 a.m.'])(
    'finds no link in %s',
    (text) => {
      expect(splitLinks(text)).toEqual([{ text }]);
    },
  );
});

describe('requireAllowedVideoDuration', () => {
  test('accepts a recording that overruns 60 s by some frames', () => {
    expect(() => requireAllowedVideoDuration(60_400)).not.toThrow();
  });

  test('refuses 61 s', async () => {
    await expect(callAsPromise(() => requireAllowedVideoDuration(61_000))).toBeRefusedWith(
      'video_too_long',
    );
  });
});

describe('encodeWaveform', () => {
  test('keeps the peak of each bar', () => {
    expect(encodeWaveform([0, ...Array(55).fill(-160)])).toBe('9'.padEnd(28, '0'));
  });

  test('stretches fewer samples than bars', () => {
    expect(encodeWaveform([-160, 0])).toBe('0'.repeat(14) + '9'.repeat(14));
  });

  test('is silent without samples', () => {
    expect(encodeWaveform([])).toBe('0'.repeat(28));
  });
});
