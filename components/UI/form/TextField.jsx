import { memo, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { TextInput } from "react-native-paper";
import { colors, TAP_TARGET } from "../../../constants/tokens";
import LabelledField from "./LabelledField";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false };

// Paper's input in the house look. It has no maxLength, which would cut Japanese composition short.
const TextField = ({
  label,
  value,
  onChange,
  error,
  hint,
  required,
  verbatim,
  focusRequest,
  ...input
}) => {
  const { t } = useTranslation();
  const ref = useRef(null);
  useEffect(() => {
    if (focusRequest) ref.current?.focus();
  }, [focusRequest]);

  return (
    <LabelledField label={label} aside={required && t("common.required")} hint={hint} error={error}>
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
        onChangeText={onChange}
        style={styles.input}
        contentStyle={input.multiline ? styles.lines : styles.line}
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
