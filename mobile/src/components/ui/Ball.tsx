import type { GameType } from '@cuetown/contract';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop, Text as SvgText } from 'react-native-svg';
import { ballColors, fonts } from '../../theme';

const NUMBERS: Partial<Record<GameType, string>> = { eightBall: '8', nineBall: '9' };
const STRIPE = 'M9.8 22 H90.2 A49 49 0 0 1 90.2 78 H9.8 A49 49 0 0 1 9.8 22 Z';

export function Ball({ game, size = 18 }: { game: GameType; size?: number }) {
  const shine = useId();
  const isStriped = game === 'nineBall';
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={shine} cx="32%" cy="26%" r="85%">
            <Stop offset={0} stopColor={ballColors.ivory} stopOpacity={0.55} />
            <Stop offset={0.4} stopColor={ballColors.ivory} stopOpacity={0} />
            <Stop offset={0.45} stopColor={ballColors.ink} stopOpacity={0} />
            <Stop offset={1} stopColor={ballColors.ink} stopOpacity={0.4} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={49} fill={isStriped ? ballColors.ivory : ballColors[game]} />
        {isStriped && <Path d={STRIPE} fill={ballColors[game]} />}
        <Circle
          cx={50}
          cy={50}
          r={49}
          fill={`url(#${shine})`}
          stroke={ballColors.ivory}
          strokeOpacity={0.25}
          strokeWidth={1.5}
        />
        {NUMBERS[game] && (
          <>
            <Circle cx={50} cy={50} r={24} fill={ballColors.ivory} />
            <SvgText
              x={50}
              y={63}
              fontSize={36}
              fontFamily={fonts.heavy}
              textAnchor="middle"
              fill={ballColors.ink}
            >
              {NUMBERS[game]}
            </SvgText>
          </>
        )}
      </Svg>
    </View>
  );
}
