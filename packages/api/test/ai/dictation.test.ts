import { AudioSample, AudioSampleSource, BufferTarget, Output, WavOutputFormat } from 'mediabunny';
import { describe, expect, it } from 'vitest';
import { withoutInventions } from '../../src/modules/ai/dictation/invented-phrases.ts';
import { toVocabulary } from '../../src/modules/ai/dictation/vocabulary.ts';
import { fixture, recordingForm, useServerWithModels } from './support.ts';

async function wavOf(seconds) {
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  const source = new AudioSampleSource({ codec: 'pcm-u8' });
  output.addAudioTrack(source);
  await output.start();
  const data = new Uint8Array(seconds * 1000);
  const sample = new AudioSample({
    data,
    format: 'u8',
    numberOfChannels: 1,
    sampleRate: 1000,
    timestamp: 0,
  });
  await source.add(sample);
  sample.close();
  await output.finalize();
  return output.target.buffer;
}

describe('POST /ai/transcribe', () => {
  const { server, models } = useServerWithModels({
    SPEECH_MODEL: 'whisper',
    SPEECH_API_KEY: 'key',
  });

  it.each([
    ['tone.m4a', 'dictation.m4a', 'audio/mp4'],
    ['tone.webm', 'dictation.webm', 'audio/webm'],
  ])('passes %s on unchanged, named for what it holds', async (file, name, type) => {
    models.speech.next.push({ text: ' Replace the tap,\n 85 euros.\n' });
    const ana = await server.newAccount();
    expect(await ana.post('/ai/transcribe', recordingForm(fixture(file)))).toEqual({
      text: 'Replace the tap, 85 euros.',
    });

    const [{ body, authorization }] = models.speech.calls;
    const sent = body.get('file');
    expect([sent.name, sent.type, body.get('model'), authorization]).toEqual([
      name,
      type,
      'whisper',
      'Bearer key',
    ]);
    expect(Buffer.from(await sent.arrayBuffer())).toEqual(fixture(file));
  });

  it("sends the request's language, or else the profile's", async () => {
    const ana = await server.newAccount({ language: 'fr' });
    await ana.post('/ai/transcribe', recordingForm(fixture('tone.m4a'), { language: 'en' }));
    await ana.post('/ai/transcribe', recordingForm(fixture('tone.m4a')));
    expect(models.speech.calls.map(({ body }) => body.get('language'))).toEqual(['en', 'fr']);
  });

  it("gives the owner's names as vocabulary, the client billed last first", async () => {
    const [ana, ben] = [await server.newAccount(), await server.newAccount()];
    const regular = await ana.createClient({ name: 'Łucja Żak' });
    server.clock.advance({ days: 1 });
    await ana.createClient({ name: 'Garage Oriol' });
    await ana.createClient({ name: 'Moved Away', archived: true });
    await ana.createService({ name: 'Ragréage' });
    await ben.createClient({ name: 'Atelier Brune' });
    server.clock.advance({ days: 1 });
    await ana.createDraft({ client_id: regular.id });

    await ana.post('/ai/transcribe', recordingForm(fixture('tone.webm')));
    expect(models.speech.calls[0].body.get('prompt')).toBe('Łucja Żak, Ragréage, Garage Oriol.');
  });

  it.each([
    ['a PDF', () => recordingForm('%PDF-1.7 not audio at all'), 400, 'invalid_audio'],
    ['an empty file', () => recordingForm(Buffer.alloc(0)), 400, 'invalid_audio'],
    [
      'a recording cut short',
      () => recordingForm(fixture('tone.m4a').subarray(0, 900)),
      400,
      'invalid_audio',
    ],
    ['a video without sound', () => recordingForm(fixture('no-sound.webm')), 400, 'invalid_audio'],
    ['over two minutes', async () => recordingForm(await wavOf(125)), 400, 'audio_too_long'],
    ['over 10 MB', () => recordingForm(Buffer.alloc(10 * 1024 * 1024 + 1)), 413, 'too_large'],
    ['no file', () => recordingForm(null, { language: 'en' }), 400, 'invalid_input'],
    ['JSON', () => ({ audio: 'hello' }), 400, 'invalid_input'],
    [
      'an unknown language',
      () => recordingForm(fixture('tone.m4a'), { language: 'xx' }),
      400,
      'invalid_input',
    ],
  ])('refuses %s without asking the model', async (_, makeBody, status, code) => {
    const reply = await (
      await server.newAccount()
    ).request('POST', '/ai/transcribe', await makeBody());
    expect([reply.status, reply.body.code, models.speech.calls]).toEqual([status, code, []]);
  });

  it('takes a recording that ran a second over, and hears nothing in a blip', async () => {
    const ana = await server.newAccount();
    expect((await ana.post('/ai/transcribe', recordingForm(await wavOf(121)))).text).toContain(
      'Sample',
    );
    expect(await ana.post('/ai/transcribe', recordingForm(await wavOf(0.1)))).toEqual({ text: '' });
  });

  it.each(['fail', 'nonsense'])('answers 502 when the speech server replies: %s', async (reply) => {
    models.speech.next.push(reply);
    const ana = await server.newAccount();
    const { status, body } = await ana.request(
      'POST',
      '/ai/transcribe',
      recordingForm(fixture('tone.m4a')),
    );
    expect([status, body.code, models.speech.calls.length]).toEqual([502, 'speech_failed', 1]);
  });
});

describe('what Whisper invents', () => {
  const vocabulary = 'Mme Dupont, Tiling, Garage Oriol.';

  it.each([
    '',
    ' you',
    'Thank you. Thank you.',
    'Thanks for watching!',
    '[BLANK_AUDIO]',
    '(wind blowing)',
    '*Musique*',
    '♪♪',
    '...',
    'Merci.',
    "Merci d'avoir regardé cette vidéo !",
    "Sous-titres réalisés par la communauté d'Amara.org",
    'Sous-titrage Société Radio-Canada',
    "Sous-titrage ST' 501",
    vocabulary,
  ])('hears nothing in %j', (heard) => {
    expect(withoutInventions(heard, vocabulary)).toBe('');
  });

  it.each([
    'Thank you cards, 50 at 2 euros.',
    'Sous-titrage pour Radio-Canada, 400 dollars.',
    'Paint the hall (two coats), 300.',
    'Garage Oriol',
    'Mme Dupont, tiling.',
  ])('keeps %j', (heard) => {
    expect(withoutInventions(heard, vocabulary)).toBe(heard);
  });

  it('drops what it adds after real speech', () => {
    expect(withoutInventions('Tap, 85. [BLANK_AUDIO] Thanks for watching!', '')).toBe('Tap, 85.');
  });
});

it('keeps the vocabulary within what Whisper reads, in whole names', () => {
  const names = (kind) => Array.from({ length: 1000 }, (_, index) => `${kind} ${index} Ltd`);
  const vocabulary = toVocabulary(names('Client'), names('Service'));
  expect(vocabulary).toMatch(/^Client 0 Ltd, Service 0 Ltd, .* Ltd\.$/);
  expect(vocabulary.length).toBeLessThanOrEqual(500);
});
