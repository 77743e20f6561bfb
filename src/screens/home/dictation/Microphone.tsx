import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { LIMITS } from '../../../../core/limits';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { makeStyles, radius, space } from '../../../theme';
import { Dial } from './Dial';
import type { Dictation } from './useDictation';
import { useTalkButton } from './useTalkButton';
import { VibratingLine } from './VibratingLine';

const WIDEST_DIAL_MARGIN = 28;
const HALO_MARGIN = 7;

const clock = (seconds: number) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

function useSecondsSince(start: number | null): number {
  const [now, setNow] = useState(0);
  useEffect(() => {
    if (start === null) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [start]);
  return start === null ? 0 : Math.max(0, Math.round((now - start) / 1000));
}

interface MicrophoneProps {
  dictation: Dictation;
  /** The button's diameter. */
  size: number;
  /** Leaves out how to dictate hands-free. */
  terse?: boolean;
  disabled?: boolean;
}

/** The large button on its chalk line, ringed by the five minutes that it can record. */
export function Microphone({ dictation, size, terse, disabled }: MicrophoneProps) {
  const { active, hasWords, held, level, listeningSince, transcribing } = dictation;
  const { t } = useTranslation();
  const styles = useStyles();
  const talkButton = useTalkButton(dictation);
  const seconds = useSecondsSince(listeningSince);
  const [width, setWidth] = useState(0);
  const swelling = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.08 * level.get() }] }));
  const dialMargin = Math.min(WIDEST_DIAL_MARGIN, Math.round(size / 3));
  const height = size + 2 * (dialMargin + 2);
  const halo = size + 2 * HALO_MARGIN;

  return (
    <View>
      <View
        style={[styles.stage, { height }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
            <Dial
              x={width / 2}
              y={height / 2}
              radius={size / 2 + dialMargin}
              progress={seconds / LIMITS.speechSeconds}
            />
            <VibratingLine width={width} y={height / 2} level={level} vibrating={active} />
          </Svg>
        )}
        <Animated.View style={[styles.halo, { width: halo, height: halo }, swelling]} />
        <Pressable
          role="button"
          {...talkButton}
          disabled={disabled || transcribing}
          style={({ pressed }) => [
            styles.button,
            { width: size, height: size },
            active && styles.on,
            pressed && styles.pressed,
          ]}
        >
          {transcribing ? (
            <Spinner size="large" color="onAction" />
          ) : (
            <Icon
              name={active && !held ? 'stop' : 'microphone'}
              size={size * 0.44}
              color={active ? 'action' : 'onAction'}
            />
          )}
        </Pressable>
      </View>
      {active ? (
        <Text role="timer" variant="figureSmall" align="center">
          {clock(seconds)}
          <Text variant="label" color="muted">{` / ${clock(LIMITS.speechSeconds)}`}</Text>
        </Text>
      ) : (
        <Text variant="subheading" align="center">
          {t(`home.dictation.${transcribing ? 'transcribing' : hasWords ? 'holdToAdd' : 'hold'}`)}
        </Text>
      )}
      {(active || !terse) && (
        <Text variant="small" color="muted" align="center">
          {t(`home.dictation.${!active ? 'tap' : held ? 'release' : 'tapToStop'}`)}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { alignItems: 'center', justifyContent: 'center', marginBottom: space.sm },
  halo: { position: 'absolute', borderRadius: radius.pill, backgroundColor: colors.action, opacity: 0.22 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.action,
    backgroundColor: colors.action,
  },
  on: { backgroundColor: colors.ink },
  pressed: { transform: [{ scale: 0.96 }] },
}));
