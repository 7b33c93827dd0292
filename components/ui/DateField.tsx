import { Box } from './Box';
import { Button } from './Button';
import { DateInput } from './DateInput';
import type { DateInputProps } from './dateInputProps';
import { Labelled, type LabelProps } from './Labelled';

/** With `onClear`, the date is optional. */
type Props = DateInputProps & LabelProps & { onClear?: () => void };

export function DateField({ hint, hideLabel, onClear, ...input }: Props) {
  return (
    <Labelled label={input.label} error={input.error} hint={hint} hideLabel={hideLabel}>
      <DateInput {...input} />
      {onClear && input.value !== null && (
        <Box row>
          <Button title="Clear date" variant="text" icon="close-circle-outline" onPress={onClear} />
        </Box>
      )}
    </Labelled>
  );
}
