import { WEEKS_OF_MONTH, type Day, type LooseRepeat, type Repeat } from '@/calendar';
import { ignoreSecondTap } from '@/components';
import { describeDayOfMonth, describeWeekOfMonth, firstWeekday, formatWeekday, t } from '@/i18n';
import { weekFrom } from '../days';
import { Choice, ChoiceRow } from '../pickers/Choice';
import { monthlyChoices, withWeekdayToggled } from '../repeatChoices';

interface Props {
  rule: Repeat;
  color: string;
  onChange: (rule: LooseRepeat) => void;
}

/** Any number of them for a weekly rule, and one for a monthly rule. */
export function Weekdays({ rule, color, onChange }: Props) {
  const several = rule.freq === 'weekly';
  return (
    <ChoiceRow role={several ? 'group' : 'radiogroup'} aria-label={t('schedule.weekdays')}>
      {weekFrom(firstWeekday()).map((weekday) => (
        <Choice
          key={weekday}
          role={several ? 'checkbox' : 'radio'}
          look="plate"
          text={formatWeekday(weekday, 'narrow')}
          label={formatWeekday(weekday, 'long')}
          chosen={rule.weekdays?.includes(weekday) ?? false}
          color={color}
          onPress={() =>
            onChange(several ? withWeekdayToggled(rule, weekday) : { ...rule, weekdays: [weekday] })
          }
        />
      ))}
    </ChoiceRow>
  );
}

/** "On the 10th" or "On the second Tuesday", which are both offered as `day` has them. */
export function MonthDays({ day, ...props }: Props & { day: Day }) {
  const { rule, color, onChange } = props;
  const { byDate, byWeekday } = monthlyChoices(rule, day);
  const onWeekday = rule.weekOfMonth !== undefined;

  const kindCell = (label: string, choice: LooseRepeat, chosen: boolean) => (
    <Choice
      look="plate"
      label={label}
      chosen={chosen}
      color={color}
      onPress={() => {
        // Two rows come or go, and the others move.
        ignoreSecondTap();
        onChange(choice);
      }}
    />
  );

  return (
    <>
      <ChoiceRow role="radiogroup" aria-label={t('schedule.dayOfMonth')}>
        {kindCell(t('schedule.onDate', { date: describeDayOfMonth(byDate.anchorDay) }), byDate, !onWeekday)}
        {kindCell(
          t('schedule.onWeekday', {
            week: describeWeekOfMonth(byWeekday.weekOfMonth),
            weekday: formatWeekday(byWeekday.weekdays[0]),
          }),
          byWeekday,
          onWeekday,
        )}
      </ChoiceRow>
      {onWeekday && (
        <>
          <ChoiceRow role="radiogroup" aria-label={t('schedule.weekOfMonth')}>
            {WEEKS_OF_MONTH.map((weekOfMonth) => (
              <Choice
                key={weekOfMonth}
                look="plate"
                label={t(`schedule.week.${weekOfMonth}`)}
                chosen={weekOfMonth === rule.weekOfMonth}
                color={color}
                onPress={() => onChange({ ...rule, weekOfMonth })}
              />
            ))}
          </ChoiceRow>
          <Weekdays {...props} />
        </>
      )}
    </>
  );
}
