import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { TextInput, View } from "react-native";
import { MAX_FONT_SCALE, palette } from "../theme/tokens";
import { fieldStyles } from "./field-frame";
import { IconButton } from "./icon-button";

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, isFocused && fieldStyles.focusedBox]}>
      <Search size={18} color={palette.mutedText} />
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.mutedText}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={fieldStyles.input}
      />
      {value !== "" && (
        <IconButton icon={X} label="Clear search" onPress={() => onChangeText("")} />
      )}
    </View>
  );
}
