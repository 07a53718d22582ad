export type Language = 'en' | 'ko';

export type Messages<Text> = Record<Language, Text>;

/** English gives the shape, so a message that Korean lacks fails the type check. */
export function defineMessages<Text>(messages: { en: Text; ko: NoInfer<Text> }): Messages<Text> {
  return messages;
}

/** An English count with its noun: "1 case", "2 cases". */
export function counted(count: number, noun: string, plural = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : plural}`;
}
