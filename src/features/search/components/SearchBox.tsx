import { Box, Field, GlyphButton } from '@/components';
import { t } from '@/i18n';
import { TOUCH_TARGET } from '@/theme';
import { LIMITS } from '@/tree';
import { useRef } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';

interface Props {
  query: string;
  onChange: (query: string) => void;
  color: string;
}

export function SearchBox({ query, onChange, color }: Props) {
  const input = useRef<TextInput>(null);

  const clear = () => {
    onChange('');
    input.current?.focus();
  };

  return (
    <Box style={styles.box}>
      <Field
        ref={input}
        testID="search-input"
        autoFocus
        label={t('search.input')}
        placeholder={t('search.input')}
        value={query}
        onChangeText={onChange}
        capacity={LIMITS.notes}
        onSubmit={Keyboard.dismiss}
        enterKeyHint="search"
        color={color}
        maxHeight={88}
        style={styles.text}
      />
      {query !== '' && (
        <GlyphButton
          bare
          icon="close-circle"
          label={t('search.clear')}
          onPress={clear}
          style={styles.clear}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  text: { paddingTop: 11, paddingBottom: 11, paddingRight: TOUCH_TARGET },
  clear: { position: 'absolute', top: 1, right: 0 },
});
