import type { TaskOptions } from '@wildland/core/time/task';
import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '../../runtime/useRuntime';

interface CancelableTask {
  /** Null while no task runs. */
  progress: number | null;
  startTask: (
    runTask: (options: TaskOptions) => Promise<void>,
    onError: (error: unknown) => void,
  ) => void;
  cancelTask: () => void;
}

/** Runs one task at a time, and cancels it when the component unmounts. */
export function useCancelableTask(): CancelableTask {
  const { clock } = useRuntime();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    startTask(runTask, onError) {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setProgress(0);
      // Rounded, so that the screen renders once per percent instead of once per time slice.
      const onProgress = (fraction: number): void => setProgress(Math.floor(fraction * 100) / 100);
      void runTask({ clock, signal, onProgress })
        .catch((error: unknown) => {
          if (!signal.aborted) onError(error);
        })
        .finally(() => {
          controllerRef.current = null;
          setProgress(null);
        });
    },
    cancelTask: () => controllerRef.current?.abort(),
  };
}
