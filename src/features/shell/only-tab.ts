/** A phone runs one copy of the app. */
export function inOnlyTab<Result>(start: () => Promise<Result>, _onWait: () => void): Promise<Result> {
  return start();
}
