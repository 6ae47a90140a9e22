import { showPanel } from './panel';

const NAME = 'stillseal';
/** After a reload, the page that is going away holds the lock for a moment longer. */
const PATIENCE_MS = 500;

/**
 * Resolves once no other tab runs the app. A phone runs one copy, and the app counts on it: a second
 * would sweep the first one's work at launch and overwrite its index.
 */
export function becomeOnlyTab(): Promise<void> {
  const requests = new BroadcastChannel(NAME);
  let panel: HTMLDialogElement | undefined;
  const timer = setTimeout(() => {
    panel = showPanel({
      title: 'Stillseal is open in another tab',
      content: [
        'It runs in one tab at a time. Moving it here stops any job that is running there.'
      ],
      action: 'Use it here',
      onAction: () => requests.postMessage('leave')
    });
    panel.addEventListener('cancel', event => event.preventDefault());
  }, PATIENCE_MS);

  return new Promise(resolve => {
    void navigator.locks.request(NAME, () => {
      clearTimeout(timer);
      panel?.close();
      requests.addEventListener('message', () => location.reload());
      resolve();
      // The browser takes the lock back when the page goes.
      return new Promise<never>(() => undefined);
    });
  });
}
