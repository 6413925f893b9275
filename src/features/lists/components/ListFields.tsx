import { Field, Hint, SectionLabel } from '@/components';
import { t } from '@/i18n';
import { useTheme } from '@/theme';
import type { ListDraft } from '@/tree';
import { StyleSheet } from 'react-native';
import { HuePicker } from './HuePicker';

interface Props extends ListDraft {
  hint: string | null;
  autoFocus?: boolean;
  onName: (name: string) => void;
  onColor: (color: string) => void;
  onSubmit: () => void;
}

export function ListFields({ name, color, hint, autoFocus, onName, onColor, onSubmit }: Props) {
  const { shade } = useTheme();
  return (
    <>
      <SectionLabel title={t('lists.name')} style={styles.first} />
      <Field
        testID="list-name-input"
        onPanel
        autoFocus={autoFocus}
        label={t('lists.name')}
        placeholder={t('lists.namePlaceholder')}
        value={name}
        onChangeText={onName}
        onSubmit={onSubmit}
        enterKeyHint="done"
        invalid={hint !== null}
        color={shade(color)}
        maxHeight={92}
      />
      {hint !== null && <Hint>{hint}</Hint>}
      <SectionLabel title={t('lists.colour')} />
      <HuePicker color={color} onPick={onColor} />
    </>
  );
}

const styles = StyleSheet.create({ first: { paddingTop: 0 } });
