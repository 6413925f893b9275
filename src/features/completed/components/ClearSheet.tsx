import { CheckMark, Confirmation, Touchable, Txt, useSteadyWhileClosing } from '@/components';
import { t } from '@/i18n';
import { useTaskStore, useTree } from '@/state';
import { makeStyles, radius, space, useTheme } from '@/theme';
import { useState } from 'react';
import { clearFinished, countFinished } from '../finished';

export function ClearSheet() {
  const styles = useStyles();
  const store = useTaskStore();
  const { colors } = useTheme();
  const [withSteps, setWithSteps] = useState(false);
  const tree = useTree();
  const { oneOff, all } = useSteadyWhileClosing({
    oneOff: countFinished(tree, false),
    all: countFinished(tree, true),
  });
  const { finished, paused } = withSteps ? all : oneOff;
  const steps = all.finished - oneOff.finished;
  const sentences = [
    t('completed.willDelete', { count: finished }),
    paused > 0 && t('completed.paused', { count: paused }),
  ];

  return (
    <Confirmation
      title={t('completed.clearTitle')}
      message={sentences.filter(Boolean).join(' ')}
      action={t('completed.confirm', { count: finished + paused })}
      disabled={finished === 0}
      onConfirm={() =>
        store.commit(clearFinished(withSteps), {
          announce: ({ tasks }) => t('completed.cleared', { count: tasks.length }),
        })
      }
    >
      {steps > 0 && (
        <Touchable
          testID="clear-steps"
          role="checkbox"
          aria-checked={withSteps}
          label={t('completed.steps', { count: steps })}
          onPress={() => setWithSteps(!withSteps)}
          style={styles.option}
        >
          <CheckMark done={withSteps} color={colors.danger} />
          <Txt variant="caption" style={styles.text}>
            {t('completed.steps', { count: steps })}
          </Txt>
        </Touchable>
      )}
    </Confirmation>
  );
}

const useStyles = makeStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: 6,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  text: { flex: 1 },
}));
