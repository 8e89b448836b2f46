import dayjs from "dayjs";
import { useLayoutEffect, useRef } from "react";
import { colors, radius, space, TAP_TARGET, type } from "../../../constants/tokens";

// The browser's own picker. It is uncontrolled, since a half-typed date has no value to give back.
const DateTimeInput = ({ label, value, onChange }) => {
  const input = useRef(null);
  useLayoutEffect(() => {
    const local = value && dayjs(value).format("YYYY-MM-DDTHH:mm");
    if (local && input.current.value !== local) input.current.value = local;
  }, [value]);

  return (
    <input
      ref={input}
      type="datetime-local"
      aria-label={label}
      max="9999-12-31T23:59"
      onChange={({ target }) => onChange(new Date(target.value).toJSON())}
      style={style}
    />
  );
};

export default DateTimeInput;

const style = {
  boxSizing: "border-box",
  width: "100%",
  minHeight: TAP_TARGET,
  padding: `0 ${space.lg}px`,
  border: `1px solid ${colors.border}`,
  borderRadius: radius.tile,
  background: colors.card,
  color: colors.text,
  font: `${type.body.fontSize}px Roboto, system-ui, sans-serif`,
};
