import { useTheme } from '@Hooks/useTheme';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

export type LarkPose = 'default' | 'listening' | 'celebrating' | 'sleeping';

type PoseProps = { pose: LarkPose };

const FILLS = {
  feather: '#FF9F45',
  body: '#FFC25C',
  breast: '#FFF1D6',
  eye: '#26282A',
  highlight: '#FFFFFF',
  beak: '#E8642C',
  mouth: '#8F2F14',
};

const WING_PATHS = {
  lowered: 'M19 52C10 55 6 63 7 72c8 0 14-3 18-9z',
  raised: 'M20 62C9 59 3 49 4 37c10 1 17 7 21 15z',
  folded: 'M20 54c-7 5-9 14-6 23 7-2 11-6 13-13z',
};

/** `rotation` is the tilt of the whole bird, in degrees clockwise. */
const POSES: Record<LarkPose, { leftWing: string; rightWing: string; rotation: number }> = {
  default: { leftWing: WING_PATHS.lowered, rightWing: WING_PATHS.lowered, rotation: 0 },
  listening: { leftWing: WING_PATHS.lowered, rightWing: WING_PATHS.raised, rotation: -8 },
  celebrating: { leftWing: WING_PATHS.raised, rightWing: WING_PATHS.raised, rotation: 0 },
  sleeping: { leftWing: WING_PATHS.folded, rightWing: WING_PATHS.folded, rotation: -9 },
};

const STROKE_PROPS = {
  fill: 'none',
  strokeWidth: 2.6,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

function Eyes({ pose }: PoseProps): ReactElement {
  if (pose === 'celebrating') {
    return <Path d="M31 50q5-8 10 0M55 50q5-8 10 0" stroke={FILLS.eye} {...STROKE_PROPS} />;
  }
  if (pose === 'sleeping') {
    return <Path d="M31 48q5 6 10 0M55 48q5 6 10 0" stroke={FILLS.eye} {...STROKE_PROPS} />;
  }
  return (
    <>
      <Ellipse cx={36} cy={48} rx={4} ry={5} fill={FILLS.eye} />
      <Ellipse cx={60} cy={48} rx={4} ry={5} fill={FILLS.eye} />
      <Circle cx={37.4} cy={46} r={1.4} fill={FILLS.highlight} />
      <Circle cx={61.4} cy={46} r={1.4} fill={FILLS.highlight} />
    </>
  );
}

function Beak({ pose }: PoseProps): ReactElement {
  if (pose !== 'celebrating') return <Path d="M42 54q6-4 12 0l-6 8z" fill={FILLS.beak} />;
  return (
    <>
      <Path d="M41.5 54q6.5-5 13 0Q53 63 48 65q-5-2-6.5-11z" fill={FILLS.beak} />
      <Path d="M43.8 55.6L48 57l4.2-1.4Q51 61 48 62.4q-3-1.4-4.2-6.8z" fill={FILLS.mouth} />
    </>
  );
}

/** Sound waves, confetti or "zz", in colours that show on both backgrounds. */
function Decoration({ pose }: PoseProps): ReactElement | null {
  const { colors } = useTheme();
  switch (pose) {
    case 'default':
      return null;
    case 'listening':
      return <Path d="M73 21q5 1 7 6M75 14q10 2 13 11" stroke={FILLS.feather} {...STROKE_PROPS} />;
    case 'sleeping':
      return <Path d="M70 21h6l-6 7h6M81 7h9l-9 10h9" stroke={FILLS.feather} {...STROKE_PROPS} />;
    case 'celebrating':
      return (
        <>
          <Path d="M18 10q1 6 7 7-6 1-7 7-1-6-7-7 6-1 7-7z" fill={colors.accentBlue} />
          <Path d="M80 15q1 5 6 6-5 1-6 6-1-5-6-6 5-1 6-6z" fill={colors.accentPink} />
          <Path d="M70 10l2-4M8 72l3 3" stroke={colors.success} {...STROKE_PROPS} />
          <Path d="M28 4l1 3M88 70l-3 4" stroke={colors.accentViolet} {...STROKE_PROPS} />
          <Circle cx={6} cy={27} r={2} fill={colors.accentPink} />
          <Circle cx={90} cy={10} r={2} fill={colors.accentBlue} />
        </>
      );
  }
}

export const Lark = memo(function Lark({
  pose = 'default',
  size,
}: Partial<PoseProps> & { size: number }): ReactElement {
  const { leftWing, rightWing, rotation } = POSES[pose];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G transform={`rotate(${rotation} 48 60)`}>
          <Path
            d="M46 26C38 22 35 14 37 8c6 2 10 7 11 12 1-8 6-14 13-16 2 8-1 17-8 22z"
            fill={FILLS.feather}
          />
          <Path d={leftWing} fill={FILLS.feather} />
          <Path d={rightWing} fill={FILLS.feather} transform="matrix(-1 0 0 1 96 0)" />
          <Path
            d="M48 22c19 0 32 15 32 35S67 88 48 88 16 77 16 57s13-35 32-35z"
            fill={FILLS.body}
          />
          <Path
            d="M48 65c11 0 19 6 21 16-5 5-12 7-21 7s-16-2-21-7c2-10 10-16 21-16z"
            fill={FILLS.breast}
          />
          <Circle cx={27} cy={57} r={4} fill={FILLS.feather} opacity={0.6} />
          <Circle cx={69} cy={57} r={4} fill={FILLS.feather} opacity={0.6} />
          <Eyes pose={pose} />
          <Beak pose={pose} />
        </G>
        <Decoration pose={pose} />
      </Svg>
    </View>
  );
});
