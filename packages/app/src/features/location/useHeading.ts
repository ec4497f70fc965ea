import { selectHeading, type Heading } from '@wildland/core/location/heading';
import { useShallow } from 'zustand/react/shallow';
import { useLocationState } from './useOwnFix';

/** The direction the user faces, rounded to `stepDeg` so that a smaller turn causes no render. */
export function useHeading(stepDeg: number): Heading | null {
  return useLocationState(
    useShallow(({ compass, fix, declinationDeg }) => {
      const heading = fix && selectHeading(compass, fix.courseDeg, declinationDeg);
      if (!heading) return null;
      return { ...heading, trueHeadingDeg: Math.round(heading.trueHeadingDeg / stepDeg) * stepDeg };
    }),
  );
}
