import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const PALM_LEAVES = [
  'M0 0C-22-22-52-16-68 10C-44-6-22-6 0 0Z',
  'M0 0C-10-28-36-38-56-32C-32-26-16-16 0 0Z',
  'M0 0C-20 2-36 22-36 44C-26 24-16 12 0 0Z',
];

/** Sunset at the camp. It fills its parent and is cropped at the top. */
export function ShoreIllustration() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 320"
      preserveAspectRatio="xMidYMax slice">
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#FFA06E" />
          <Stop offset="1" stopColor="#FFDFA0" />
        </LinearGradient>
      </Defs>
      <Rect width="390" height="206" fill="url(#sky)" />
      <Circle cx="232" cy="134" r="33" fill="#FFF6EA" />
      <Path d="M10 206C70 178 170 176 250 206Z" fill="#A3A7A5" />
      <Rect y="205" width="390" height="115" fill="#3A6EA8" />
      <Path
        d="M204 222h56M214 236h36M224 250h16"
        stroke="#FFE3B0"
        strokeWidth="3"
        strokeLinecap="round"
        opacity={0.7}
      />
      <Path d="M0 290C110 266 270 274 390 296V320H0Z" fill="#2B3C67" />
      <Path d="M72 300C76 250 84 205 94 172h7C93 210 87 255 85 300Z" fill="#6F4A2F" />
      {[1, -1].map((direction) => (
        <G key={direction} transform={`translate(97 173) scale(${direction} 1)`}>
          {PALM_LEAVES.map((leaf) => (
            <Path key={leaf} d={leaf} fill="#1C5C4B" />
          ))}
        </G>
      ))}
    </Svg>
  );
}
