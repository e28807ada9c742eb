import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';

const CONTOUR = 'M0-30C20-34 44-20 40 0S30 16 18 28-14 30-28 20-44-6-32-16-16-27 0-30Z';
const HILLS = [
  { x: 530, y: 170, rings: 7 },
  { x: 90, y: 760, rings: 8 },
];
const RUNNER = 'M150 720C170 630 290 660 370 610S450 470 350 450 200 380 270 310 430 330 500 220';
const DOG =
  'M150 720C190 690 170 630 240 632S320 680 380 630 400 560 445 520 400 470 340 468 250 470 215 440 170 385 205 380 240 400 240 360 280 280 340 292 420 320 450 290 470 240 500 220';

/** A worked trail as the map draws it: the runner dashed, the dog beside it, and the find. */
export function TrailPicture() {
  const { color } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 660 900" preserveAspectRatio="xMidYMid slice">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {HILLS.flatMap(({ x, y, rings }) =>
          Array.from({ length: rings }, (_, ring) => {
            const scale = 1 + ring * (1 + ring / 12);
            return (
              <Path
                key={`${x} ${ring}`}
                d={CONTOUR}
                transform={`translate(${x} ${y}) rotate(${ring * 4}) scale(${scale})`}
                stroke={color.accent}
                strokeOpacity={0.16}
                strokeWidth={1.5 / scale}
              />
            );
          }),
        )}
        <Path d={RUNNER} stroke={color.accent} strokeWidth={4} strokeDasharray="10 12" />
        <Path d={DOG} stroke={color.card} strokeWidth={11} />
        <Path d={DOG} stroke={color.signal} strokeWidth={5} />
      </G>
      <Circle cx={150} cy={720} r={10} fill={color.card} stroke={color.accent} strokeWidth={5} />
      <Circle cx={500} cy={220} r={40} fill={color.card} opacity={0.6} />
      <Circle cx={500} cy={220} r={16} fill={color.signal} stroke={color.card} strokeWidth={5} />
    </Svg>
  );
}
