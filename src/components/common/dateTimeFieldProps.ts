import type { FieldFrameProps } from './FieldFrame';

export interface DateTimeFieldProps extends Omit<FieldFrameProps, 'trailing'> {
  mode?: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode, or empty. */
  value: string;
  onChange: (value: string) => void;
  isClearable?: boolean;
}
