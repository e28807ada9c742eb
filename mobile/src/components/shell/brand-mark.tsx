import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { BRAND } from '../../brand';

export function BrandMark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={BRAND.cornerRadius} fill={BRAND.ground} />
      <Path
        d={BRAND.trail}
        stroke={BRAND.line}
        strokeWidth={BRAND.lineWidth}
        strokeLinecap="round"
        fill="none"
      />
      <Circle {...BRAND.point} />
    </Svg>
  );
}
