import { useWindowDimensions } from 'react-native';

/** The page's `max-w-xl`, and its own and a card's padding. */
const MAX_PAGE = 576;
const MARGINS = 64;

/** The room inside a card that spans the page. */
export function useCardWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_PAGE) - MARGINS;
}
