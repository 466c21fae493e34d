/** The English texts have the keys of the Korean ones, and may add a singular form for any of them. */
export type Translation<Korean> = {
  [Key in keyof Korean]: Korean[Key] extends string ? string : Translation<Korean[Key]>;
} & { [Key in keyof Korean & string as `${Key}_one`]?: string };

/** Each feature translates its own error codes. This collects them under one key. */
export function mergeErrorTexts(features: Record<string, object>): Record<string, string> {
  const errorTexts = Object.values(features).map((texts) =>
    'errors' in texts ? texts.errors : {}
  );
  return Object.assign({}, ...errorTexts);
}
