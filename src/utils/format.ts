import dayjs from 'dayjs';

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

export const peopleCount = (count: number) =>
  counted(count, 'person', 'people');

export const clockTime = (time: number) => dayjs(time).format('HH:mm');

/** "Today", "Yesterday", "Mon 4 Jan", or with the year once it is another. */
export function dayName(time: number) {
  const day = dayjs(time);
  const today = dayjs();
  if (day.isSame(today, 'day')) {
    return 'Today';
  }
  if (day.isSame(today.subtract(1, 'day'), 'day')) {
    return 'Yesterday';
  }
  return day.format(day.isSame(today, 'year') ? 'ddd D MMM' : 'D MMM YYYY');
}

export const dayAndTime = (time: number) =>
  `${dayName(time)} ${clockTime(time)}`;

/** "40 s", "23 min" or "1 h 5 min". */
export function lengthOfTime(ms: number) {
  const seconds = Math.max(0, Math.round(ms / 1000));
  const minutes = Math.round(seconds / 60);
  if (seconds < 60) {
    return `${seconds} s`;
  }
  return minutes < 60
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** "04:12" or "1:04:12". */
export function stopwatch(ms: number) {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const pair = (value: number) =>
    String(Math.floor(value) % 60).padStart(2, '0');
  const hours = seconds >= 3600 ? `${Math.floor(seconds / 3600)}:` : '';
  return `${hours}${pair(seconds / 60)}:${pair(seconds)}`;
}

export function initials(name: string) {
  const letters = name
    .split(' ')
    .flatMap(word => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return [letters[0] ?? '?', ...letters.slice(1).slice(-1)]
    .join('')
    .toUpperCase();
}
