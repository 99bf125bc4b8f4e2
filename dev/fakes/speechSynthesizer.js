import { AppError } from '../../src/utils/AppError';

export const SPEECH_SYNTHESIZER_CONTROLS = { hasVoices: true };

const CHARACTER_DURATION_MS = 60;

export function createFakeSpeechSynthesizer({ controls, recordEvent }) {
  let finishReading = null;
  return {
    /** Interrupts the current reading, and resolves when the new one ends or is stopped. */
    async speakText({ text, language, rate }) {
      finishReading?.();
      if (!controls.getState().hasVoices) {
        throw new AppError('voice_missing');
      }
      recordEvent('speakText', { text, language, rate });
      await new Promise(resolve => {
        const timer = setTimeout(
          () => finishReading(),
          (text.length * CHARACTER_DURATION_MS) / rate,
        );
        finishReading = () => {
          clearTimeout(timer);
          finishReading = null;
          resolve();
        };
      });
    },
    async stopSpeaking() {
      if (finishReading) {
        recordEvent('stopSpeaking');
        finishReading();
      }
    },
  };
}
