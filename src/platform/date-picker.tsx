import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { endOfDay } from "date-fns/endOfDay";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { BottomSheet } from "../components/bottom-sheet";
import { Button } from "../components/button";
import { toCalendarDate, toLocalDate } from "../core/calendar-date";
import type { DatePickerProps } from "../core/services/device";
import { palette } from "../theme/tokens";

/** The library's component reopens the dialog, and resets the selection, on every new callback. */
function AndroidDateDialog({ value, maximumDate, onConfirm, onCancel }: DatePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(toCalendarDate(date)));
  const cancelDialog = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value: toLocalDate(value),
      maximumDate: endOfDay(toLocalDate(maximumDate)),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss("date");
  }, [value, maximumDate]);

  return null;
}

/** The iOS picker is an inline view that reports every change, so the sheet confirms it. */
function IosDateSheet(props: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(props.value);
  return (
    <BottomSheet title={props.title} onClose={props.onCancel}>
      <DateTimePicker
        mode="date"
        display="spinner"
        textColor={palette.text}
        value={toLocalDate(selectedDate)}
        maximumDate={endOfDay(toLocalDate(props.maximumDate))}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => props.onConfirm(selectedDate)} />
    </BottomSheet>
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === "android" ? <AndroidDateDialog {...props} /> : <IosDateSheet {...props} />;
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
