/** The Korean twin of an English text tree: the same keys, with one form where English has two. */
export type Translation<English> = {
  [
    Key in keyof English as Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key
  ]: English[Key] extends string ? string : Translation<English[Key]>;
};
