import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '../../ui/theme';

/** In plan, seen from the side that the leaf opens to (the arrow): DIN left has its hinges on the left. */
export function HandingPictogram({ handing }: { handing: 'left' | 'right' }) {
  const { ink, blue } = usePalette();
  return (
    <Svg aria-hidden width={44} height={40} viewBox="0 0 44 40" fill="none">
      <G transform={handing === 'right' ? 'translate(44 0) scale(-1 1)' : undefined}>
        <Path d="M0 2h10v5H0zM34 2h10v5H34z" fill={ink} />
        <Path d="M11 7v23" stroke={ink} strokeWidth={2.5} />
        <Path d="M11 30a23 23 0 0 0 23 -23" stroke={ink} />
        <Path d="M19 39l5 -7l5 7z" fill={blue} />
      </G>
    </Svg>
  );
}
