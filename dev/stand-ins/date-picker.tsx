import { useState, type ReactElement } from "react";
import type { DatePickerProps } from "../../src/core/services/device";
import { SystemDialog } from "./system-dialog";

export function DatePicker(props: DatePickerProps): ReactElement {
  const { title, maximumDate, onConfirm, onCancel } = props;
  const [value, setValue] = useState(props.value);
  return (
    <SystemDialog title={title} onCancel={onCancel}>
      <input
        type="date"
        className="content"
        aria-label="Selected date"
        value={value}
        max={maximumDate}
        onChange={(event) => setValue(event.target.value)}
      />
      <footer>
        <button onClick={onCancel}>Cancel</button>
        <button disabled={!value || value > maximumDate} onClick={() => onConfirm(value)}>
          Done
        </button>
      </footer>
    </SystemDialog>
  );
}
