import { useIsLandscape } from './useIsLandscape';
import { useScaledWindowSize } from './useScaledWindowSize';

const MIN_SCALED_WIDTH_PT = 560;

/** True in landscape, unless large text would leave a column only a word wide. */
export function useFitsTwoColumns(): boolean {
  const { width } = useScaledWindowSize();
  return useIsLandscape() && width >= MIN_SCALED_WIDTH_PT;
}
