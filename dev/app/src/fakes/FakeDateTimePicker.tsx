import type { DateTimePickerProps } from '@crewfold/mobile/src/services/types';
import { useState } from 'react';
import { Button, Modal, StyleSheet, Text, TextInput, View } from 'react-native';

import { formatPickerValue, getPickerLabel, parsePickerValue } from './pickerValue';

function PickerDialog({ date, mode, minimumDate, maximumDate, onConfirm, onCancel }: DateTimePickerProps) {
  const [initialDate] = useState(() => date ?? new Date());
  const [value, setValue] = useState(formatPickerValue(initialDate, mode));
  const selectedDate = parsePickerValue(value, initialDate, mode);
  const isInRange =
    (!minimumDate || value >= formatPickerValue(minimumDate, mode)) &&
    (!maximumDate || value <= formatPickerValue(maximumDate, mode));

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text style={styles.title}>{mode === 'time' ? 'Select a time' : 'Select a date'}</Text>
          <TextInput
            accessibilityLabel={getPickerLabel(mode)}
            value={value}
            onChangeText={setValue}
            style={styles.input}
          />
          <View style={styles.actions}>
            <Button title="Cancel" color="#5B6472" onPress={onCancel} />
            <Button
              title="Confirm"
              color="#7B2FBE"
              disabled={!selectedDate || !isInRange}
              onPress={() => selectedDate && onConfirm(selectedDate)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

/** Fill "Picker date" (2027-03-08) or "Picker time" (14:30), then press "Confirm". */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return props.isVisible ? <PickerDialog {...props} /> : null;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#00000066' },
  dialog: { width: 280, gap: 16, padding: 24, borderRadius: 24, backgroundColor: '#FFFFFF' },
  title: { fontSize: 17, fontWeight: '700' },
  input: {
    minHeight: 48,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: '#CBD5E1',
    borderRadius: 12,
    fontSize: 16,
  },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: 8 },
});
