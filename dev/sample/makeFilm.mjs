// Makes the preview's sample film, its subtitles and a take: node dev/sample/makeFilm.mjs
// Needs an ffmpeg built with flite and librsvg, as Debian's is.
// The dialogue and its Spanish translation are model-written.

import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { drawScene } from './drawScene.mjs';

const FILM = fileURLToPath(new URL('The.Last.Ferry', import.meta.url));
const TAKE = fileURLToPath(new URL('take.m4a', import.meta.url));
const FILM_SECONDS = 60;
const FRAME_RATE = 24;
const SAMPLE_RATE = 32_000;
const OPENING_SECONDS = 2;
const PAUSE_SECONDS = 1.8;
const SUBTITLE_LEAD_SECONDS = 0.12;
const SUBTITLE_TAIL_SECONDS = 0.25;

const TRIM_AND_REVERSE =
  'silenceremove=start_periods=1:start_threshold=-45dB,areverse';
const voice = name =>
  `flite=textfile=line.txt:voice=${name},${TRIM_AND_REVERSE},${TRIM_AND_REVERSE}`;
const TRAVELLER = voice('slt');
const CLERK = `${voice('rms')},volume=3dB`;
const HORN =
  "aevalsrc='(mod(110*t,1)+mod(138*t,1)-1)/3':d=2,lowpass=600,afade=d=0.15,afade=t=out:st=1.4:d=0.6";
const SEA = `anoisesrc=c=pink:r=${SAMPLE_RATE}:seed=1,lowpass=1400,volume='0.07+0.04*sin(0.9*t)':eval=frame`;

// prettier-ignore
const SCRIPT = [
  [TRAVELLER, 'Excuse me, am I too late for the island?', 'Perdone, ¿llego tarde para ir a la isla?'],
  [CLERK, 'Not quite. She is coming in now.', 'Todavía no. Ya viene el ferri.'],
  [TRAVELLER, 'Thank goodness. I ran all the way from the station.', 'Menos mal. He venido corriendo desde la estación.'],
  [CLERK, 'Would you like a single or a return?', '¿Lo quiere de ida o de ida y vuelta?'],
  [TRAVELLER, "I haven't made up my mind yet.", 'Aún no lo he decidido.'],
  [CLERK, 'Is anyone meeting you on the other side?', '¿La espera alguien al otro lado?'],
  [TRAVELLER, "My sister, I hope. We haven't spoken in years.", 'Mi hermana, espero. Hace años que no hablamos.'],
  [HORN, '[ferry horn]', '[sirena del ferri]'],
  [CLERK, 'Does she wear a yellow raincoat?', '¿Lleva un impermeable amarillo?'],
  [TRAVELLER, 'How on earth did you know that?', '¿Y usted cómo lo sabe?'],
  [CLERK, 'She has met every boat since Monday.', 'Desde el lunes sale a esperar cada barco.'],
  [TRAVELLER, 'So she got my letter after all.', 'Así que al final recibió mi carta.'],
  [CLERK, "Go on. Don't keep her waiting.", 'Vamos. No la haga esperar.'],
  [TRAVELLER, 'In that case, make it a single.', 'En ese caso, que sea solo de ida.'],
];

const workFolder = mkdtempSync(join(tmpdir(), 'sample-film-'));
const save = (name, content) => writeFileSync(join(workFolder, name), content);

function ffmpeg(options, output) {
  const words = `-v error -y ${options}`.split(/\s+/);
  return execFileSync('ffmpeg', [...words, output], { cwd: workFolder });
}

/** Lays the lines end to end, and returns when each is heard. */
function recordDialogue() {
  const track = new Float32Array(FILM_SECONDS * SAMPLE_RATE);
  const cues = [];
  let start = OPENING_SECONDS;

  for (const [source, en, es] of SCRIPT) {
    save('line.txt', en);
    const bytes = ffmpeg(
      `-f lavfi -i ${source} -ar ${SAMPLE_RATE} -f f32le`,
      '-',
    );
    const samples = new Float32Array(new Uint8Array(bytes).buffer);
    track.set(samples, Math.round(start * SAMPLE_RATE));
    const end = start + samples.length / SAMPLE_RATE;
    cues.push({ start, end, en, es });
    start = end + PAUSE_SECONDS;
  }
  save('dialogue.raw', track);
  return cues;
}

function writeSubtitles(cues, language) {
  const clock = seconds =>
    new Date(seconds * 1000).toISOString().slice(11, 23).replace('.', ',');
  const blocks = cues.map((cue, index) => {
    const start = clock(cue.start - SUBTITLE_LEAD_SECONDS);
    const end = clock(cue.end + SUBTITLE_TAIL_SECONDS);
    return `${index + 1}\n${start} --> ${end}\n${cue[language]}\n`;
  });
  writeFileSync(`${FILM}.${language}.srt`, blocks.join('\n'));
}

const cues = recordDialogue();
writeSubtitles(cues, 'en');
writeSubtitles(cues, 'es');

for (let frame = 0; frame < FILM_SECONDS * FRAME_RATE; frame++) {
  save(`${frame}.svg`, drawScene(frame / FRAME_RATE, FILM_SECONDS));
}

// The first sound track has the sea behind the voices, and the second does not.
ffmpeg(
  `-framerate ${FRAME_RATE} -i %d.svg
  -f f32le -ar ${SAMPLE_RATE} -i dialogue.raw
  -filter_complex ${SEA}[sea];[1][sea]amix=duration=first:normalize=0[mix]
  -map 0 -map [mix] -map 1 -metadata:s:a language=eng
  -c:v libx264 -preset slow -crf 21 -g ${FRAME_RATE} -pix_fmt yuv420p -colorspace smpte170m
  -c:a aac -b:a 48k -movflags +faststart`,
  `${FILM}.mp4`,
);
// The first line, in a third voice, in a take of 4 s.
save('line.txt', cues[0].en);
ffmpeg(`-f lavfi -i ${voice('awb')},adelay=400,apad -t 4 -b:a 32k`, TAKE);

rmSync(workFolder, { recursive: true });
