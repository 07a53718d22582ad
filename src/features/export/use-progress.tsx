import { useEffect, useState, type ReactNode } from 'react';

import { ProgressSheet } from '@/ui/progress';

type Work<Result> = (signal: AbortSignal, onProgress: (done: number) => void) => Promise<Result>;

export interface Progress {
  /** To be rendered. */
  sheet: ReactNode;
  during<Result>(title: string, total: number, work: Work<Result>): Promise<Result>;
}

/** Shows work under way. Its signal is aborted by Cancel, and by leaving the screen. */
export function useProgress(): Progress {
  const [task, setTask] = useState<{ title: string; total: number; controller: AbortController } | null>(
    null,
  );
  const [done, setDone] = useState(0);
  useEffect(() => () => task?.controller.abort(), [task]);

  return {
    sheet: task && (
      <ProgressSheet title={task.title} total={task.total} done={done} onCancel={() => setTask(null)} />
    ),
    async during(title, total, work) {
      const started = { title, total, controller: new AbortController() };
      setDone(0);
      setTask(started);
      try {
        return await work(started.controller.signal, setDone);
      } finally {
        setTask((current) => (current === started ? null : current));
      }
    },
  };
}
