import type { en } from './en';

/** English defines the keys; the other languages must have the same shape. */
export type Messages = typeof en;

/** Selected by the `count` parameter. */
export type PluralMessage = { one: string; other: string };

type KeyPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralMessage
    ? Key
    : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & string];

/** The dotted path of a message, such as `common.cancel`. */
export type TranslationKey = KeyPaths<Messages>;

export type TranslationParams = Record<string, string | number>;

export type Translate = (key: TranslationKey, params?: TranslationParams) => string;
