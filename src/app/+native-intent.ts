/** No outside link chooses a screen. A share arrives as one, and the inbox opens its screen. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
