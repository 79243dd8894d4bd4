// Synthesises assets/sounds/*.wav. Usage: node dev/assets/generateSounds.js
const fs = require("node:fs");
const path = require("node:path");

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../assets/sounds");
const SAMPLE_RATE = 22050;
const HEADER_SIZE = 44;

/** Each note is `[frequency in Hz, start in s, duration in s]`. */
const SOUNDS = {
  tap: [[740, 0, 0.07]],
  correct: [
    [659, 0, 0.18],
    [988, 0.09, 0.26],
  ],
  incorrect: [
    [247, 0, 0.16],
    [196, 0.11, 0.24],
  ],
  complete: [
    [523, 0, 0.25],
    [659, 0.11, 0.25],
    [784, 0.22, 0.25],
    [1047, 0.33, 0.5],
  ],
};

function computeAmplitude([frequency, start, duration], time) {
  const elapsed = time - start;
  if (elapsed < 0 || elapsed > duration) return 0;
  const envelope = Math.min(elapsed / 0.005, 1) * (1 - elapsed / duration) ** 2;
  const phase = 2 * Math.PI * frequency * elapsed;
  return 0.3 * envelope * (Math.sin(phase) + 0.25 * Math.sin(2 * phase));
}

/** Returns a mono, 16-bit PCM WAV file. */
function encodeWav(notes) {
  const duration = Math.max(...notes.map(([, start, noteDuration]) => start + noteDuration));
  const sampleCount = Math.ceil(duration * SAMPLE_RATE);
  const buffer = Buffer.alloc(HEADER_SIZE + sampleCount * 2);
  buffer.write("RIFF", 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write("WAVEfmt ", 8);
  buffer.writeUInt32LE(16, 16); // Format chunk size
  buffer.writeUInt16LE(1, 20); // PCM
  buffer.writeUInt16LE(1, 22); // Channel count
  buffer.writeUInt32LE(SAMPLE_RATE, 24);
  buffer.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  buffer.writeUInt16LE(2, 32); // Bytes per sample
  buffer.writeUInt16LE(16, 34); // Bits per sample
  buffer.write("data", 36);
  buffer.writeUInt32LE(sampleCount * 2, 40);
  for (let index = 0; index < sampleCount; index += 1) {
    const amplitude = notes.reduce(
      (sum, note) => sum + computeAmplitude(note, index / SAMPLE_RATE),
      0,
    );
    buffer.writeInt16LE(Math.round(amplitude * 32767), HEADER_SIZE + index * 2);
  }
  return buffer;
}

for (const [name, notes] of Object.entries(SOUNDS)) {
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(notes));
}
