import { Icon, RowButton, Txt, type IconName } from '@/components';
import { makeStyles, space } from '@/theme';

interface Props {
  title: string;
  detail?: string;
  chosen: boolean;
  color: string;
  trailing?: IconName;
  onPress: () => void;
}

export function RadioRow({ title, detail, chosen, color, trailing, onPress }: Props) {
  const styles = useStyles();
  const lit = chosen ? color : undefined;
  return (
    <RowButton
      role="radio"
      aria-checked={chosen}
      aria-label={detail ? `${title}, ${detail}` : title}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} tone="rail" color={lit} />
      <Txt variant={chosen ? 'strong' : 'body'} style={styles.title}>
        {title}
      </Txt>
      {detail !== undefined && (
        <Txt variant={chosen ? 'captionStrong' : 'caption'} tone="inkSoft" color={lit} style={styles.detail}>
          {detail}
        </Txt>
      )}
      {trailing && <Icon name={trailing} size={16} />}
    </RowButton>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.edge,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1, textAlign: 'right' },
}));
