import Calendar from "lucide-react-native/icons/calendar";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { formatCalendarDate, getToday, type CalendarDate } from "../core/calendar-date";
import { useServices } from "../core/services/services";
import { DISABLED_OPACITY, heights, palette, space } from "../theme/tokens";
import { AppText } from "./app-text";
import { FieldFrame, fieldStyles, type FieldFrameProps } from "./field-frame";
import { IconButton } from "./icon-button";

interface DateFieldProps extends FieldFrameProps {
  value: CalendarDate | null;
  onChange: (value: CalendarDate) => void;
  /** When given, a set date has a clear button. */
  onClear?: () => void;
}

/** Selects today or an earlier date with the platform's picker. */
function DateField({ value, onChange, onClear, ...frameProps }: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = value === null ? "Choose a date" : formatCalendarDate(value);

  return (
    <FieldFrame {...frameProps}>
      <View style={[fieldStyles.box, frameProps.error !== undefined && fieldStyles.invalidBox]}>
        <Pressable
          role="button"
          aria-label={`${frameProps.label}: ${text}`}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Calendar size={18} color={palette.mutedText} />
          <AppText color={value === null ? "mutedText" : "text"} style={styles.text}>
            {text}
          </AppText>
        </Pressable>
        {onClear && value !== null && (
          <IconButton icon={X} label={`Clear ${frameProps.label}`} onPress={onClear} />
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          title={frameProps.label}
          value={value ?? getToday()}
          maximumDate={getToday()}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

interface FormDateFieldProps<Input extends FieldValues, Output> extends FieldFrameProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

/** A `DateField` bound to the react-hook-form field `name`. An optional date clears to null. */
export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  ...frameProps
}: FormDateFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      onClear={frameProps.isOptional ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
      {...frameProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: heights.field - 2,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
  },
  pressed: { opacity: DISABLED_OPACITY },
  text: { flexShrink: 1 },
});
