import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/button";

const COLLAPSED_ROW_COUNT = 5;

interface CollapsibleRowsProps {
  rows: ReactElement[];
  expandLabel: string;
  collapseLabel: string;
}

/** Mounts only the first rows of a long list until the user expands it. */
export function CollapsibleRows({
  rows,
  expandLabel,
  collapseLabel,
}: CollapsibleRowsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is as high as a row, so hiding a single row gains nothing.
  if (rows.length <= COLLAPSED_ROW_COUNT + 1) {
    return <>{rows}</>;
  }
  return (
    <>
      {isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
      <Button
        label={isExpanded ? collapseLabel : expandLabel}
        icon={isExpanded ? ChevronUp : ChevronDown}
        variant="plain"
        isCompact
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </>
  );
}
