import { Chip, ChipRow, ignoreSecondTap, type IconName } from '@/components';
import { t } from '@/i18n';
import type { ChipName } from '../reading';
import type { Paste } from '../usePaste';

const ICONS: Record<ChipName, IconName> = {
  levels: 'git-branch-outline',
  done: 'checkmark-circle-outline',
  notes: 'document-text-outline',
  formatting: 'text-outline',
  dates: 'calendar-clear-outline',
  nest: 'return-down-forward',
};

/** What was read in the text. A removed chip stays, dashed, so that it can be applied again. */
export const ConventionChips = ({ paste, color }: { paste: Paste; color: string }) =>
  paste.chips.length > 0 && (
    <ChipRow>
      {paste.chips.map(({ name, applied }) => (
        <Chip
          key={name}
          testID={applied || name === 'nest' ? `paste-chip-${name}` : `paste-removed-${name}`}
          icon={ICONS[name]}
          text={t(`paste.chip.${name}`)}
          label={t(applied ? 'paste.removeChip' : 'paste.applyChip', { name: t(`paste.chip.${name}`) })}
          removable={applied}
          offered={!applied}
          color={applied ? color : undefined}
          onPress={() => {
            ignoreSecondTap();
            paste.flip(name);
          }}
        />
      ))}
    </ChipRow>
  );
