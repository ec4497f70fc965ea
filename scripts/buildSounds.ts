import { mkdir, writeFile } from 'node:fs/promises';
import wavefile from 'wavefile';

const OUTPUT_DIRECTORY = new URL('../packages/app/generated/sounds/', import.meta.url);
const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 31_000;
/** A tone that starts or stops abruptly clicks. */
const FADE_DURATION_S = 0.015;

// Phone speakers are loudest, and hearing is most sensitive, between 1 and 3 kHz.
const SOUNDS = {
  proximity: {
    toneDurationS: 0.22,
    frequenciesHz: [2400, 1800, 2400, 1800, 2400, 1800, 2400, 1800],
  },
  arrival: { toneDurationS: 0.18, frequenciesHz: [1047, 1319, 1568, 2093] },
};

function synthesizeTone(frequencyHz: number, durationS: number): number[] {
  return Array.from({ length: durationS * SAMPLE_RATE_HZ }, (_, sampleIndex) => {
    const timeS = sampleIndex / SAMPLE_RATE_HZ;
    const gain = Math.min(1, timeS / FADE_DURATION_S, (durationS - timeS) / FADE_DURATION_S);
    return Math.round(PEAK_AMPLITUDE * gain * Math.sin(2 * Math.PI * frequencyHz * timeS));
  });
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, { toneDurationS, frequenciesHz }] of Object.entries(SOUNDS)) {
  const samples = frequenciesHz.flatMap((frequencyHz) =>
    synthesizeTone(frequencyHz, toneDurationS),
  );
  const file = new wavefile.WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  await writeFile(new URL(`${name}.wav`, OUTPUT_DIRECTORY), file.toBuffer());
}
