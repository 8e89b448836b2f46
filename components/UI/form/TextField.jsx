import { memo, useEffect, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import { TextInput } from "react-native-paper";
import { colors, TAP_TARGET } from "../../../constants/tokens";
import { useWords } from "../../../hooks/useWords";
import LabelledField from "./LabelledField";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false };

const WRAPPING = {
  multiline: true,
  rows: Platform.select({ web: 1 }),
  submitBehavior: "blurAndSubmit",
  enterKeyHint: "done",
};

// Paper's input in the house look. It has no maxLength, which would cut Japanese composition short.
// With `wraps` it holds one line of text, and grows to show all of it.
const TextField = ({
  label,
  value,
  onChange,
  error,
  hint,
  required,
  verbatim,
  wraps,
  focusRequest,
  ...input
}) => {
  const t = useWords();
  const ref = useRef(null);
  useEffect(() => {
    if (focusRequest) ref.current?.focus();
  }, [focusRequest]);

  return (
    <LabelledField
      label={label}
      aside={required && t("common.required")}
      hint={hint}
      error={error}
      focusRequest={focusRequest}
    >
      <TextInput
        ref={ref}
        mode="outlined"
        dense
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error ?? hint}
        autoComplete="off"
        error={!!error}
        value={String(value ?? "")}
        onChangeText={(text) => onChange(wraps ? text.replace(/[\r\n]+/g, " ") : text)}
        style={styles.input}
        contentStyle={[(wraps || input.multiline) && styles.lines, !input.multiline && styles.line]}
        {...(wraps && WRAPPING)}
        {...(verbatim && VERBATIM)}
        {...input}
      />
    </LabelledField>
  );
};

export default memo(TextField);

const styles = StyleSheet.create({
  input: { backgroundColor: colors.card },
  line: { minHeight: TAP_TARGET },
  // Past its greatest height the text scrolls inside, so that the caret and the buttons both fit.
  lines: {
    minHeight: 72,
    maxHeight: 140,
    paddingTop: 12,
    paddingBottom: 12,
    ...Platform.select({ web: { fieldSizing: "content" } }),
  },
});
