import { Pressable, StyleSheet, Text, View } from 'react-native';

export interface PanelOption {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function OptionGroup({ title, options }: { title: string; options: PanelOption[] }) {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.options}>
        {options.map(({ label, isSelected, onPress }) => (
          <Pressable key={label} role="button" onPress={onPress} style={[styles.option, isSelected && styles.selected]}>
            <Text style={styles.label}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  title: { color: '#A3ABBA', fontSize: 12, fontWeight: '600' },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: 16, backgroundColor: '#2A2F3D' },
  selected: { backgroundColor: '#7B2FBE' },
  label: { color: '#FFFFFF', fontSize: 13 },
});
