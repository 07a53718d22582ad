let openScreens = 0;

export function isSystemScreenOpen(): boolean {
  return openScreens > 0;
}

/** Wraps a call that puts a screen of the system over the app, which looks just like leaving the app. */
export async function withSystemScreen<Result>(show: () => Promise<Result>): Promise<Result> {
  openScreens += 1;
  try {
    return await show();
  } finally {
    openScreens -= 1;
  }
}
