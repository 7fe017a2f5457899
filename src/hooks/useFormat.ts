import { useTranslation } from 'react-i18next';

const MEGABYTE = 1e6;
const GIGABYTE = 1e9;

interface Format {
  size(bytes: number): string;
  length(ms: number): string;
  seconds(ms: number, decimals: number): string;
  /** Seconds with their sign, as in +0.25 s. */
  shift(ms: number, decimals: number): string;
  /** Adds a speed other than 1× to a label. */
  withSpeed(label: string, speed: number): string;
  day(isoTime: string): string;
  dayAndTime(isoTime: string): string;
}

/** Writes amounts the way the interface language does. */
export function useFormat(): Format {
  const { t, i18n } = useTranslation();

  function size(bytes: number): string {
    const unit = bytes >= GIGABYTE ? GIGABYTE : MEGABYTE;
    // Rounded up, so that what is stored or needed never reads as nothing.
    const tenths = Math.ceil((bytes * 10) / unit);
    const amount = tenths < 100 ? tenths / 10 : Math.ceil(tenths / 10);
    return t(unit === GIGABYTE ? 'common.gigabytes' : 'common.megabytes', {
      amount,
    });
  }

  function length(ms: number): string {
    if (ms < 60_000) return seconds(ms, 0);
    const allMinutes = Math.round(ms / 60_000);
    const [hours, minutes] = [Math.floor(allMinutes / 60), allMinutes % 60];
    return hours > 0
      ? t('common.hoursAndMinutes', { hours, minutes })
      : t('common.minutes', { minutes });
  }

  function seconds(ms: number, decimals: number): string {
    return t('common.seconds', {
      seconds: ms / 1000,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  }

  function shift(ms: number, decimals: number): string {
    const amount = seconds(Math.abs(ms), decimals);
    if (ms === 0) return amount;
    return ms > 0 ? `+${amount}` : `−${amount}`;
  }

  function withSpeed(label: string, speed: number): string {
    return speed === 1 ? label : `${label} · ${t('player.times', { speed })}`;
  }

  function day(isoTime: string): string {
    const date = new Date(isoTime);
    if (isDaysAgo(date, 0)) return t('common.today');
    if (isDaysAgo(date, 1)) return t('common.yesterday');

    const isThisYear = date.getFullYear() === new Date().getFullYear();
    return date.toLocaleDateString(i18n.language, {
      day: 'numeric',
      month: 'long',
      year: isThisYear ? undefined : 'numeric',
    });
  }

  function dayAndTime(isoTime: string): string {
    const date = new Date(isoTime);
    const time = date.toLocaleTimeString(i18n.language, {
      hour: 'numeric',
      minute: '2-digit',
    });
    return isDaysAgo(date, 0) ? time : `${day(isoTime)} ${time}`;
  }

  return { size, length, seconds, shift, withSpeed, day, dayAndTime };
}

function isDaysAgo(date: Date, days: number): boolean {
  const then = new Date();
  then.setDate(then.getDate() - days);
  return then.toDateString() === date.toDateString();
}
