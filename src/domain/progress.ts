/** Takes the fraction of the work that is done. It cancels the work by throwing. */
export type Progress = (fraction: number) => void;

/** The progress of a part of the work, which runs between two fractions of the whole. */
export function stretch(progress: Progress, from: number, to: number): Progress {
  return (fraction) => progress(from + fraction * (to - from));
}
