import { nativeApplicationVersion } from 'expo-application';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Linking } from 'react-native';
import { Problem } from '@/types/problem';
import type { Shell } from '@/types/services';

/** For a comfort that the system may refuse, as Android does while it has no activity. */
function ifPossible(request: Promise<unknown>): void {
  request.catch(() => undefined);
}

/** Holds the splash screen until `reveal`, so an entry calls this before anything is drawn. */
export function createShell(): Shell {
  ifPossible(preventAutoHideAsync());
  return {
    appVersion: nativeApplicationVersion ?? '',
    languages: () => getLocales().flatMap(locale => locale.languageCode ?? []),
    async copyText(text) {
      if (!(await setStringAsync(text))) throw new Problem('unexpected');
    },
    tapLightly: () => ifPossible(impactAsync(ImpactFeedbackStyle.Light)),
    stayAwake() {
      const tag = randomUUID();
      const awake = activateKeepAwakeAsync(tag);
      ifPossible(awake);
      return () => ifPossible(awake.then(() => deactivateKeepAwake(tag)));
    },
    openSystemSettings: () => Linking.openSettings(),
    reveal: hide
  };
}
