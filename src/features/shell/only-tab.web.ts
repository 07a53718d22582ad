/** A page that is being reloaded lets go well within this. */
const HANDOVER_MS = 2_000;

const forever = (): Promise<never> => new Promise(() => {});

let turn: Promise<void> | undefined;

/** Starts once no other tab has the app open, and calls `onWait` if one does. The turn lasts until the tab goes. */
export async function inOnlyTab<Result>(start: () => Promise<Result>, onWait: () => void): Promise<Result> {
  await (turn ??= takeTurn(onWait));
  try {
    return await start();
  } catch (error) {
    if (!String(error).includes('NoModificationAllowedError')) throw error;
    // The last page's SQLite worker can outlive it for a moment, and a worker that was refused never recovers.
    location.reload();
    return forever();
  }
}

function takeTurn(onWait: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    // On a busy machine the timer can beat the grant, so the browser is asked who is still waiting.
    const timer = setTimeout(async () => {
      if ((await navigator.locks.query()).pending?.length) onWait();
    }, HANDOVER_MS);
    const hold = (): Promise<never> => {
      clearTimeout(timer);
      resolve();
      return forever();
    };
    navigator.locks.request('stored data', hold).catch(reject);
  });
}
