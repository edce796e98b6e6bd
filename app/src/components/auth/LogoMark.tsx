import Svg, { Circle, G, Path } from 'react-native-svg';

import { usePalette } from '@/theme';

const LOGO_SIZE = 56;
const GATE_HALF_PATH =
  'M74 10C77 17 81 21 89 21C89 28 87 32 83 34V43C89 45 95 44 100 40C100 48 97 53 92 56V65C99 68 106 66 111 62C111 70 107 76 102 79V99H107Q112 99 112 104V108Q112 110 110 110H76Q74 110 74 108Z';

export function LogoMark() {
  const { accent } = usePalette();
  return (
    <Svg aria-hidden width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 120 120">
      <G fill={accent}>
        <Path d={GATE_HALF_PATH} />
        <Path d={GATE_HALF_PATH} transform="matrix(-1 0 0 1 120 0)" />
        <Circle cx={60} cy={62} r={9} />
      </G>
    </Svg>
  );
}
