export type Language = 'en' | 'ko';

export type Messages<Text> = Record<Language, Text>;

/** English gives the shape, so a message that Korean lacks fails the type check. */
export function defineMessages<Text>(messages: { en: Text; ko: NoInfer<Text> }): Messages<Text> {
  return messages;
}
