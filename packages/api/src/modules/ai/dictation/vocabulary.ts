/** Whisper reads about 220 tokens of a prompt, and names take a token for every 2 or 3 letters. */
const MAX_CHARS = 500;
const MAX_NAME_CHARS = 50;

/** Clients and services in turn, each list likeliest first, for as long as they fit. */
export function toVocabulary(clients: readonly string[], services: readonly string[]): string {
  const inTurn = Array.from({ length: Math.max(clients.length, services.length) }, (_, index) => [
    clients[index] ?? '',
    services[index] ?? '',
  ]).flat();

  let vocabulary = '';
  for (const name of new Set(inTurn.map((one) => one.replace(/\s+/g, ' ')))) {
    if (name === '' || name.length > MAX_NAME_CHARS) continue;
    const longer = vocabulary ? `${vocabulary}, ${name}` : name;
    if (longer.length >= MAX_CHARS) break;
    vocabulary = longer;
  }
  // Whisper copies the prompt's style, punctuation included.
  return vocabulary && `${vocabulary}.`;
}
