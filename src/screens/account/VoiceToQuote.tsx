import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { lightTheme, useTheme } from '../../theme';

const LINE_Y = 62;
const SWINGS = [-26, 62, -96, 78, -44, 58, -30, 16, -8, 3];
const HALF_WAVE = 10.5;
const VOICE = SWINGS.map((swing) => `q${HALF_WAVE / 2} ${swing} ${HALF_WAVE} 0`).join('');
const ROWS = [66, 48, 74, 56];

/** The chalk line leaves a microphone as a voice, settles taut, and holds a signed quote. */
export function VoiceToQuote() {
  const { action, onAction, paper, ink, outline } = useTheme().colors;
  const printed = lightTheme.colors;
  return (
    <Svg
      aria-hidden
      viewBox="0 0 380 290"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <G stroke={outline} strokeWidth={2}>
        <Path d="M24 204l62-52 62 52M36 194v56h100v-56M112 174v-18h12v28M54 250v-36h22v36" />
        <Path d="M94 210h26v22H94zM107 210v22M94 221h26" />
        <Path d="M36 268h100M36 262v12M136 262v12" strokeWidth={1.5} />
      </G>

      <Circle cx={46} cy={LINE_Y} r={41} stroke={action} strokeOpacity={0.3} strokeWidth={2} />
      <Path d={`M76 ${LINE_Y}h14${VOICE}H366`} stroke={action} strokeWidth={3.5} />
      <Circle cx={371} cy={LINE_Y} r={5.5} stroke={action} strokeWidth={3.5} />
      <Circle cx={46} cy={LINE_Y} r={32} fill={action} />
      <Rect x={39.5} y={44} width={13} height={23} rx={6.5} fill={onAction} />
      <Path d="M34 61a12 12 0 0 0 24 0M46 73v7" stroke={onAction} strokeWidth={3} />

      <G transform="rotate(3 276 66)">
        <Rect x={200} y={68} width={152} height={204} rx={10} fill={paper} />
        <Rect x={214} y={88} width={22} height={22} rx={6} fill={action} />
        <Path d="M246 94h46" stroke={ink} strokeWidth={6} />
        <Path d="M245 106h28M318 94h20" stroke={printed.border} strokeWidth={4} />
        {ROWS.map((length, row) => (
          <G key={length} strokeWidth={4}>
            <Path d={`M216 ${130 + row * 16}h${length}`} stroke={printed.border} />
            <Path d={`M318 ${130 + row * 16}h18`} stroke={printed.outline} />
          </G>
        ))}
        <Rect x={270} y={192} width={70} height={20} rx={6} fill={printed.moneyTint} />
        <Path d="M296 202h34" stroke={printed.money} strokeWidth={6} />
        <Path
          d="M218 250c10-6 22-28 15-28s-9 32-2 30 7-14 11-13-1 11 5 10 7-9 10-8 0 8 6 7 12-5 22-7"
          stroke={ink}
          strokeWidth={2.2}
        />
        <Circle cx={342} cy={254} r={21} fill={printed.money} stroke={paper} strokeWidth={4} />
        <Path d="M333 254l6.5 7 12-13" stroke={paper} strokeWidth={4} />
      </G>
      <Path d="M230 55v19M324 55v23" stroke={action} strokeWidth={9} />
    </Svg>
  );
}
