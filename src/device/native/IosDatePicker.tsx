import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, PlatformColor, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DatePickerProps } from '../componentTypes';

function SheetButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
  );
}

/** The iOS picker is an inline view without buttons, so this presents it in a system-colored sheet. */
export function IosDatePicker(props: DatePickerProps) {
  const { onConfirm, onCancel } = props;
  const [value, setValue] = useState(props.initialValue);
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onCancel}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <Text accessibilityRole="header" style={styles.title}>
          {props.title}
        </Text>
        <DateTimePicker
          display="spinner"
          mode={props.mode}
          value={value}
          maximumDate={props.maximumDate}
          locale={props.languageTag}
          onValueChange={(_event, date) => setValue(date)}
          style={styles.picker}
        />
        <View style={styles.actions}>
          <SheetButton label={props.cancelLabel} onPress={onCancel} />
          <SheetButton label={props.confirmLabel} onPress={() => onConfirm(value)} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    ...StyleSheet.absoluteFillObject,
    backgroundColor: PlatformColor('darkText'),
    opacity: 0.45,
  },
  sheet: {
    marginTop: 'auto',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: PlatformColor('secondarySystemGroupedBackground'),
  },
  title: {
    paddingTop: 24,
    paddingHorizontal: 16,
    color: PlatformColor('label'),
    fontSize: 17,
    fontWeight: '700',
    textAlign: 'center',
  },
  picker: { alignSelf: 'center' },
  actions: { flexDirection: 'row' },
  button: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.5 },
  buttonLabel: { color: PlatformColor('link'), fontSize: 17, fontWeight: '600' },
});
