import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { spacing } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Input } from './Input';

const DEBOUNCE_MS = 300;

interface SearchFieldProps {
  /** The placeholder and the accessibility label, such as "Search employees". */
  label: string;
  /** Called with the trimmed text once typing pauses, so a keystroke re-renders only this field. */
  onSearch: (search: string) => void;
}

export function SearchField({ label, onSearch }: SearchFieldProps) {
  const [text, setText] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, DEBOUNCE_MS);

  function changeText(nextText: string) {
    setText(nextText);
    scheduleSearch(nextText.trim());
  }

  function clearText() {
    changeText('');
    scheduleSearch.flush();
  }

  return (
    <Input
      label={label}
      placeholder={label}
      role="searchbox"
      icon="magnify"
      value={text}
      onChangeText={changeText}
      onSubmitEditing={() => scheduleSearch.flush()}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        text !== '' && (
          <View style={styles.clear}>
            <IconButton icon="close-circle" label="Clear search" variant="plain" onPress={clearText} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clear: { marginEnd: -spacing.md } });
