import * as fc from 'fast-check';
import { createCommandMatcher } from './createCommandMatcher.js';
import { PHRASES } from './phrases.js';

const createInterim = (timeMs, transcript) => ({ timeMs, transcript, isFinal: false });
const createFinal = (timeMs, transcript) => ({ timeMs, transcript, isFinal: true });

const matchResults = (voiceLang, platform, results) => {
  const matcher = createCommandMatcher({ voiceLang, platform });
  return results.flatMap((result) => matcher.matchResult(result));
};

/** Matches interim results given as { timeMs: transcript }. */
const matchInterims = (voiceLang, platform, transcriptByTimeMs) =>
  matchResults(
    voiceLang,
    platform,
    Object.entries(transcriptByTimeMs).map(([timeMs, transcript]) => createInterim(Number(timeMs), transcript))
  );

describe('one English result', () => {
  test.each([
    ['turn left', ['left']],
    ['Turn RIGHT', ['right']],
    ['cancel signal', ['cancel']],
    ['hazard', ['hazard']],
    ['Now… “turn, left!”', ['left']],
    ['turn-right', ['right']],
    ['  turn\u00a0\n left', ['left']],
    ['ｔｕｒｎ ｌｅｆｔ', ['left']],
    ['hazard and then turn right', ['hazard', 'right']],
    ['turn left turn left', ['left', 'left']],
    ['a haphazard plan', []],
    ['hazards', []],
    ['hazardé', []],
    ['we return right away', []],
    ['turn leftovers into soup', []],
    ['turn to the left', []],
    ['cancel', []],
    ['เลี้ยวขวา', []],
    ['', []],
    [undefined, []],
    ['cancel hazard', ['cancel']],
    ['Cancel, turn left', ['cancel']],
    ['cancel the hazard signal', ['cancel']],
    ['cancel signal turn right', ['cancel', 'right']],
    ['cancel hazard turn left', ['cancel', 'left']],
    ['cancel dinner and turn left', ['left']],
  ])('%j gives %j', (transcript, expectedCommands) => {
    expect(matchResults('en-US', 'android', [createFinal(0, transcript)])).toEqual(expectedCommands);
  });
});

describe('one Thai result', () => {
  test.each([
    ['เลี้ยวซ้าย', ['left']],
    ['ช่วยเลี้ยวขวาหน่อย', ['right']],
    ['ยก เลิก', ['cancel']],
    ['เปิดไฟ\u200bฉุกเฉิน!', ['hazard']],
    ['เล\u0e49\u0e35ยวซ้าย', ['left']],
    ['เลี้ยวซ\u0e49\u0e49าย', ['left']],
    ['เลี้ยวขวางถนน', []],
    ['เลี้ยวขวางอยู่', []],
    ['เลี้ยวขวาง่ายกว่า', ['right']],
    ['เลี้ยวซ้ายงง', ['left']],
    ['เหตุฉุกเฉิน', []],
    ['turn left', []],
    ['ยกเลิกไฟฉุกเฉิน', ['cancel']],
    ['ยกเลิก เลี้ยวขวา', ['cancel']],
    ['ยกเลิกไฟเลี้ยวซ้าย', ['cancel']],
    ['ยกเลิกสัญญาณไฟฉุกเฉิน', ['cancel']],
    ['ยกเลิกแล้วเลี้ยวซ้าย', ['cancel', 'left']],
  ])('%j gives %j', (transcript, expectedCommands) => {
    expect(matchResults('th-TH', 'android', [createFinal(0, transcript)])).toEqual(expectedCommands);
  });
});

describe.each(['ios', 'android'])('revisions on %s', (platform) => {
  test.each([
    ['fires once while speech continues', { 0: 'turn', 300: 'turn right', 700: 'turn right after the bridge' }, ['right']],
    ['fires when a correction completes a phrase', { 0: 'turn light', 600: 'turn right here' }, ['right']],
    ['follows a corrected direction', { 0: 'turn right', 400: 'turn left' }, ['right', 'left']],
    ['follows a correction back', { 0: 'turn right', 400: 'turn left', 800: 'turn right' }, ['right', 'left', 'right']],
    ['ignores a restored phrase', { 0: 'hazard', 300: 'has art', 600: 'hazard' }, ['hazard']],
    ['ignores a phrase restored after a pause', { 0: 'turn right', 2000: 'turn write', 4000: 'turn right' }, ['right']],
    [
      'ignores two phrases restored in turn',
      { 0: 'hazard turn left', 1: 'has art', 2: 'hazard', 3: 'hazard turn left' },
      ['hazard', 'left'],
    ],
    ['fires a repeat of a removed phrase', { 0: 'turn left', 300: 'turn lift', 900: 'turn lift turn left' }, ['left', 'left']],
    ['ignores a phrase moved by inserted words', { 0: 'turn left', 500: 'all right everybody turn left' }, ['left']],
    ['ignores a phrase found before a later one', { 0: 'turn lift hazard', 500: 'turn left hazard' }, ['hazard']],
    ['ignores a change before the last phrase', { 0: 'turn left turn right', 500: 'turn right turn right' }, ['left', 'right']],
    ['ignores a phrase found in old text', { 0: 'turn lift', 25000: 'turn left good morning' }, []],
    ['ignores a direction changed in old text', { 0: 'turn left', 25000: 'turn right good morning' }, ['left']],
    ['fires a new phrase when old text shrinks', { 0: 'about twenty five miles', 25000: 'about 25 miles hazard' }, ['hazard']],
    ['ignores an empty interim', { 0: 'hazard', 3000: '', 6000: 'hazard ahead' }, ['hazard']],
    ['cancels when a correction adds the cancel word', { 0: 'can sell hazard', 400: 'cancel hazard' }, ['hazard', 'cancel']],
    ['starts nothing when a correction drops the cancel word', { 0: 'cancel hazard', 400: 'can sell hazard' }, ['cancel']],
  ])('%s', (_, transcriptByTimeMs, expectedCommands) => {
    expect(matchInterims('en-US', platform, transcriptByTimeMs)).toEqual(expectedCommands);
  });

  test('ignores a phrase that a late final finds in old text', () => {
    expect(matchResults('en-US', platform, [createInterim(0, 'turn lift'), createFinal(45000, 'turn left')])).toEqual([]);
  });
});

describe('a cancel word before a signal phrase', () => {
  test.each([
    ['Thai, no pause', 'th-TH', { 0: 'ยกเลิก', 400: 'ยกเลิกเลี้ยว', 800: 'ยกเลิกเลี้ยวขวา' }, ['cancel']],
    ['Thai, begun within 1 s', 'th-TH', { 0: 'ยกเลิก', 1000: 'ยกเลิกไฟ', 2400: 'ยกเลิกไฟฉุกเฉิน' }, ['cancel']],
    ['Thai, after a pause', 'th-TH', { 0: 'ยกเลิก', 1100: 'ยกเลิกเลี้ยว', 1400: 'ยกเลิกเลี้ยวขวา' }, ['cancel', 'right']],
    ['Thai, repeated interim in the pause', 'th-TH', { 0: 'ยกเลิก', 1800: 'ยกเลิก', 2000: 'ยกเลิกเลี้ยวซ้าย' }, ['cancel', 'left']],
    ['Thai, respaced after a pause', 'th-TH', { 0: 'ยกเลิก', 5000: 'ยก เลิก เลี้ยว ซ้าย' }, ['cancel', 'left']],
    ['Thai, pause after a linking word', 'th-TH', { 0: 'ยกเลิกไฟ', 5000: 'ยกเลิกไฟเลี้ยวซ้าย' }, ['cancel', 'left']],
    ['Thai, unrelated speech later', 'th-TH', { 0: 'ยกเลิกเลี้ยวซ้าย', 5000: 'ยกเลิกเลี้ยวซ้ายครับ' }, ['cancel']],
    ['English, short pause', 'en-US', { 0: 'Cancel', 2000: 'Cancel hazard' }, ['cancel']],
    ['English, long pause', 'en-US', { 0: 'Cancel', 8000: 'Cancel turn', 8300: 'Cancel turn left' }, ['left']],
  ])('%s', (_, voiceLang, transcriptByTimeMs, expectedCommands) => {
    expect(matchInterims(voiceLang, 'ios', transcriptByTimeMs)).toEqual(expectedCommands);
  });
});

describe('an iOS transcript without finals', () => {
  test.each([
    ['fires an appended repeat', { 0: 'Hazard', 5000: 'Hazard hazard' }, ['hazard', 'hazard']],
    ['ignores an old phrase after minutes', { 0: 'Turn left', 600000: 'Turn left hello' }, ['left']],
    ['detects a restart with the same phrase', { 0: 'Turn right', 4000: 'Turn', 4300: 'Turn right' }, ['right', 'right']],
    ['detects a restart with a longer phrase', { 0: 'Hazard', 30000: 'Turn right' }, ['hazard', 'right']],
    ['detects a restart with other words', { 0: 'Hazard', 4000: 'Okay', 4300: 'Okay hazard' }, ['hazard', 'hazard']],
    ['detects a restart with an earlier phrase', { 0: 'Turn left hazard', 4000: 'Turn left' }, ['left', 'hazard', 'left']],
    ['detects a restart after a long text', { 0: 'Hazard on the road ahead', 4000: 'Hazard' }, ['hazard', 'hazard']],
    [
      'detects a restart after a repeated interim',
      { 0: 'Turn left', 1900: 'Turn left', 2000: 'Turn', 2300: 'Turn left' },
      ['left', 'left'],
    ],
    ['ignores shortened text without a pause', { 0: 'Turn left', 300: 'Turn', 600: 'Turn left' }, ['left']],
    ['ignores a revision that shortens the text', { 0: 'Turn left in twenty', 4000: 'Turn left in 20' }, ['left']],
    ['ignores a revision that drops the last phrase', { 0: 'Turn left turn right', 4000: 'Turn left turn rite' }, ['left', 'right']],
  ])('%s', (_, transcriptByTimeMs, expectedCommands) => {
    expect(matchInterims('en-US', 'ios', transcriptByTimeMs)).toEqual(expectedCommands);
  });
});

describe('after a final', () => {
  test.each([
    ['Android fires the same final again', 'android', createFinal(5000, 'hazard'), ['hazard', 'hazard']],
    ['Android fires a longer segment', 'android', createInterim(5000, 'hazard ahead'), ['hazard', 'hazard']],
    ['iOS fires the same text as an interim', 'ios', createInterim(5000, ' Hazard'), ['hazard', 'hazard']],
    ['iOS ignores the same final', 'ios', createFinal(5000, ' Hazard.'), ['hazard']],
    ['iOS fires only the appended phrase', 'ios', createInterim(5000, ' Hazard turn left'), ['hazard', 'left']],
  ])('%s', (_, platform, nextResult, expectedCommands) => {
    expect(matchResults('en-US', platform, [createInterim(0, 'hazard'), createFinal(1000, 'hazard'), nextResult])).toEqual(
      expectedCommands
    );
  });

  test('iOS ignores a long transcript that continues with a revised start', () => {
    const results = [createFinal(0, 'Eye will turn left at the corner'), createInterim(5000, " I'll turn left at the corner and")];

    expect(matchResults('en-US', 'ios', results)).toEqual(['left']);
  });

  test.each(['ios', 'android'])('an empty final closes the segment on %s', (platform) => {
    const results = [createInterim(0, 'hazard'), createFinal(900, ''), createInterim(5000, 'hazard')];

    expect(matchResults('en-US', platform, results)).toEqual(['hazard', 'hazard']);
  });

  test('does not join the words of two segments', () => {
    expect(matchResults('en-US', 'android', [createFinal(0, 'turn'), createFinal(500, 'left')])).toEqual([]);
  });
});

test('fires the same text again after resetTranscript', () => {
  const matcher = createCommandMatcher({ voiceLang: 'en-US', platform: 'ios' });
  matcher.matchResult(createInterim(0, 'turn left'));

  matcher.resetTranscript();

  expect(matcher.matchResult(createInterim(100, 'turn left'))).toEqual(['left']);
});

test('finds a phrase at any offset of a long transcript', () => {
  const offsets = Array.from({ length: 40 }, (_, index) => 490 + index);

  const missedOffsets = offsets.filter(
    (offset) => matchResults('en-US', 'ios', [createInterim(0, `${'a'.repeat(offset)} Turn,  left`)]).join() !== 'left'
  );

  expect(missedOffsets).toEqual([]);
});

describe.each([
  ['en-US', ' ', ['well', 'twenty five', 'a haphazard road', 'return', 'we are nearly there now']],
  ['th-TH', '', ['ครับ', 'ถนนเปียก', 'ห้องฉุกเฉิน', 'เลี้ยวกลับ', 'วันนี้อากาศดีมาก']],
])('generated rides in %s', (voiceLang, separator, unrelatedTexts) => {
  const utteranceArbitrary = fc.record({
    command: fc.constantFrom('left', 'right', 'hazard', 'cancel', null),
    unrelatedText: fc.constantFrom(...unrelatedTexts),
    pauseMs: fc.integer({ min: 1500, max: 60000 }),
  });

  /** Returns interim results that grow by one Thai character or one English word, with a final per utterance if `hasFinals`. */
  const createResults = (utterances, { isCumulative, hasFinals, revisesStart }) => {
    const results = [];
    let timeMs = 0;
    let tokens = [];
    for (const { command, unrelatedText, pauseMs } of utterances) {
      timeMs += pauseMs;
      if (!isCumulative) tokens = [];
      for (const token of (PHRASES[voiceLang][command] ?? unrelatedText).split(separator)) {
        timeMs += 100;
        tokens.push(token);
        results.push(createInterim(timeMs, tokens.join(separator)));
      }
      if (revisesStart) {
        tokens.unshift(unrelatedText);
        results.push(createInterim(timeMs, tokens.join(separator)));
      }
      if (hasFinals) results.push(createFinal(timeMs, tokens.join(separator)));
    }
    return results;
  };

  test.each([
    ['Android segments', 'android', { hasFinals: true }],
    ['iOS segments', 'ios', { hasFinals: true }],
    ['a cumulative iOS transcript', 'ios', { isCumulative: true }],
    ['a cumulative iOS transcript with finals', 'ios', { isCumulative: true, hasFinals: true }],
    ['a cumulative iOS transcript whose start is revised', 'ios', { isCumulative: true, revisesStart: true }],
  ])('fires each spoken command once for %s', (_, platform, resultOptions) => {
    fc.assert(
      fc.property(fc.array(utteranceArbitrary, { maxLength: 25, size: 'max' }), (utterances) => {
        const expectedCommands = utterances.map(({ command }) => command).filter(Boolean);

        expect(matchResults(voiceLang, platform, createResults(utterances, resultOptions))).toEqual(expectedCommands);
      }),
      { seed: 1, numRuns: 40 }
    );
  });
});
