import { splitWords } from './spanishWords.js';

const WORDS_BY_COURTESY = {
  thanks: splitWords(`
    gracias agradecido agradecida ok okey listo vale perfecto entendido chevere fino excelente chao
    adios luego`),
  greeting: splitWords('hola holis buenas buenos buen epa epale saludos alo hey'),
};

const FILLER_WORDS = splitWords(`
  dia dias tarde tardes noche noches como esta estas estan que tal muchas muchisimas mil muy bien
  amable por todo la tu su ayuda informacion hasta mi amigo amiga pana chamo senores mapire`);

const COURTESY_WORDS = new Set([...Object.values(WORDS_BY_COURTESY).flat(), ...FILLER_WORDS]);

/** Returns "greeting" or "thanks" when `text` says nothing else, and null otherwise. */
export function findCourtesy(text) {
  const words = splitWords(text);
  if (!words.every((word) => COURTESY_WORDS.has(word))) return null;
  const isExpressed = (courtesy) =>
    WORDS_BY_COURTESY[courtesy].some((word) => words.includes(word));
  return Object.keys(WORDS_BY_COURTESY).find(isExpressed) ?? null;
}
