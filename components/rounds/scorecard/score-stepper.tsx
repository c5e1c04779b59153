import { memo, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { ScoreMark } from '@/components/rounds/score-mark';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { OPACITY, RADIUS, SIZE } from '@/constants/theme';
import { formatScoreName } from '@/lib/format/hole';
import { joinDetails } from '@/lib/format/text';
import { playLightHaptic } from '@/lib/haptics';
import { createThemedStyles } from '@/lib/theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type ScoreStepperProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  /** True while `value` is only a suggestion. */
  isSuggested: boolean;
  /** When given, a recorded value is marked and named against it. */
  par?: number;
  /** Moves the caption into the label's line. */
  isCompact: boolean;
  /** Receives 1 or −1 from the buttons, and 0 when the value itself is pressed to accept it. */
  onStep: (delta: number) => void;
};

export const ScoreStepper = memo(function ScoreStepper({
  label,
  value,
  min,
  max,
  isSuggested,
  par,
  isCompact,
  onStep,
}: ScoreStepperProps): ReactElement {
  const styles = useStyles();
  const scoreName = par === undefined ? null : formatScoreName(value, par);
  const caption = isSuggested ? 'Suggested' : scoreName;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    onStep(nativeEvent.actionName === 'increment' ? 1 : -1);
  }

  function handleAccept(): void {
    playLightHaptic();
    onStep(0);
  }

  return (
    <View>
      <AppText aria-hidden variant="label" color="tertiaryText" align="center">
        {joinDetails(label, isCompact && caption)}
      </AppText>
      <View style={styles.row}>
        <StepButton label={label} delta={-1} disabled={value <= min} onStep={onStep} />
        {/* iOS derives its adjustable trait from accessibilityRole only, not from role="slider". */}
        <AppPressable
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={isSuggested ? `${value}, suggested` : String(value)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={handleAccept}
        >
          <ScoreMark size="lg" strokes={value} par={par ?? value} isMuted={isSuggested} />
        </AppPressable>
        <StepButton label={label} delta={1} disabled={value >= max} onStep={onStep} />
      </View>
      {!isCompact && (
        <AppText variant="detail" color="secondaryText" align="center">
          {caption ?? ' '}
        </AppText>
      )}
    </View>
  );
});

type StepButtonProps = Pick<ScoreStepperProps, 'label' | 'onStep'> & {
  delta: 1 | -1;
  disabled: boolean;
};

const StepButton = memo(function StepButton({
  label,
  delta,
  disabled,
  onStep,
}: StepButtonProps): ReactElement {
  const styles = useStyles();

  function handlePress(): void {
    playLightHaptic();
    onStep(delta);
  }

  return (
    <AppPressable
      aria-label={`${delta > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={delta > 0 ? 'plus' : 'minus'} size="xl" color="primary" />
    </AppPressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  button: {
    width: SIZE.stepperButton,
    height: SIZE.stepperButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: SIZE.border,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  disabled: { opacity: OPACITY.disabled },
}));
