import {useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/**
 * Returns the date that Today shows. It returns to `today` when the day changes, and when another
 * screen navigates here with parameters, as "Do today" and a reminder do.
 */
export function useSelectedDate(today: string): [string, (date: string) => void] {
  const {params} = useRoute();
  const [selectedDate, setSelectedDate] = useState<string>();
  useEffect(() => setSelectedDate(undefined), [today, params]);
  return [selectedDate ?? today, setSelectedDate];
}
