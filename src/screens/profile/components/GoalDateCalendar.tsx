import {useState, type ReactElement} from 'react';
import {MonthCalendar} from '../../../components/MonthCalendar';
import {getMonthStart} from '../../../domain/dates';
import {useToday} from '../../../hooks/useToday';

interface GoalDateCalendarProps {
  /** Empty if the goal has no target date. */
  selectedDate: string;
  onSelect(date: string): void;
}

/** Offers today and every later date. */
export function GoalDateCalendar({selectedDate, onSelect}: GoalDateCalendarProps): ReactElement {
  const today = useToday();
  const [monthStart, setMonthStart] = useState(
    getMonthStart(selectedDate > today ? selectedDate : today),
  );
  return (
    <MonthCalendar
      monthStart={monthStart}
      today={today}
      getDay={date => ({isSelected: date === selectedDate, isDisabled: date < today})}
      onMonthChange={setMonthStart}
      onDayPress={onSelect}
    />
  );
}
