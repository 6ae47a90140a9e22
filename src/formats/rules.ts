/** The value of the first rule whose pattern matches. */
export function firstMatch<Value>(rules: [RegExp, Value][], text: string): Value | undefined {
  return rules.find(([pattern]) => pattern.test(text))?.[1];
}
