import { MAX_TIMER_MINUTES, MIN_TIMER_MINUTES } from '@tactwell/core/mixer';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/theme/tokens';

const RANGE_TEXT = `${MIN_TIMER_MINUTES} to ${MAX_TIMER_MINUTES}`;

interface CustomTimerFormProps {
  input: string;
  isInvalid: boolean;
  onChange: (input: string) => void;
  onSubmit: () => void;
}

export function CustomTimerForm({ input, isInvalid, onChange, onSubmit }: CustomTimerFormProps) {
  return (
    <View style={styles.form}>
      <TextField
        label="Minutes"
        value={input}
        counter={RANGE_TEXT}
        error={isInvalid ? `Enter a whole number from ${RANGE_TEXT}` : null}
        autoFocus
        inputMode="numeric"
        submitBehavior="submit"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      <Button label="Start timer" variant="primary" onPress={onSubmit} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.block },
});
